import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { StepForm } from '@/hooks/evaluations/useStepForm';
import { findDefaultRating, type Evaluation } from '@/utils/evaluationSteps';
import { formatScore } from '@/utils/format';
import { computeRunningScore, countScored } from '@/utils/scores';
import { RatingBadge } from '../RatingBadge';

export function RunningScore({
  evaluation,
  stepForm,
}: {
  evaluation: Evaluation;
  stepForm: StepForm;
}) {
  const { t } = useTranslation();
  const { criteria } = evaluation;
  const { scores, finalRating } = stepForm.content;
  const count = countScored(criteria, scores);
  const score = computeRunningScore(criteria, scores);
  const rating = stepForm.step === 'final' && (finalRating ?? findDefaultRating(evaluation, score));
  const scoreText = score === null ? '–' : formatScore(score);
  return (
    <Row gap={12}>
      <Column fill>
        <ProgressBar
          label={t('evaluations.scoredCount', { count, total: criteria.length })}
          fraction={count / criteria.length}
          showsLabel
        />
      </Column>
      <Text
        variant="section"
        aria-label={t('evaluations.scoring.runningScore', { score: scoreText })}
      >
        {scoreText}
      </Text>
      {rating && <RatingBadge rating={rating} />}
    </Row>
  );
}
