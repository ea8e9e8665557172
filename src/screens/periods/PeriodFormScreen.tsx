import { useTranslation } from 'react-i18next';
import { PeriodForm } from '@/components/periods/PeriodForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useCurrentUser } from '@/contexts/SessionContext';
import { periodFormSchema, suggestPeriod } from '@/forms/periodForm';
import { usePeriods } from '@/hooks/periods/usePeriods';
import { useToday } from '@/hooks/useNow';
import { useRouteParams } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';

export function PeriodFormScreen() {
  const { t } = useTranslation();
  const periodId = useRouteParams<'PeriodForm'>()?.periodId;
  const today = useToday(useCurrentUser().companyTimeZone);
  const query = usePeriods();

  function renderForm({ items }: { items: Schemas['Period'][] }) {
    const period = items.find(({ id }) => id === periodId);
    const values = period ? periodFormSchema.parse(period) : suggestPeriod(items, today);
    // The form reads its initial values once, and a refetch can bring another admin's edit.
    return (
      <PeriodForm
        key={JSON.stringify([periodId, values])}
        periodId={periodId}
        initialValues={values}
      />
    );
  }

  return (
    <QueryScreen title={t(periodId ? 'periods.form.editTitle' : 'periods.add')} query={query}>
      {renderForm}
    </QueryScreen>
  );
}
