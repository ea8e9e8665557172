import { useIsOnline } from '@/hooks/useIsOnline';
import { MINUTE_MS } from '@/utils/dates';

/** Query options for a list that is searched as the user types. */
export function useSearchOptions(search: string | undefined) {
  return {
    // Offline, the previous rows would stay on screen as if they were the new search's result.
    keepsPreviousData: useIsOnline(),
    // The results of half-typed words must not fill the persisted cache.
    ...(search && { gcTime: MINUTE_MS }),
  };
}
