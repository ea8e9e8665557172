import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import { useUnsentInput } from '@/hooks/evaluations/useUnsentInput';
import { translateErrorCode } from '@/utils/errorMessages';
import {
  formatTypedText,
  type Evaluation,
  type Step,
  type StepContent,
} from '@/utils/evaluationSteps';
import { StepSummary } from '../StepSummary';

interface UnsentDraftNoticeProps {
  evaluation: Evaluation;
  step: Step;
  content: StepContent;
  onDiscard(): void;
}

function UnsentDraftNotice({ evaluation, step, content, onDiscard }: UnsentDraftNoticeProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('evaluations.draft.unsentTitle', { step: t(`evaluations.stages.${step}`) });
  const typedText = formatTypedText(evaluation, content);

  async function copyText() {
    await setStringAsync(typedText);
    showToast(t('evaluations.draft.copied'));
  }

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('evaluations.draft.discardTitle'),
      message: t('evaluations.draft.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <>
      <Banner icon="file-text" title={title} message={t('evaluations.draft.unsentMessage')}>
        <Button
          label={t('evaluations.draft.view')}
          variant="secondary"
          isCompact
          onPress={() => setIsOpen(true)}
        />
      </Banner>
      {isOpen && (
        <Sheet
          title={title}
          onClose={() => setIsOpen(false)}
          footer={
            <>
              <Button
                label={t('common.discard')}
                variant="secondary"
                fill
                onPress={confirmDiscard}
              />
              {typedText !== '' && (
                <Button label={t('evaluations.draft.copy')} icon="copy" fill onPress={copyText} />
              )}
            </>
          }
        >
          <StepSummary evaluation={evaluation} step={step} content={content} />
        </Sheet>
      )}
    </>
  );
}

export function UnsentInputNotices({ evaluation }: { evaluation: Evaluation }) {
  const { t } = useTranslation();
  const { refusedWrite, unsentDrafts, dismissRefusal, discardDraft } = useUnsentInput(evaluation);
  return (
    <>
      {refusedWrite && (
        <Banner
          tone="danger"
          title={translateErrorCode(refusedWrite.error)}
          message={t('evaluations.draft.refusedMessage')}
        >
          <Button
            label={t('common.dismiss')}
            variant="secondary"
            isCompact
            onPress={() => dismissRefusal(refusedWrite.id)}
          />
        </Banner>
      )}
      {unsentDrafts.map((draft) => (
        <UnsentDraftNotice
          key={draft.step}
          evaluation={evaluation}
          {...draft}
          onDiscard={() => discardDraft(draft.step)}
        />
      ))}
    </>
  );
}
