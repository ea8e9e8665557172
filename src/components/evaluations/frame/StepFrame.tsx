import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import type { StepForm } from '@/hooks/evaluations/useStepForm';
import { DraftConflictNotice } from './DraftConflictNotice';
import { EvaluationFrame, type EvaluationViewProps } from './EvaluationFrame';

interface StepFrameProps extends EvaluationViewProps {
  stepForm: StepForm;
  primaryAction: ButtonProps;
  /** A live total. It goes beside the buttons in a wide pane, and otherwise above them. */
  summary?: ReactNode;
  /** Shown before the other buttons, in a wide pane only. */
  extraAction?: ReactNode;
  /** For a page without input. */
  hidesSaveDraft?: boolean;
  scrollKey?: string | number;
}

function StepFooter(props: StepFrameProps) {
  const { stepForm, isWidePane, primaryAction, summary, extraAction, hidesSaveDraft } = props;
  const { t } = useTranslation();
  const buttons = (
    <>
      {!hidesSaveDraft && (
        <Button
          label={t('common.saveDraft')}
          variant="secondary"
          fill={!isWidePane}
          onPress={stepForm.saveNow}
        />
      )}
      <Button {...primaryAction} fill={!isWidePane} />
    </>
  );
  return isWidePane ? (
    <>
      <Column fill>{summary}</Column>
      {extraAction}
      {buttons}
    </>
  ) : (
    <Column gap={8} fill>
      {summary}
      <Row gap={12}>{buttons}</Row>
    </Column>
  );
}

/** The frame of a step that the user edits. It adds the draft's status, its conflicts and the footer. */
export function StepFrame({ children, ...props }: PropsWithChildren<StepFrameProps>) {
  const { evaluation, stepForm } = props;
  return (
    <EvaluationFrame {...props} draftStatus={stepForm.status} footer={<StepFooter {...props} />}>
      <DraftConflictNotice evaluation={evaluation} stepForm={stepForm} />
      {children}
    </EvaluationFrame>
  );
}
