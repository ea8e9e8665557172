import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import type { StepForm } from '@/hooks/evaluations/useStepForm';
import type { Evaluation, Step } from '@/utils/evaluationSteps';

interface StepActionsProps {
  stepForm: StepForm;
  isWide: boolean;
  primary: ButtonProps;
  /** A live total. It goes beside the buttons in a wide pane, and otherwise above them. */
  summary?: ReactNode;
  /** Shown before the other buttons, in a wide pane only. */
  wideAction?: ReactNode;
}

/** The footer of a step: "Save draft" and the action that moves on. */
export function StepActions({ stepForm, isWide, primary, summary, wideAction }: StepActionsProps) {
  const { t } = useTranslation();
  const buttons = (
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
  return isWide ? (
    <>
      <Column fill>{summary}</Column>
      {wideAction}
      {buttons}
    </>
  ) : (
    <Column gap={8} fill>
      {summary}
      <Row gap={12}>{buttons}</Row>
    </Column>
  );
}

/** Says who can read a step once it is submitted. */
export function ReadersHint({ evaluation, step }: { evaluation: Evaluation; step: Step }) {
  const { t } = useTranslation();
  const names = { name: evaluation.userName, evaluator: evaluation.evaluatorName };
  return <Hint icon="eye" message={t(`evaluations.review.readers.${step}`, names)} />;
}
