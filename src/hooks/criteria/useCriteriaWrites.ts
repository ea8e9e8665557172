import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/contexts/SessionContext';
import { useWrite } from '@/hooks/api/useWrite';
import type { ApiError } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import { getSetId, parseSetId, type Criterion } from '@/utils/criteria';

const SET_PATH = '/grades/{gradeId}/courses/{courseId}/criteria';
export const GET_SET = `GET ${SET_PATH}` as const;
export const GET_HISTORY = `GET ${SET_PATH}/versions` as const;
export const PUBLISH_SET = `PUT ${SET_PATH}` as const;
export const SAVE_DRAFT = `PUT ${SET_PATH}/draft` as const;
export const DISCARD_DRAFT = `DELETE ${SET_PATH}/draft` as const;

/** Edits that the server has not acknowledged. While they exist, they take precedence over the server's draft. */
export interface LocalDraft {
  baseVersion: number;
  expectedRevision?: string;
  criteria: Criterion[];
}

/** Identifies a set in both the draft store and the write queue. */
export const getRecordKey = (setId: string) => `criteria:${setId}`;

export function useCriteriaWrites() {
  const { t } = useTranslation();
  const { drafts, queryClient } = useSession();
  const { send, isSending } = useWrite();

  const cacheSet = useCallback(
    async (set: Schemas['CriteriaSet']) => {
      const queryKey = [GET_SET, { path: parseSetId(getSetId(set)) }];
      // A read that started before the write would put the older set back.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, set);
    },
    [queryClient],
  );

  /** Sends the set's local draft, if it has one. Resolves with the error if the server refuses it. */
  const syncDraft = useCallback(
    async (setId: string): Promise<ApiError | undefined> => {
      const recordKey = getRecordKey(setId);
      const body = drafts.get<LocalDraft>(recordKey);
      if (!body) return undefined;

      const outcome = await send(
        SAVE_DRAFT,
        { path: parseSetId(setId), body },
        { recordKey, label: t('criteria.writeLabels.draft'), isAutosave: true },
      );
      if (outcome.status === 'refused') {
        await queryClient.invalidateQueries({ queryKey: [GET_SET] });
        return outcome.error;
      }
      if (outcome.status === 'sent') {
        await cacheSet(outcome.data);
        await queryClient.invalidateQueries({ queryKey: ['GET /criteria'] });
        if (drafts.get(recordKey) === body) await drafts.remove(recordKey);
      }
      return undefined;
    },
    [cacheSet, drafts, queryClient, send, t],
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
    if (outcome.status === 'sent') await cacheSet(outcome.data);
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
