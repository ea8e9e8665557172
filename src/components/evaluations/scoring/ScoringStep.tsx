import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/TextField';
import { MAX_COMMENT_LENGTH } from '@/forms/evaluationForms';
import { useNextEvaluationId, usePrefetchEvaluation } from '@/hooks/evaluations/useEvaluations';
import { useStepForm } from '@/hooks/evaluations/useStepForm';
import { summarizeRating } from '@/utils/evaluationSteps';
import { CommentCard } from '../CommentCard';
import type { EvaluationViewProps } from '../frame/EvaluationFrame';
import { ReadersHint } from '../frame/ReadersHint';
import { SendBackButton } from '../frame/SendBack';
import { StepFrame } from '../frame/StepFrame';
import { HistorySection } from '../HistorySection';
import { RatingBadge } from '../RatingBadge';
import { RunningScore } from '../RunningScore';
import { EvidencePanel } from './EvidencePanel';
import { RatingCard } from './RatingCard';
import { ScoringList } from './ScoringList';
import { ScoringReviewSheet } from './ScoringReviewSheet';

/** The first-level and finalize steps: every criterion on one page, with the earlier scores beside it. */
export function ScoringStep({ step, ...props }: EvaluationViewProps & { step: 'first' | 'final' }) {
  const { evaluation, transitions, isWidePane, onSelect } = props;
  const { t } = useTranslation();
  const stepForm = useStepForm(evaluation, step);
  const { scores } = stepForm.content;
  const { rating } = summarizeRating(evaluation, stepForm.content);
  const nextId = useNextEvaluationId(evaluation);
  const [isReviewing, setIsReviewing] = useState(false);
  usePrefetchEvaluation(nextId);

  /** With `openedId`, that evaluation replaces this one once the submit is accepted or queued. */
  const createSubmitHandler = (openedId?: string) =>
    stepForm.form.handleSubmit(async (content) => {
      const message =
        openedId && t('evaluations.scoring.submittedFor', { name: evaluation.userName });
      const isAccepted = await transitions.submit(step, content, message);
      setIsReviewing(false);
      if (isAccepted && openedId) onSelect(openedId);
    });

  const sendBackButton = <SendBackButton evaluation={evaluation} transitions={transitions} />;
  return (
    <StepFrame
      {...props}
      stepForm={stepForm}
      summary={
        <RunningScore criteria={evaluation.criteria} scores={scores}>
          {step === 'final' && rating && <RatingBadge rating={rating} />}
        </RunningScore>
      }
      extraAction={sendBackButton}
      primaryAction={{ label: t('common.submit'), onPress: () => setIsReviewing(true) }}
    >
      <EvidencePanel evaluation={evaluation} isWidePane={isWidePane} />
      <Hint message={t(`evaluations.scoring.intros.${step}`)} />
      <ScoringList evaluation={evaluation} stepForm={stepForm} />
      {step === 'final' && <RatingCard evaluation={evaluation} stepForm={stepForm} />}
      <CommentCard evaluation={evaluation} step="self" />
      {step === 'final' && <CommentCard evaluation={evaluation} step="first" />}
      <FormTextField
        control={stepForm.form.control}
        name="comment"
        label={t('evaluations.scoring.comment')}
        placeholder={t('evaluations.scoring.commentPlaceholder')}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
      <ReadersHint evaluation={evaluation} step={step} />
      {!isWidePane && sendBackButton}
      <HistorySection events={evaluation.events} />

      {isReviewing && (
        <ScoringReviewSheet
          evaluation={evaluation}
          stepForm={stepForm}
          isSending={transitions.isSending}
          onSubmit={createSubmitHandler()}
          onSubmitAndNext={nextId ? createSubmitHandler(nextId) : undefined}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </StepFrame>
  );
}
