import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { TrendChart } from '@/components/ui/TrendChart';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useAppNavigation } from '@/navigation/types';
import { CommentCard } from '../CommentCard';
import { EvaluationFrame, type EvaluationViewProps } from '../frame/EvaluationFrame';
import { GoalsCard } from '../GoalsCard';
import { HistorySection } from '../HistorySection';
import { CalculationSection } from './CalculationSection';
import { CriterionChart } from './CriterionChart';
import { ResultCard } from './ResultCard';

export function ResultView(props: EvaluationViewProps) {
  const { evaluation, isWide } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwn = useCurrentUser().id === evaluation.userId;
  const { previousResults, nextGradeName } = evaluation.context;
  const trendPoints = [...previousResults, evaluation].map(({ periodName, weightedScore }) => ({
    label: periodName,
    value: weightedScore,
  }));

  return (
    <EvaluationFrame
      {...props}
      footer={
        isOwn &&
        nextGradeName !== null && (
          <Button
            label={t('evaluations.result.nextGrade', { grade: nextGradeName })}
            fill={!isWide}
            onPress={() => navigation.navigate('MyCriteria', { view: 'next' })}
          />
        )
      }
    >
      <ResultCard evaluation={evaluation} />
      <CriterionChart evaluation={evaluation} isOwn={isOwn} />
      <CommentCard evaluation={evaluation} step="first" />
      <CommentCard evaluation={evaluation} step="final" />
      <CommentCard evaluation={evaluation} step="self" />
      {trendPoints.length > 1 && (
        <Section title={t('evaluations.result.trend')}>
          <Card>
            <TrendChart points={trendPoints} />
          </Card>
        </Section>
      )}
      <CalculationSection evaluation={evaluation} />
      <GoalsCard goals={evaluation.goals} />
      <HistorySection events={evaluation.events} />
    </EvaluationFrame>
  );
}
