import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '@/contexts/SessionContext';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { RequestInput, Schemas } from '@/services/api/types';

type Setup = Schemas['ShiftSetup'];

const SAVE_ENDPOINT = 'PUT /stores/{id}/shift-setup';

const getSetupKey = (storeId: string) => `shift-setup:${storeId}`;
const pickSetup = ({ slots, positions }: Setup): Setup => ({ slots, positions });

export function useShiftSetup(storeId: string) {
  return useApiQuery('GET /stores/{id}/shift-setup', { path: { id: storeId } });
}

/** Each change saves the whole set-up, on top of the latest one that is still queued. */
export function useSetupEditor(storeId: string, storedSetup: Setup) {
  const { t } = useTranslation();
  const { send } = useWrite();
  const recordKey = getSetupKey(storeId);
  const pendingSetup = usePendingWrites(SAVE_ENDPOINT)
    .filter((write) => write.recordKey === recordKey)
    .at(-1)?.input.body;
  const setup = pickSetup(pendingSetup ?? storedSetup);

  /** Resolves with false if the server refused the change. */
  async function saveSetup(change: Partial<Setup>): Promise<boolean> {
    const outcome = await send(
      SAVE_ENDPOINT,
      { path: { id: storeId }, body: { ...setup, ...change, expectedSetup: setup } },
      { recordKey, label: t('shifts.setup.writeLabel'), successMessage: t('common.saved') },
    );
    return outcome.status !== 'refused';
  }

  return { setup, isPending: pendingSetup !== undefined, saveSetup };
}

/** The latest queued set-up that conflicted with someone else's save. It includes the queued changes before it. */
export function useConflictingSetup(storeId: string) {
  const { queue } = useSession();
  const writes = useStore(queue.state, (state) => state.refused).filter(
    ({ recordKey, error }) =>
      recordKey === getSetupKey(storeId) && error.code === 'shift_setup_changed',
  );
  const input = writes.at(-1)?.input as RequestInput<typeof SAVE_ENDPOINT> | undefined;

  function discardConflictingSetup() {
    for (const { id } of writes) void queue.discard(id);
  }

  return { conflictingSetup: input && pickSetup(input.body), discardConflictingSetup };
}
