import { useTranslation } from 'react-i18next';
import { Badge, DueBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import { deadlineFields } from '@/forms/periodForm';
import { useToday } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { countDaysBetween } from '@/utils/dates';
import { formatDate } from '@/utils/format';

const NEAR_DAY_COUNT = 5;

export function DeadlineCard({ period }: { period: Schemas['PeriodDetail'] }) {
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
    <Card>
      {deadlineFields.map((field, index) => (
        <Row key={field} gap={12}>
          <Column gap={0} fill>
            <Text variant="caption" color="secondary">
              {t(`periods.form.${field}`)}
            </Text>
            <Text variant="label">{formatDate(period[field], 'long')}</Text>
          </Column>
          {renderStatus(period[field], index)}
        </Row>
      ))}
    </Card>
  );
}
