import { useTranslation } from 'react-i18next';
import { PeriodForm } from '@/components/periods/PeriodForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { usePeriods } from '@/hooks/periods/usePeriods';
import { useRouteParams } from '@/navigation/types';

export function PeriodFormScreen() {
  const { t } = useTranslation();
  const periodId = useRouteParams<'PeriodForm'>()?.periodId;
  const query = usePeriods();
  return (
    <QueryScreen title={t(periodId ? 'periods.form.editTitle' : 'periods.add')} query={query}>
      {({ items }) => <PeriodForm key={periodId} periodId={periodId} periods={items} />}
    </QueryScreen>
  );
}
