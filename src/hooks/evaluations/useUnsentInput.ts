import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/contexts/SessionContext';
import {
  findServerDraft,
  getDraftKey,
  getEditableStep,
  getRecordKey,
  STEPS,
  type Evaluation,
  type LocalDraft,
  type Step,
} from '@/utils/evaluationSteps';
import { compareVersionVectors } from '@/utils/versionVectors';

/** Input that never reached the evaluation: a refused queued write, and drafts of steps that are not open now. */
export function useUnsentInput(evaluation: Evaluation) {
  const { drafts, queue } = useSession();
  const refusedWrite = useStore(queue.state, ({ refused }) =>
    refused.find(({ recordKey }) => recordKey === getRecordKey(evaluation.id)),
  );
  const localDrafts = useStore(
    drafts.state,
    useShallow((state) =>
      STEPS.map((step) => state[getDraftKey(evaluation.id, step)] as LocalDraft | undefined),
    ),
  );

  const unsentDrafts = STEPS.flatMap((step, index) => {
    const draft = localDrafts[index];
    if (!draft || step === getEditableStep(evaluation)) return [];
    const serverVector = findServerDraft(evaluation, step)?.versionVector;
    const isSuperseded = compareVersionVectors(draft.versionVector, serverVector) === 'behind';
    return isSuperseded ? [] : { step, content: draft.content };
  });

  return {
    refusedWrite,
    unsentDrafts,
    dismissRefusal: (writeId: string) => queue.discard(writeId),
    discardDraft: (step: Step) => drafts.remove(getDraftKey(evaluation.id, step)),
  };
}
