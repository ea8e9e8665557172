import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { FormTextField } from '@/components/ui/TextField';
import { MAX_COMMENT_LENGTH } from '@/forms/evaluationForms';
import { useNextEvaluationId, usePrefetchEvaluation } from '@/hooks/evaluations/useEvaluations';
import { useStepForm } from '@/hooks/evaluations/useStepForm';
import { CommentCard } from '../CommentCard';
import { ScoreLevelList } from '../CriterionScoreCard';
import { EvaluationFrame, type EvaluationViewProps } from '../frame/EvaluationFrame';
import { SendBackButton } from '../frame/SendBack';
import { ReadersHint, StepActions } from '../frame/StepActions';
import { HistorySection } from '../HistorySection';
import { CriterionRow } from './CriterionRow';
import { EvidencePanel } from './EvidencePanel';
import { RatingCard } from './RatingCard';
import { RunningScore } from './RunningScore';
import { ScoringReviewSheet } from './ScoringReviewSheet';

/** The first-level and finalize steps: every criterion on one page, with the earlier scores beside it. */
export function ScoringStep({ step, ...props }: EvaluationViewProps & { step: 'first' | 'final' }) {
  const { evaluation, transitions, isWide, onSelect } = props;
  const { t } = useTranslation();
  const stepForm = useStepForm(evaluation, step);
  const { scores } = stepForm.content;
  const nextId = useNextEvaluationId(evaluation);
  const [isReviewing, setIsReviewing] = useState(false);
  const [describedIndex, setDescribedIndex] = useState<number>();
  const describedCriterion =
    describedIndex === undefined ? undefined : evaluation.criteria[describedIndex];
  usePrefetchEvaluation(nextId);

  const submitAndOpen = (openedId?: string) =>
    stepForm.form.handleSubmit(async (content) => {
      const message =
        openedId && t('evaluations.scoring.submittedFor', { name: evaluation.userName });
      const isAccepted = await transitions.submit(step, content, message);
      setIsReviewing(false);
      if (isAccepted && openedId) onSelect(openedId);
    });

  const sendBackButton = <SendBackButton evaluation={evaluation} transitions={transitions} />;
  return (
    <EvaluationFrame
      {...props}
      stepForm={stepForm}
      footer={
        <StepActions
          stepForm={stepForm}
          isWide={isWide}
          summary={<RunningScore evaluation={evaluation} stepForm={stepForm} />}
          wideAction={sendBackButton}
          primary={{ label: t('common.submit'), onPress: () => setIsReviewing(true) }}
        />
      }
    >
      <EvidencePanel evaluation={evaluation} isWide={isWide} />
      <Hint message={t(`evaluations.scoring.intros.${step}`)} />
      <ListGroup>
        {evaluation.criteria.map((criterion, index) => (
          <CriterionRow
            key={criterion.id}
            evaluation={evaluation}
            criterion={criterion}
            score={scores[criterion.id]}
            isWide={isWide}
            onChange={(score) => stepForm.setScore(criterion.id, score)}
            onDescribe={() => setDescribedIndex(index)}
          />
        ))}
      </ListGroup>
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
      {!isWide && sendBackButton}
      <HistorySection events={evaluation.events} />

      {isReviewing && (
        <ScoringReviewSheet
          evaluation={evaluation}
          stepForm={stepForm}
          isSending={transitions.isSending}
          onSubmit={submitAndOpen()}
          onSubmitAndNext={nextId ? submitAndOpen(nextId) : undefined}
          onOpenCriterion={setDescribedIndex}
          onClose={() => setIsReviewing(false)}
        />
      )}
      {describedCriterion && (
        <Sheet
          title={describedCriterion.title}
          subtitle={describedCriterion.description}
          onClose={() => setDescribedIndex(undefined)}
        >
          <ScoreLevelList
            criterion={describedCriterion}
            value={scores[describedCriterion.id]}
            onChange={(score) => {
              stepForm.setScore(describedCriterion.id, score);
              setDescribedIndex(undefined);
            }}
          />
        </Sheet>
      )}
    </EvaluationFrame>
  );
}
