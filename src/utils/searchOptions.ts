import { MINUTE_MS } from './dates';

/** Query options for a list that is searched as the user types. */
export function getSearchOptions(search: string | undefined) {
  // The results of half-typed words expire, so that they do not evict the full list from the persisted cache.
  return { keepsPreviousData: true, gcTime: search ? MINUTE_MS : Infinity };
}
