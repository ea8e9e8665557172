import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDraft } from '@/hooks/api/useDraft';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ApiError } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import { diffCriteria, getSetId, getSetName, hasChanges, type Criterion } from '@/utils/criteria';
import { DISCARD_DRAFT, PUBLISH_SET } from './criteriaEndpoints';
import { getRecordKey, useCriteriaWrites, type LocalDraft } from './useCriteriaWrites';

const AUTOSAVE_DELAY_MS = 800;

export type CriteriaDraft = ReturnType<typeof useCriteriaDraft>;

/** The set as its author is editing it: the local draft, else the server's draft, else the published version. */
export function useCriteriaDraft(set: Schemas['CriteriaSet']) {
  const setId = getSetId(set);
  const recordKey = getRecordKey(setId);
  const writes = useCriteriaWrites();
  const { syncDraft } = writes;
  const isOnline = useIsOnline();
  const localDraft = useDraft<LocalDraft>(recordKey);
  const pendingWrite = usePendingWrites(PUBLISH_SET, DISCARD_DRAFT)
    .filter((write) => write.recordKey === recordKey)
    .at(-1);
  const [syncError, setSyncError] = useState<ApiError>();

  useFocusEffect(
    useCallback(() => {
      if (!localDraft) return undefined;
      // Offline, the queue keeps only the last save, so a delay would avoid no request.
      const delayMs = isOnline ? AUTOSAVE_DELAY_MS : 0;
      const timeout = setTimeout(() => void syncDraft(setId).then(setSyncError), delayMs);
      return () => clearTimeout(timeout);
    }, [isOnline, localDraft, setId, syncDraft]),
  );
  // Sends the last edit when the screen loses focus before the delay has passed.
  useFocusEffect(useCallback(() => () => void syncDraft(setId), [setId, syncDraft]));

  // An accepted publish stays in the queue for a moment after the set has moved to its version.
  const pendingCriteria =
    pendingWrite?.endpoint === PUBLISH_SET &&
    pendingWrite.input.body.expectedVersion === set.version
      ? (pendingWrite.input.body.criteria as Criterion[])
      : undefined;
  const storedDraft = pendingWrite ? null : set.draft;
  const draft: LocalDraft = localDraft ?? {
    baseVersion: storedDraft?.baseVersion ?? set.version,
    expectedRevision: set.draft?.revision,
    criteria: pendingCriteria ?? storedDraft?.criteria ?? set.criteria,
  };
  const diff = diffCriteria(set.criteria, draft.criteria);
  const updateDraft = (change: Partial<LocalDraft>) =>
    writes.saveLocalDraft(setId, { ...draft, ...change });

  return {
    criteria: draft.criteria,
    diff,
    hasChanges: hasChanges(diff),
    /** A stored draft has no changes once someone else has published the same content. */
    exists: hasChanges(diff) || (storedDraft !== null && localDraft === undefined),
    isSynced: localDraft === undefined,
    syncError: localDraft && syncError,
    /** True when a newer version was published after the draft was started. */
    isOutdated: draft.baseVersion !== set.version && hasChanges(diff),
    isPublishing: writes.isSending,
    /** The criteria of a publish that is waiting in the queue. */
    pendingCriteria,
    setCriteria: (criteria: Criterion[]) => updateDraft({ criteria }),
    /** Restarts the draft from the published version, with `criteria` as its content. */
    restartWith: (criteria: Criterion[]) => updateDraft({ criteria, baseVersion: set.version }),
    keepThisDevice() {
      setSyncError(undefined);
      updateDraft({ expectedRevision: set.draft?.revision });
    },
    keepOtherDevice() {
      setSyncError(undefined);
      writes.removeLocalDraft(setId);
    },
    publish: () => writes.publishSet(setId, getSetName(set), draft),
    discard: () => writes.discardDraft(setId, getSetName(set)),
  };
}
