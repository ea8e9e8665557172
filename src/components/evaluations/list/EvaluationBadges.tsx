import { useTranslation } from 'react-i18next';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Layout';
import { usePendingTransition } from '@/hooks/evaluations/useEvaluations';
import type { EvaluationSummary } from '@/utils/evaluationSteps';
import { RatingBadge } from '../RatingBadge';
import { StageBadge } from '../StageBadge';

function StatusBadge({ evaluation }: { evaluation: EvaluationSummary }) {
  const { t } = useTranslation();
  const { stage, finalRating, weightedScore, isOverdue, returnReason } = evaluation;
  if (usePendingTransition(evaluation)) return <PendingBadge />;
  if (evaluation.isCancelled) return null;
  if (stage === 'done' && finalRating)
    return <RatingBadge rating={finalRating} score={weightedScore} />;
  if (isOverdue) return <Badge label={t('common.overdue')} tone="danger" />;
  if (returnReason) return <Badge label={t('evaluations.sendBack.sentBack')} tone="danger" />;
  return null;
}

/** The stage, and below it the most important of pending, rating, overdue and sent back. */
export function EvaluationBadges({ evaluation }: { evaluation: EvaluationSummary }) {
  const { t } = useTranslation();
  const { stage, isCancelled, allowedActions } = evaluation;
  // "Finalize" would read as an instruction to someone who cannot do it.
  const isWithAdmin = stage === 'final' && !isCancelled && !allowedActions.includes('submit');
  return (
    <Column gap={4} align="flex-end">
      {isWithAdmin ? (
        <Badge label={t('evaluations.list.withAdmin')} tone="violet" />
      ) : (
        <StageBadge stage={stage} isCancelled={isCancelled} />
      )}
      <StatusBadge evaluation={evaluation} />
    </Column>
  );
}
