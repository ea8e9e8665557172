import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApiPages, useApiQuery } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import type { RequestBody, Schemas } from '@/services/api/types';
import { getSearchOptions } from '@/utils/searchOptions';

export type InviteFilter = RequestBody<'POST /invites/resend'>;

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
  const counts = firstPage?.counts;
  useMailPolling(query.refetch, {
    isSending: Boolean(counts?.sending),
    hasFailed: Boolean(counts?.mail_failed),
  });
  return { query, invites: items, counts };
}

export function useInvite(id: string) {
  const query = useApiQuery('GET /invites/{id}', { path: { id } });
  const status = query.data?.status;
  useMailPolling(query.refetch, {
    isSending: status === 'sending',
    hasFailed: status === 'mail_failed',
  });
  return query;
}

/** Returns a predicate for invites that have a resend, revoke or address change in the queue. */
export function useIsInvitePending(): (invite: Schemas['Invite']) => boolean {
  const pendingIds = usePendingWrites(
    'POST /invites/{id}/resend',
    'POST /invites/{id}/revoke',
    'PATCH /users/{id}',
  ).map(({ input }) => input.path.id);
  return ({ id, userId }) => pendingIds.includes(id) || pendingIds.includes(userId);
}

export function useIsBulkResendPending(): boolean {
  return usePendingWrites('POST /invites/resend').length > 0;
}
