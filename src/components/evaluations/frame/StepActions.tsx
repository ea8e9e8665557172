import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import type { StepForm } from '@/hooks/evaluations/useStepForm';
import type { Evaluation, Step } from '@/utils/evaluationSteps';

interface StepActionsProps {
  stepForm: StepForm;
  isWide: boolean;
  primary: ButtonProps;
}

/** The footer of a step: "Save draft" and the action that moves on. */
export function StepActions({ stepForm, isWide, primary }: StepActionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={t('common.saveDraft')}
        variant="secondary"
        fill={!isWide}
        onPress={stepForm.saveNow}
      />
      <Button {...primary} fill={!isWide} />
    </>
  );
}

/** Says who can read a step once it is submitted. */
export function ReadersHint({ evaluation, step }: { evaluation: Evaluation; step: Step }) {
  const { t } = useTranslation();
  const names = { name: evaluation.userName, evaluator: evaluation.evaluatorName };
  return <Hint icon="eye" message={t(`evaluations.review.readers.${step}`, names)} />;
}
