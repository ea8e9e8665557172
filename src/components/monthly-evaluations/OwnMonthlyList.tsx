import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Hint } from '@/components/ui/Banner';
import { Card, ItemCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { QueryList } from '@/components/ui/QueryList';
import { Text } from '@/components/ui/Text';
import { TrendChart, type TrendPoint } from '@/components/ui/TrendChart';
import { useOwnMonthlyEvaluations } from '@/hooks/monthly-evaluations/useMonthlyEvaluations';
import type { Selection } from '@/navigation/ListDetail';
import type { Schemas } from '@/services/api/types';
import { addMonths } from '@/utils/dates';
import { formatMonth, formatScore } from '@/utils/format';
import { getSelectionId } from '@/utils/monthlyEvaluations';

const TREND_MONTH_COUNT = 6;

function buildTrend(evaluations: Schemas['MonthlyEvaluation'][], lastMonth: string): TrendPoint[] {
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) => {
    const month = addMonths(lastMonth, index + 1 - TREND_MONTH_COUNT);
    const evaluation = evaluations.find((other) => other.month === month);
    return { label: formatMonth(month, 'monthShort'), value: evaluation?.weightedScore ?? null };
  });
}

export function OwnMonthlyList(props: Selection & { viewSwitch?: ReactNode }) {
  const { t } = useTranslation();
  const { query, items = [] } = useOwnMonthlyEvaluations();
  const [latest] = items;
  return (
    <QueryList
      query={query}
      items={items}
      getKey={({ id }) => id}
      header={
        <>
          {props.viewSwitch}
          {latest && (
            <Card>
              <Text role="heading" variant="cardTitle">
                {t('monthlyEvaluations.own.trend')}
              </Text>
              <TrendChart points={buildTrend(items, latest.month)} height={96} />
              <Hint message={t('monthlyEvaluations.contextOnly')} />
            </Card>
          )}
        </>
      }
      empty={{
        icon: 'trending-up',
        title: t('monthlyEvaluations.own.emptyTitle'),
        message: t('monthlyEvaluations.own.emptyMessage'),
      }}
      renderItem={(evaluation) => (
        <ItemCard
          title={formatMonth(evaluation.month)}
          description={t('monthlyEvaluations.own.byline', { name: evaluation.evaluatorName })}
          leading={<IconTile name="calendar" />}
          trailing={<Badge label={formatScore(evaluation.weightedScore)} tone="info" />}
          isSelected={getSelectionId(evaluation) === props.selectedId}
          onPress={() => props.onSelect(getSelectionId(evaluation))}
        />
      )}
    />
  );
}
