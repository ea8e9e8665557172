import { useTranslation } from 'react-i18next';
import { ChangeCard } from '@/components/shifts/ChangeCard';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { useShiftChanges } from '@/hooks/shifts/useShiftMonths';
import { useRouteParams } from '@/navigation/types';

export function ShiftChangesScreen() {
  const { t } = useTranslation();
  const { query, items } = useShiftChanges(useRouteParams<'ShiftChanges'>().shiftMonthId);
  return (
    <Screen title={t('shifts.changes.title')} scrolls={false}>
      <QueryList
        query={query}
        items={items}
        getKey={({ id }) => String(id)}
        renderItem={(change) => <ChangeCard change={change} />}
        empty={{
          icon: 'bell',
          title: t('shifts.changes.emptyTitle'),
          message: t('shifts.changes.emptyMessage'),
        }}
      />
    </Screen>
  );
}
