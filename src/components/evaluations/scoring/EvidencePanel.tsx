import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TrendChart } from '@/components/ui/TrendChart';
import type { Schemas } from '@/services/api/types';
import type { Evaluation } from '@/utils/evaluationSteps';
import { formatDate, formatMonth, formatScore, joinDetails } from '@/utils/format';
import { GoalsCard } from '../GoalsCard';

const MAX_CHART_MONTH_COUNT = 6;

function Figure({ label, value }: { label: string; value: string | undefined }) {
  const { t } = useTranslation();
  return (
    <Column accessible gap={0} fill>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant={value ? 'section' : 'reading'} color={value ? 'primary' : 'secondary'}>
        {value ?? t('evaluations.evidence.none')}
      </Text>
    </Column>
  );
}

function PerformanceCard({
  context,
  isWidePane,
}: {
  context: Evaluation['context'];
  isWidePane: boolean;
}) {
  const { t } = useTranslation();
  const { monthlyAverage, monthlyScores, previousResults } = context;
  const lastResult = previousResults.at(-1);
  return (
    <Card style={[styles.performance, isWidePane && styles.fill]}>
      <Row align="flex-start">
        <Figure
          label={t('evaluations.evidence.monthlyAverage')}
          value={monthlyAverage === null ? undefined : formatScore(monthlyAverage)}
        />
        <Figure
          label={t('evaluations.evidence.lastPeriod')}
          value={
            lastResult && joinDetails(lastResult.finalRating, formatScore(lastResult.weightedScore))
          }
        />
      </Row>
      {monthlyAverage !== null && (
        <TrendChart
          height={isWidePane ? 64 : 40}
          points={monthlyScores.slice(-MAX_CHART_MONTH_COUNT).map(({ month, weightedScore }) => ({
            label: formatMonth(month, 'monthShort'),
            value: weightedScore,
          }))}
        />
      )}
    </Card>
  );
}

function InterviewsCard({ interviews }: { interviews: Schemas['Interview'][] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [latest] = interviews;
  if (!latest) return null;
  return (
    <>
      <Card style={styles.interviews} onPress={() => setIsOpen(true)}>
        <Icon name="message-circle" size={16} />
        <Column gap={0} fill>
          <Text variant="caption" color="secondary">
            {t('evaluations.evidence.interviewCount', { count: interviews.length })}
          </Text>
          <Text numberOfLines={1}>{joinDetails(formatDate(latest.date), latest.topic)}</Text>
        </Column>
        <Icon name="chevron-right" />
      </Card>
      {isOpen && (
        <Sheet title={t('evaluations.evidence.interviews')} onClose={() => setIsOpen(false)}>
          {interviews.map(({ id, topic, date, interviewerName, notes }) => (
            <Card key={id}>
              <Column gap={2}>
                <Text variant="cardTitle">{topic}</Text>
                <Text variant="caption" color="secondary">
                  {joinDetails(formatDate(date, 'medium'), interviewerName)}
                </Text>
              </Column>
              {notes ? <Text selectable>{notes}</Text> : null}
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}

/** Goals, interviews, monthly scores and the last result, for reference while scoring. */
export function EvidencePanel({
  evaluation,
  isWidePane,
}: {
  evaluation: Evaluation;
  isWidePane: boolean;
}) {
  return (
    <View style={[styles.panel, isWidePane && styles.inline]}>
      <Column gap={8} fill={isWidePane}>
        <GoalsCard goals={evaluation.goals} grows />
        <InterviewsCard interviews={evaluation.context.interviews} />
      </Column>
      <PerformanceCard context={evaluation.context} isWidePane={isWidePane} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8 },
  inline: { flexDirection: 'row' },
  fill: { flex: 1 },
  performance: { gap: 4, justifyContent: 'space-between' },
  interviews: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 8 },
});
