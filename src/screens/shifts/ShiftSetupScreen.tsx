import { useTranslation } from 'react-i18next';
import { SetupEditor } from '@/components/shifts/team/SetupEditor';
import { Screen } from '@/components/ui/Screen';
import { useOrganization } from '@/hooks/organization/useOrganization';
import { useRouteParams } from '@/navigation/types';

export function ShiftSetupScreen() {
  const { t } = useTranslation();
  const { storeId } = useRouteParams<'ShiftSetup'>();
  const store = useOrganization().data?.stores.find(({ id }) => id === storeId);
  return (
    <Screen title={t('shifts.setup.title')} subtitle={store?.name}>
      <SetupEditor storeId={storeId} />
    </Screen>
  );
}
