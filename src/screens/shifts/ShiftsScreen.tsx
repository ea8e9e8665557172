import { useTranslation } from 'react-i18next';
import { MyShifts } from '@/components/shifts/mine/MyShifts';
import { TeamShifts } from '@/components/shifts/team/TeamShifts';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useAppNavigation, useRouteParams } from '@/navigation/types';

const views = ['mine', 'team'] as const;

export function ShiftsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, storeId } = useCurrentUser();
  const { view = 'mine' } = useRouteParams<'Shifts'>() ?? {};

  if (role === 'staff') return <MyShifts />;
  // Only the people of a store work shifts.
  if (!storeId) return <TeamShifts />;

  const viewSwitcher = (
    <SegmentedControl
      label={t('shifts.tab')}
      options={views.map((value) => ({ value, label: t(`shifts.views.${value}`) }))}
      value={view}
      onChange={(value) => navigation.setParams({ view: value })}
    />
  );
  return view === 'team' ? (
    <TeamShifts viewSwitcher={viewSwitcher} />
  ) : (
    <MyShifts viewSwitcher={viewSwitcher} />
  );
}
