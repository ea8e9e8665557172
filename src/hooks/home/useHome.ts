import { useEffect } from 'react';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useApiQuery, usePrefetchApiData } from '@/hooks/api/useApiQuery';
import type { Schemas } from '@/services/api/types';

export function useHome() {
  return useApiQuery('GET /home', {});
}

/** After Home has loaded, fetches what its tasks open, one request at a time, so that they work offline. */
export function useOfflinePrefetch(tasks: Schemas['HomeTask'][] | undefined): void {
  const prefetch = usePrefetchApiData();
  const { storeId } = useCurrentUser();

  useEffect(() => {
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
  }, [prefetch, storeId, tasks]);
}
