import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useNextEvaluationId } from '@/hooks/evaluations/useEvaluations';
import {
  getEditableStep,
  getSubmittedContent,
  listFinishedSteps,
  type Evaluation,
  type LocalDraft,
  type Step,
  type StepContent,
} from '@/utils/evaluationSteps';
import { EvaluationFrame, type EvaluationViewProps } from './frame/EvaluationFrame';
import { HistorySection } from './HistorySection';
import { StatusCard } from './StatusCard';
import { StepSummary } from './StepSummary';

function StepSection(props: { evaluation: Evaluation; step: Step; content?: StepContent }) {
  const { t } = useTranslation();
  const { content, ...summaryProps } = props;
  if (!content) return null;
  return (
    <Section title={t(`evaluations.titles.${props.step}`)}>
      <StepSummary {...summaryProps} content={content} />
    </Section>
  );
}

function ReceiptActions({
  evaluation,
  transitions,
  isWidePane,
  onSelect,
  onClose,
}: EvaluationViewProps) {
  const { t } = useTranslation();
  const nextId = useNextEvaluationId(evaluation);

  function getForwardAction() {
    const onPress = transitions.dismissReceipt;
    if (transitions.hasReceipt && getEditableStep(evaluation)) {
      return { label: t('evaluations.status.continue'), onPress };
    }
    if (nextId)
      return { label: t('evaluations.status.nextPerson'), onPress: () => onSelect(nextId) };
    if (transitions.hasReceipt && evaluation.stage === 'done') {
      return { label: t('evaluations.status.viewResult'), onPress };
    }
  }

  const forwardAction = getForwardAction();
  return (
    <>
      <Button
        label={t('common.done')}
        variant={forwardAction ? 'secondary' : 'primary'}
        fill={!isWidePane}
        onPress={onClose}
      />
      {forwardAction && <Button {...forwardAction} fill={!isWidePane} />}
    </>
  );
}

/** The read-only view: whom the evaluation waits for, or the receipt of what the user has just sent. */
export function StatusView(props: EvaluationViewProps) {
  const { evaluation, transitions } = props;
  const { pendingWrite, hasReceipt } = transitions;
  const editableStep = getEditableStep(evaluation);
  const queuedDraft =
    pendingWrite?.endpoint === 'POST /evaluations/{id}/submit'
      ? (pendingWrite.draft?.value as LocalDraft | undefined)
      : undefined;

  return (
    <EvaluationFrame
      {...props}
      footer={(pendingWrite || hasReceipt) && <ReceiptActions {...props} />}
    >
      <StatusCard evaluation={evaluation} transitions={transitions} />
      {editableStep && (
        <StepSection evaluation={evaluation} step={editableStep} content={queuedDraft?.content} />
      )}
      {listFinishedSteps(evaluation.stage)
        .reverse()
        .map((step) => (
          <StepSection
            key={step}
            evaluation={evaluation}
            step={step}
            content={getSubmittedContent(evaluation, step)}
          />
        ))}
      <HistorySection events={evaluation.events} />
    </EvaluationFrame>
  );
}
