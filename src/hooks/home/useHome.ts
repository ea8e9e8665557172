import { useEffect } from 'react';
import { useCurrentUser, useSession } from '@/contexts/SessionContext';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import type { ReadEndpoint, RequestInput, Schemas } from '@/services/api/types';
import { MINUTE_MS } from '@/utils/dates';

const PREFETCH_STALE_TIME_MS = 10 * MINUTE_MS;

export function useHome() {
  return useApiQuery('GET /home', {});
}

/** After Home has loaded, fetches what its tasks open, one request at a time, so that they work offline. */
export function useOfflinePrefetch(home: Schemas['Home'] | undefined): void {
  const { api, queryClient } = useSession();
  const { storeId } = useCurrentUser();
  const tasks = home?.tasks;

  useEffect(() => {
    function prefetch<E extends ReadEndpoint>(endpoint: E, input: RequestInput<E>) {
      const queryKey = [endpoint, input];
      // Ignores invalidation, which every write causes: the screen itself refetches when it opens.
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      if (Date.now() - updatedAt < PREFETCH_STALE_TIME_MS) return;
      return queryClient.prefetchQuery({ queryKey, queryFn: () => api.request(endpoint, input) });
    }

    async function prefetchAll() {
      if (!tasks) return;
      for (const { kind, subjectId: id } of tasks) {
        if (id && (kind === 'goals' || kind === 'self'))
          await prefetch('GET /evaluations/{id}', { path: { id } });
      }
      if (!storeId) return;
      await prefetch('GET /stores/{id}/hygiene-today', { path: { id: storeId } });
      await prefetch('GET /my-shifts', { query: {} });
    }

    void prefetchAll();
  }, [api, queryClient, storeId, tasks]);
}
