import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLUMNS_MAX_WIDTH } from '@/components/ui/Columns';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useMyShifts } from '@/hooks/shifts/useMyShifts';
import { MyShiftsView } from './MyShiftsView';

export function MyShifts({ viewSwitcher }: { viewSwitcher?: ReactNode }) {
  const { t } = useTranslation();
  const { storeName } = useCurrentUser();
  const query = useMyShifts();
  return (
    <Screen
      title={t(viewSwitcher ? 'shifts.tab' : 'shifts.views.mine')}
      subtitle={storeName ?? undefined}
      toolbar={viewSwitcher}
      maxWidth={COLUMNS_MAX_WIDTH}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(myShifts) => <MyShiftsView {...myShifts} />}</QueryView>
    </Screen>
  );
}
