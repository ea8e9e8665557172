import { useTranslation } from 'react-i18next';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useIsPending } from '@/hooks/api/usePendingWrites';
import { getPeriodRecordKey, usePeriods, useQueuedPeriods } from '@/hooks/periods/usePeriods';
import type { Selection } from '@/navigation/ListDetail';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { formatPeriodDates } from '@/utils/periods';

function PeriodBadge({ period }: { period: Schemas['Period'] }) {
  const { t } = useTranslation();
  if (useIsPending(getPeriodRecordKey(period.id))) return <PendingBadge />;
  if (period.status === 'closed') return <Badge label={t('periods.statuses.closed')} icon="lock" />;
  return period.evaluationCount === 0 ? (
    <Badge label={t('periods.statuses.notStarted')} />
  ) : (
    <Badge label={t('periods.statuses.open')} tone="info" />
  );
}

interface PeriodCardProps {
  period: Schemas['Period'];
  isSelected: boolean;
  onPress: (() => void) | undefined;
}

function PeriodCard({ period, ...cardProps }: PeriodCardProps) {
  const { t } = useTranslation();
  const { doneCount, evaluationCount: totalCount, overdueCount } = period;
  const progressLabel = t('periods.doneOfTotal', { doneCount, totalCount });
  return (
    <Card {...cardProps} edge={period.status === 'open' ? 'info' : undefined}>
      <Column gap={2}>
        <Row align="flex-start">
          <Text variant="cardTitle" fill>
            {period.name}
          </Text>
          <PeriodBadge period={period} />
        </Row>
        <Text variant="caption" color="secondary">
          {formatPeriodDates(period)}
        </Text>
      </Column>
      {totalCount > 0 && (
        <Column gap={8}>
          <ProgressBar label={progressLabel} fraction={doneCount / totalCount} tone="success" />
          <Row>
            <Text variant="caption" color="secondary" fill>
              {progressLabel}
            </Text>
            {overdueCount > 0 && (
              <Badge label={t('periods.overdueCount', { count: overdueCount })} tone="danger" />
            )}
          </Row>
        </Column>
      )}
    </Card>
  );
}

export function PeriodList({ selectedId, onSelect }: Selection) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const query = usePeriods();
  const stored = query.data?.items ?? [];
  const queued = useQueuedPeriods(stored);

  return (
    <Screen
      title={t('periods.title')}
      scrolls={false}
      footer={
        isAdmin && (
          <Button
            label={t('periods.add')}
            icon="plus"
            variant={selectedId ? 'tinted' : 'primary'}
            fill
            onPress={() => navigation.navigate('PeriodForm')}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={[...queued, ...stored]}
        getKey={({ id }) => id}
        empty={{
          icon: 'calendar',
          title: t('periods.emptyTitle'),
          message: t(isAdmin ? 'periods.emptyMessage' : 'periods.emptyManagerMessage'),
        }}
        renderItem={(period) => (
          <PeriodCard
            period={period}
            isSelected={period.id === selectedId}
            onPress={queued.includes(period) ? undefined : () => onSelect(period.id)}
          />
        )}
      />
    </Screen>
  );
}
