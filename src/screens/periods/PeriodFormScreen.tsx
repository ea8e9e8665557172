import { useTranslation } from 'react-i18next';
import { PeriodForm } from '@/components/periods/PeriodForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useCurrentUser } from '@/contexts/SessionContext';
import { periodFormSchema, suggestPeriod } from '@/forms/periodForm';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { usePeriods } from '@/hooks/periods/usePeriods';
import { useToday } from '@/hooks/useNow';
import { useRouteParams } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { applyPendingEdits } from '@/utils/pendingEdits';

export function PeriodFormScreen() {
  const { t } = useTranslation();
  const periodId = useRouteParams<'PeriodForm'>()?.periodId;
  const today = useToday(useCurrentUser().companyTimeZone);
  const query = usePeriods();
  const pendingEdits = usePendingWrites('PATCH /periods/{id}');

  function renderForm({ items }: { items: Schemas['Period'][] }) {
    const period = items.find(({ id }) => id === periodId);
    if (!period)
      return <PeriodForm periodId={periodId} initialValues={suggestPeriod(items, today)} />;
    return (
      <PeriodForm
        // The form reads its initial values once, and a refetch can bring another admin's edit.
        key={JSON.stringify([periodId, periodFormSchema.parse(period)])}
        periodId={periodId}
        initialValues={periodFormSchema.parse(applyPendingEdits(period, pendingEdits))}
      />
    );
  }

  return (
    <QueryScreen title={t(periodId ? 'periods.form.editTitle' : 'periods.add')} query={query}>
      {renderForm}
    </QueryScreen>
  );
}
