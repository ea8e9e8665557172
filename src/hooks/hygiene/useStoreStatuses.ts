import { useApiQuery } from '@/hooks/api/useApiQuery';
import type { Schemas } from '@/services/api/types';

/** Today's state of the manager's store, or of every store for an admin. */
export function useStoreStatuses() {
  const query = useApiQuery('GET /hygiene-statuses', {});
  return { query, statuses: query.data?.items ?? [] };
}

export function countUnresolvedFlags(statuses: Schemas['HygieneStoreStatus'][]): number {
  return statuses.reduce((total, status) => total + status.unresolvedFlagCount, 0);
}
