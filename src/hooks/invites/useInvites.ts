import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApiPages, useApiQuery } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import type { RequestBody, Schemas } from '@/services/api/types';
import { applyPendingEdits } from '@/utils/pendingEdits';
import { getSearchOptions } from '@/utils/searchOptions';

export type InviteFilter = RequestBody<'POST /invites/resend'>;
export type InviteWithPending = Schemas['Invite'] & { isPending: boolean };

const SENDING_POLL_INTERVAL_MS = 2000;
const RETRYING_POLL_INTERVAL_MS = 15_000;

/** A background job sends the mail, so a screen polls while any is unsent. */
function useMailPolling(
  refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>,
  { isSending, hasFailed }: { isSending: boolean; hasFailed: boolean },
): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !(isSending || hasFailed)) return;
    const interval = setInterval(
      () => void refetch({ cancelRefetch: false }),
      isSending ? SENDING_POLL_INTERVAL_MS : RETRYING_POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [hasFailed, isFocused, isSending, refetch]);
}

export function useInvites(filter: InviteFilter & { limit?: number }) {
  const { query, items, firstPage } = useApiPages(
    'GET /invites',
    { query: filter },
    getSearchOptions(filter.search),
  );
  const applyPendingWrites = useApplyPendingWrites();
  const counts = firstPage?.counts;
  useMailPolling(query.refetch, {
    isSending: Boolean(counts?.sending),
    hasFailed: Boolean(counts?.mail_failed),
  });
  return { query, invites: items?.map(applyPendingWrites), counts };
}

export function useInvite(id: string) {
  const query = useApiQuery('GET /invites/{id}', { path: { id } });
  const applyPendingWrites = useApplyPendingWrites();
  const status = query.data?.status;
  useMailPolling(query.refetch, {
    isSending: status === 'sending',
    hasFailed: status === 'mail_failed',
  });
  const { data, error, isPaused, refetch } = query;
  return { data: data && applyPendingWrites(data), error, isPaused, refetch };
}

/** Returns a function that applies a queued address change to an invite, and marks any queued write to it. */
function useApplyPendingWrites(): (invite: Schemas['Invite']) => InviteWithPending {
  const actions = usePendingWrites('POST /invites/{id}/resend', 'POST /invites/{id}/revoke');
  const userEdits = usePendingWrites('PATCH /users/{id}');
  const pendingIds = [...actions, ...userEdits].map(({ input }) => input.path.id);
  return (invite) => ({
    ...invite,
    email: applyPendingEdits({ id: invite.userId, email: invite.email }, userEdits).email,
    isPending: pendingIds.includes(invite.id) || pendingIds.includes(invite.userId),
  });
}

export function useIsBulkResendPending(): boolean {
  return usePendingWrites('POST /invites/resend').length > 0;
}
