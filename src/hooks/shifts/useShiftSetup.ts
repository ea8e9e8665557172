import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { Schemas } from '@/services/api/types';

export function useShiftSetup(storeId: string) {
  return useApiQuery('GET /stores/{id}/shift-setup', { path: { id: storeId } });
}

/** Each change saves the whole set-up, on top of the latest one that is still queued. */
export function useSetupEditor(storeId: string, storedSetup: Schemas['ShiftSetup']) {
  const { t } = useTranslation();
  const { send } = useWrite();
  const recordKey = `shift-setup:${storeId}`;
  const pendingSetup = usePendingWrites('PUT /stores/{id}/shift-setup')
    .filter((write) => write.recordKey === recordKey)
    .at(-1)?.input.body;
  const setup = pendingSetup ?? storedSetup;

  /** Resolves with false if the server refused the change. */
  async function saveSetup(change: Partial<Schemas['ShiftSetup']>): Promise<boolean> {
    const outcome = await send(
      'PUT /stores/{id}/shift-setup',
      { path: { id: storeId }, body: { ...setup, ...change } },
      { recordKey, label: t('shifts.setup.writeLabel'), successMessage: t('common.saved') },
    );
    return outcome.status !== 'refused';
  }

  return { setup, isPending: pendingSetup !== undefined, saveSetup };
}
