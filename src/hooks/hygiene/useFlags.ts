import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { RequestBody, Schemas } from '@/services/api/types';

export type FollowUpAction = RequestBody<'POST /hygiene-flags/{id}/follow-ups'>['action'];

/** Names both the draft note and the queued follow-ups of a flag. */
export const getFlagKey = (flagId: string) => `hygiene-flag:${flagId}`;

/** Without `storeId`, an admin gets every store's flags. */
export function useFlags(storeId: string | undefined, isResolved: boolean) {
  return useApiPages('GET /hygiene-flags', {
    query: { storeId, resolved: isResolved ? 'true' : 'false' },
  });
}

export function usePendingFollowUps(flagId: string) {
  return usePendingWrites('POST /hygiene-flags/{id}/follow-ups').filter(
    ({ input }) => input.path.id === flagId,
  );
}

export function useFlagWrites(flag: Schemas['HygieneFlag']) {
  const { t } = useTranslation();
  const { send, isSending } = useWrite();
  const addFollowUp = (action: FollowUpAction, note: string) =>
    send(
      'POST /hygiene-flags/{id}/follow-ups',
      { path: { id: flag.id }, body: { action, note } },
      {
        recordKey: getFlagKey(flag.id),
        draftKey: getFlagKey(flag.id),
        label: t('hygiene.flags.writeLabel', { name: flag.item.label }),
        successMessage: t(`hygiene.flags.successMessages.${action}`),
      },
    );
  return { addFollowUp, isSending };
}
