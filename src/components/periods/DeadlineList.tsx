import { useTranslation } from 'react-i18next';
import { Badge, DueBadge } from '@/components/ui/Badge';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { useCurrentUser } from '@/contexts/SessionContext';
import { deadlineFields } from '@/forms/periodForm';
import { useToday } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { countDaysBetween } from '@/utils/dates';
import { formatDate } from '@/utils/format';

const NEAR_DAY_COUNT = 5;

export function DeadlineList({ period }: { period: Schemas['PeriodDetail'] }) {
  const { t } = useTranslation();
  const today = useToday(useCurrentUser().companyTimeZone);

  function renderStatus(dueDate: string, stageIndex: number) {
    if (period.status === 'closed' || period.evaluationCount === 0) return null;
    const isMet = period.stages.slice(0, stageIndex + 1).every(({ count }) => count === 0);
    if (isMet) return <Badge label={t('periods.detail.deadlineMet')} tone="success" icon="check" />;
    const count = countDaysBetween(today, dueDate);
    if (count > NEAR_DAY_COUNT) return <Badge label={t('common.inDays', { count })} />;
    return <DueBadge dueDate={dueDate} today={today} />;
  }

  return (
    <ListGroup>
      {deadlineFields.map((field, index) => (
        <ListRow
          key={field}
          title={t(`periods.form.${field}`)}
          description={formatDate(period[field], 'long')}
          trailing={renderStatus(period[field], index)}
        />
      ))}
    </ListGroup>
  );
}
