import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Hint } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { FormTextField } from '@/components/ui/TextField';
import { MAX_NOTE_LENGTH, sendBackSchema } from '@/forms/evaluationForms';
import { useDraftForm } from '@/hooks/api/useDraft';
import type { Transitions } from '@/hooks/evaluations/useTransitions';
import { getDraftKey, getPreviousStep, type Evaluation } from '@/utils/evaluationSteps';

interface SendBackProps {
  evaluation: Evaluation;
  transitions: Transitions;
}

function SendBackSheet({ evaluation, transitions, onClose }: SendBackProps & { onClose(): void }) {
  const { t } = useTranslation();
  const step = getPreviousStep(evaluation.stage);
  const names = { name: evaluation.userName, evaluator: evaluation.evaluatorName };
  const form = useDraftForm({
    draftKey: getDraftKey(evaluation.id, 'send-back'),
    schema: sendBackSchema,
    defaultValues: { reason: '' },
  });
  const sendBack = form.handleSubmit(async ({ reason }) => {
    await transitions.sendBack(reason);
    onClose();
  });

  return (
    <Sheet
      title={t(`evaluations.sendBack.to.${step}`)}
      subtitle={evaluation.userName}
      onClose={onClose}
      footer={
        <Button
          label={t('evaluations.sendBack.action')}
          icon="corner-up-left"
          fill
          isLoading={transitions.isSending}
          onPress={sendBack}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('evaluations.sendBack.reason')}
        placeholder={t('evaluations.sendBack.reasonPlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <Hint icon="eye" message={t(`evaluations.sendBack.explanations.${step}`, names)} />
    </Sheet>
  );
}

export function SendBackButton(props: SendBackProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('evaluations.sendBack.action')}
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SendBackSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** For read-only views, where sending back is the exception. */
export function SendBackMenu(props: SendBackProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'reason'>();
  const closeSheet = () => setOpenSheet(undefined);
  const action = {
    title: t(`evaluations.sendBack.to.${getPreviousStep(props.evaluation.stage)}`),
    icon: 'corner-up-left',
    tone: 'danger',
    onPress: () => setOpenSheet('reason'),
  } as const;
  return (
    <>
      <IconButton
        icon="more-vertical"
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet title={props.evaluation.userName} actions={[action]} onClose={closeSheet} />
      )}
      {openSheet === 'reason' && <SendBackSheet {...props} onClose={closeSheet} />}
    </>
  );
}
