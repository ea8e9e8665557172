import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/contexts/SessionContext';
import { useSetApiData } from '@/hooks/api/useApiQuery';
import { useWrite } from '@/hooks/api/useWrite';
import {
  buildSubmitFields,
  getDraftKey,
  getRecordKey,
  type Evaluation,
  type Step,
  type StepContent,
} from '@/utils/evaluationSteps';
import { playTapHaptic } from '@/utils/haptics';
import { getEvaluationQueryKey, usePendingTransition } from './useEvaluations';

const transitionEndpoints = ['POST /evaluations/{id}/submit', 'POST /evaluations/{id}/send-back'];

/** Submits and sends back through the queue, and tracks the write until the server has responded. */
export function useTransitions(evaluation: Evaluation) {
  const { id, stage, version, userName } = evaluation;
  const { t } = useTranslation();
  const { queue, drafts } = useSession();
  const { send, isSending } = useWrite();
  const setApiData = useSetApiData();
  const queuedWrite = usePendingTransition(evaluation);
  const [settledWriteId, setSettledWriteId] = useState<string>();
  const [receiptVersion, setReceiptVersion] = useState<number>();
  const recordKey = getRecordKey(id);
  const expectedState = { expectedStage: stage, expectedVersion: version };

  // A listener also gets the response to a write that was queued offline.
  useEffect(
    () =>
      queue.addResponseListener((write, outcome) => {
        if (write.recordKey !== recordKey || !transitionEndpoints.includes(write.endpoint)) return;
        setSettledWriteId(write.id);
        if (outcome.status !== 'sent') return;
        const updated = outcome.data as Evaluation;
        setApiData(...getEvaluationQueryKey(id), updated);
        setReceiptVersion(updated.version);
      }),
    [id, queue, recordKey, setApiData],
  );

  /** Resolves with false if the server refused the submit. */
  async function submit(step: Step, content: StepContent, successMessage?: string) {
    playTapHaptic();
    const outcome = await send(
      'POST /evaluations/{id}/submit',
      { path: { id }, body: { ...expectedState, ...buildSubmitFields(step, content) } },
      {
        recordKey,
        label: t('evaluations.writeLabel', {
          step: t(`evaluations.titles.${step}`),
          name: userName,
        }),
        draftKey: getDraftKey(id, step),
        successMessage,
      },
    );
    if (outcome.status === 'refused') return false;
    void drafts.remove(getDraftKey(id, 'page'));
    return true;
  }

  async function sendBack(reason: string) {
    await send(
      'POST /evaluations/{id}/send-back',
      { path: { id }, body: { ...expectedState, reason } },
      {
        recordKey,
        label: t('evaluations.writeLabel', {
          step: t('evaluations.sendBack.action'),
          name: userName,
        }),
        draftKey: getDraftKey(id, 'send-back'),
      },
    );
  }

  return {
    submit,
    sendBack,
    isSending,
    /** Set once the first attempt has ended without a response. */
    pendingWrite: isSending || queuedWrite?.id === settledWriteId ? undefined : queuedWrite,
    /** True from the user's own transition until it is dismissed or the evaluation changes again. */
    hasReceipt: receiptVersion === version,
    dismissReceipt: () => setReceiptVersion(undefined),
  };
}

export type Transitions = ReturnType<typeof useTransitions>;
