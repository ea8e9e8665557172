import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MyShiftsView } from '@/components/shifts/mine/MyShiftsView';
import { TeamShifts } from '@/components/shifts/team/TeamShifts';
import { COLUMNS_MAX_WIDTH } from '@/components/ui/Columns';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useMyShifts } from '@/hooks/shifts/useMyShifts';
import { useAppNavigation, useRouteParams } from '@/navigation/types';

const views = ['mine', 'team'] as const;

function MyShifts({ viewSwitcher }: { viewSwitcher: ReactNode }) {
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

export function ShiftsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, storeId } = useCurrentUser();
  const { view = 'mine' } = useRouteParams<'Shifts'>() ?? {};

  if (role === 'staff') return <MyShifts viewSwitcher={null} />;
  // Only the people of a store work shifts.
  if (!storeId) return <TeamShifts viewSwitcher={null} />;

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
