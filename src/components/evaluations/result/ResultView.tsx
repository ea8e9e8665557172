import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { TrendChart } from '@/components/ui/TrendChart';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useAppNavigation } from '@/navigation/types';
import type { Evaluation } from '@/utils/evaluationSteps';
import { formatDate } from '@/utils/format';
import { CommentCard } from '../CommentCard';
import { EvaluationFrame, type EvaluationViewProps } from '../frame/EvaluationFrame';
import { GoalsCard } from '../GoalsCard';
import { HistorySection } from '../HistorySection';
import { CalculationSection } from './CalculationSection';
import { CriterionChart } from './CriterionChart';
import { ResultCard } from './ResultCard';

/** Labels each result with the month in which its period ended, since period names are too long for an axis. */
function TrendCard({ evaluation }: { evaluation: Evaluation }) {
  const points = [...evaluation.context.previousResults, evaluation].map(
    ({ periodEnd, weightedScore }) => ({
      label: `${formatDate(periodEnd, 'monthShort')} ${periodEnd.slice(0, 4)}`,
      value: weightedScore,
    }),
  );
  return (
    <Card style={styles.trend}>
      <TrendChart points={points} />
    </Card>
  );
}

export function ResultView(props: EvaluationViewProps) {
  const { evaluation, isWidePane } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwn = useCurrentUser().id === evaluation.userId;
  const { previousResults, nextGradeName } = evaluation.context;
  const trendCard = previousResults.length > 0 && <TrendCard evaluation={evaluation} />;

  return (
    <EvaluationFrame
      {...props}
      footer={
        isOwn &&
        nextGradeName !== null && (
          <Button
            label={t('evaluations.result.nextGrade', { grade: nextGradeName })}
            fill={!isWidePane}
            onPress={() => navigation.navigate('MyCriteria', { view: 'next' })}
          />
        )
      }
    >
      <Row gap={12} align="stretch">
        <Column fill>
          <ResultCard evaluation={evaluation} />
        </Column>
        {isWidePane && trendCard && <Column fill>{trendCard}</Column>}
      </Row>
      <CriterionChart evaluation={evaluation} isOwn={isOwn} />
      <CommentCard evaluation={evaluation} step="first" />
      <CommentCard evaluation={evaluation} step="final" />
      <CommentCard evaluation={evaluation} step="self" />
      {!isWidePane && trendCard && (
        <Section title={t('evaluations.result.trend')}>{trendCard}</Section>
      )}
      <CalculationSection evaluation={evaluation} />
      <GoalsCard goals={evaluation.goals} />
      <HistorySection events={evaluation.events} />
    </EvaluationFrame>
  );
}

const styles = StyleSheet.create({ trend: { flexGrow: 1, justifyContent: 'center' } });
