import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/contexts/SessionContext';
import { useSetApiData } from '@/hooks/api/useApiQuery';
import { useWrite } from '@/hooks/api/useWrite';
import type { ApiError } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import type { WriteQueue } from '@/services/offline/WriteQueue';
import type { WriteOutcome } from '@/services/offline/writeTypes';
import { parseSetId, type Criterion } from '@/utils/criteria';
import { DISCARD_DRAFT, GET_SET, PUBLISH_SET, SAVE_DRAFT } from './criteriaEndpoints';

/** Edits that the server has not acknowledged. While they exist, they take precedence over the server's draft. */
export interface LocalDraft {
  baseVersion: number;
  expectedRevision?: string;
  criteria: Criterion[];
}

type SaveOutcome = WriteOutcome<Schemas['CriteriaSet']>;

/** Identifies a set in both the draft store and the write queue. */
export function getRecordKey(setId: string): string {
  return `criteria:${setId}`;
}

/** Resolves with the response to the queued save of `body`, or with undefined if a later save has replaced it. */
function waitForSaveResponse(queue: WriteQueue, recordKey: string, body: LocalDraft) {
  return new Promise<SaveOutcome | undefined>((resolve) => {
    const removeListener = queue.addResponseListener((write, outcome) => {
      if (write.endpoint !== SAVE_DRAFT || write.recordKey !== recordKey) return;
      removeListener();
      resolve(write.input.body === body ? (outcome as SaveOutcome) : undefined);
    });
  });
}

export function useCriteriaWrites() {
  const { t } = useTranslation();
  const { drafts, queue, queryClient } = useSession();
  const { send, isSending } = useWrite();
  const setApiData = useSetApiData();

  /** Sends the set's local draft, if it has one, and removes it once the server has it. Resolves with the error if the server refuses it. */
  const syncDraft = useCallback(
    async (setId: string): Promise<ApiError | undefined> => {
      const recordKey = getRecordKey(setId);
      const body = drafts.get<LocalDraft>(recordKey);
      if (!body) return undefined;

      const firstOutcome = await send(
        SAVE_DRAFT,
        { path: parseSetId(setId), body },
        { recordKey, label: t('criteria.writeLabels.draft'), isAutosave: true },
      );
      const outcome =
        firstOutcome.status === 'queued'
          ? await waitForSaveResponse(queue, recordKey, body)
          : firstOutcome;
      if (outcome?.status === 'refused') {
        await queryClient.invalidateQueries({ queryKey: [GET_SET] });
        return outcome.error;
      }
      if (outcome?.status === 'sent') {
        setApiData(GET_SET, { path: parseSetId(setId) }, outcome.data);
        await queryClient.invalidateQueries({ queryKey: ['GET /criteria'] });
        if (drafts.get(recordKey) === body) await drafts.remove(recordKey);
      }
      return undefined;
    },
    [drafts, queryClient, queue, send, setApiData, t],
  );

  async function publishSet(setId: string, name: string, { baseVersion, criteria }: LocalDraft) {
    const recordKey = getRecordKey(setId);
    const outcome = await send(
      PUBLISH_SET,
      { path: parseSetId(setId), body: { expectedVersion: baseVersion, criteria } },
      {
        recordKey,
        draftKey: recordKey,
        label: t('criteria.writeLabels.publish', { name }),
        successMessage: t('criteria.publish.done', { name }),
      },
    );
    if (outcome.status === 'sent') setApiData(GET_SET, { path: parseSetId(setId) }, outcome.data);
    return outcome;
  }

  async function discardDraft(setId: string, name: string) {
    const recordKey = getRecordKey(setId);
    void drafts.remove(recordKey);
    await send(
      DISCARD_DRAFT,
      { path: parseSetId(setId) },
      { recordKey, label: t('criteria.writeLabels.discard', { name }) },
    );
  }

  function saveLocalDraft(setId: string, draft: LocalDraft) {
    void drafts.save(getRecordKey(setId), draft);
  }

  function removeLocalDraft(setId: string) {
    void drafts.remove(getRecordKey(setId));
  }

  return { isSending, saveLocalDraft, removeLocalDraft, syncDraft, publishSet, discardDraft };
}
