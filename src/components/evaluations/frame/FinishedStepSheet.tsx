import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { getSubmittedContent, type Evaluation, type Step } from '@/utils/evaluationSteps';
import { joinDetails } from '@/utils/format';
import { StepSummary } from '../StepSummary';

interface FinishedStepSheetProps {
  evaluation: Evaluation;
  step: Step;
  onClose(): void;
}

export function FinishedStepSheet({ evaluation, step, onClose }: FinishedStepSheetProps) {
  const { t } = useTranslation();
  const content = getSubmittedContent(evaluation, step);
  return (
    <Sheet
      title={t(`evaluations.titles.${step}`)}
      subtitle={joinDetails(evaluation.userName, evaluation.periodName)}
      onClose={onClose}
    >
      {content ? (
        <StepSummary evaluation={evaluation} step={step} content={content} />
      ) : (
        <Banner icon="lock" message={t('evaluations.stepper.hidden')} />
      )}
    </Sheet>
  );
}
