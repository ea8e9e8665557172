import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Evaluation } from '@/utils/evaluationSteps';
import { NoteCard } from './NoteCard';
import { stageTones } from './StageBadge';

interface CommentCardProps {
  evaluation: Evaluation;
  step: 'self' | 'first' | 'final';
}

/** The comment that was submitted with `step`, if there is one. */
export function CommentCard({ evaluation, step }: CommentCardProps) {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === evaluation.userId;
  const comment = evaluation.comments[step];
  if (!comment) return null;

  // The history names the author, who differs from the evaluator after a reassignment.
  const submission = evaluation.events
    .filter(({ action, fromStage }) => action === 'submitted' && fromStage === step)
    .at(-1);
  const label =
    isOwn && step === 'self'
      ? t('evaluations.comments.own')
      : t(`evaluations.comments.${step}`, {
          name: submission?.actorName ?? evaluation.evaluatorName,
        });
  return <NoteCard label={label} text={comment} edge={stageTones[step]} />;
}
