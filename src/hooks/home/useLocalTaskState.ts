import { useDraft } from '@/hooks/api/useDraft';
import { useIsPending, usePendingWrites } from '@/hooks/api/usePendingWrites';
import type { Schemas } from '@/services/api/types';
import { getDraftKey, getRecordKey, type LocalDraft } from '@/utils/evaluationSteps';

type Task = Schemas['HomeTask'];

function useIsTaskPending({ kind, subjectId, totalCount }: Task): boolean {
  const isEvaluationPending = useIsPending(getRecordKey(subjectId ?? ''));
  const preferenceWrites = usePendingWrites('PUT /shift-months/{id}/preference');
  const checkWrites = usePendingWrites('POST /hygiene-checks');
  switch (kind) {
    case 'goals':
    case 'self':
      return isEvaluationPending;
    case 'first':
    case 'final':
      // The subject is only the first of `totalCount` evaluations.
      return isEvaluationPending && totalCount === 1;
    case 'shift_preferences':
      return preferenceWrites.some(({ input }) => input.path.id === subjectId);
    case 'hygiene_check':
      return checkWrites.some(({ input }) => input.body.storeId === subjectId);
    default:
      return false;
  }
}

/** What this device knows about a task and the server does not yet: its queued submit and its draft. */
export function useLocalTaskState(task: Task) {
  const selfDraft = useDraft<LocalDraft>(getDraftKey(task.subjectId ?? '', 'self'));
  const scoredCount =
    task.kind === 'self' ? Object.keys(selfDraft?.content.scores ?? {}).length : 0;
  return { isPending: useIsTaskPending(task), doneCount: Math.max(task.doneCount, scoredCount) };
}
