import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import { useDraft } from '@/hooks/api/useDraft';
import { useIsPending } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import { useIsServerReachable } from '@/hooks/useIsServerReachable';
import type { Schemas } from '@/services/api/types';
import { getErrorMessage } from '@/utils/errorMessages';
import {
  findServerDraft,
  getDraftKey,
  getRecordKey,
  type Evaluation,
  type LocalDraft,
  type Step,
} from '@/utils/evaluationSteps';
import { compareVersionVectors } from '@/utils/versionVectors';
import { getEvaluationQueryKey } from './useEvaluations';

const AUTOSAVE_DELAY_MS = 1000;
const DRAFT_ENDPOINT = 'PUT /evaluations/{id}/draft';

export type DraftStatus = 'empty' | 'local' | 'pending' | 'synced' | 'conflict';

/** Keeps the cached evaluation's drafts current, since an autosave refreshes no query. */
function useDraftResponses(evaluationId: string): void {
  const { queue, queryClient } = useSession();
  useEffect(
    () =>
      queue.addResponseListener((write, outcome) => {
        if (write.endpoint !== DRAFT_ENDPOINT || write.recordKey !== getRecordKey(evaluationId))
          return;
        const queryKey = getEvaluationQueryKey(evaluationId);
        if (outcome.status !== 'sent') return void queryClient.invalidateQueries({ queryKey });
        const saved = outcome.data as Schemas['EvaluationDraft'];
        queryClient.setQueryData<Evaluation>(
          queryKey,
          (cached) =>
            cached && {
              ...cached,
              drafts: [...cached.drafts.filter(({ stage }) => stage !== saved.stage), saved],
            },
        );
      }),
    [evaluationId, queryClient, queue],
  );
}

/** Sends the local draft of `step` to the server whenever it is ahead of the server's. */
export function useDraftSync(evaluation: Evaluation, step: Step) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const { send } = useWrite();
  const showToast = useToast();
  const isServerReachable = useIsServerReachable();
  const recordKey = getRecordKey(evaluation.id);
  const isTransitionPending = useIsPending(recordKey);
  const draftKey = getDraftKey(evaluation.id, step);
  const localDraft = useDraft<LocalDraft>(draftKey);
  const serverDraft = findServerDraft(evaluation, step);
  const order = compareVersionVectors(localDraft?.versionVector, serverDraft?.versionVector);

  function sendDraft({ content, versionVector }: LocalDraft, successMessage?: string) {
    return send(
      DRAFT_ENDPOINT,
      { path: { id: evaluation.id }, body: { stage: step, content, versionVector } },
      { recordKey, label: t('common.saveDraft'), isAutosave: true, successMessage },
    );
  }

  const autosave = useEffectEvent(() => {
    // Read from the store, because a submit removes the draft in the render that unmounts this hook.
    const draft = drafts.get<LocalDraft>(draftKey);
    if (draft && order === 'ahead' && !isTransitionPending) void sendDraft(draft);
  });

  useDraftResponses(evaluation.id);
  useEffect(() => {
    const timeout = setTimeout(() => autosave(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [localDraft, order, isTransitionPending]);
  useEffect(() => () => autosave(), []);

  async function saveNow() {
    const message = t('evaluations.draft.saved');
    if (!localDraft || order === 'equal' || order === 'behind') return showToast(message);
    const outcome = await sendDraft(localDraft, message);
    if (outcome.status === 'refused') showToast(getErrorMessage(outcome.error), 'danger');
  }

  function getStatus(): DraftStatus {
    if (order === 'concurrent') return 'conflict';
    if (order === 'ahead') return isServerReachable ? 'pending' : 'local';
    return serverDraft ? 'synced' : 'empty';
  }

  return { status: getStatus(), saveNow };
}
