import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import type { StepForm } from '@/hooks/evaluations/useStepForm';
import type { Evaluation } from '@/utils/evaluationSteps';
import { countUnscored } from '@/utils/scores';
import { ReadersHint } from '../frame/ReadersHint';
import { ScoreLevelSheet } from '../ScoreLevelList';
import { StepSummary } from '../StepSummary';

interface ScoringReviewSheetProps {
  evaluation: Evaluation;
  stepForm: StepForm;
  isSending: boolean;
  onSubmit(): void;
  /** Absent when nobody else waits for the user. */
  onSubmitAndNext?(): void;
  onClose(): void;
}

export function ScoringReviewSheet(props: ScoringReviewSheetProps) {
  const { evaluation, stepForm, isSending, onSubmit, onSubmitAndNext } = props;
  const { t } = useTranslation();
  const { step, content } = stepForm;
  const unscoredCount = countUnscored(evaluation.criteria, content.scores);
  const [openIndex, setOpenIndex] = useState<number>();
  const openCriterion = openIndex === undefined ? undefined : evaluation.criteria[openIndex];
  const buttonState = { isDisabled: unscoredCount > 0, isLoading: isSending };
  return (
    <>
      <Sheet
        title={t('evaluations.review.title')}
        subtitle={evaluation.userName}
        onClose={props.onClose}
      >
        {unscoredCount > 0 && (
          <Banner
            tone="danger"
            message={t('evaluations.review.missing', { count: unscoredCount })}
          />
        )}
        <StepSummary
          evaluation={evaluation}
          step={step}
          content={content}
          onOpenCriterion={setOpenIndex}
        />
        <ReadersHint evaluation={evaluation} step={step} />
        <Column gap={8}>
          {onSubmitAndNext && (
            <Button
              label={t('evaluations.review.submitAndNext')}
              trailingIcon="arrow-right"
              {...buttonState}
              onPress={onSubmitAndNext}
            />
          )}
          <Button
            label={t('evaluations.review.confirm')}
            variant={onSubmitAndNext ? 'secondary' : 'primary'}
            {...buttonState}
            onPress={onSubmit}
          />
        </Column>
      </Sheet>
      {openCriterion && (
        <ScoreLevelSheet
          criterion={openCriterion}
          value={content.scores[openCriterion.id]}
          onChange={(score) => stepForm.setScore(openCriterion.id, score)}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
}
