import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ApiError } from '@/services/api/ApiError';
import type { ReadEndpoint, RequestInput, ResponseBody, UntypedInput } from '@/services/api/types';
import { MINUTE_MS } from '@/utils/dates';

const PREFETCH_MAX_AGE_MS = 10 * MINUTE_MS;

interface QueryOptions {
  enabled?: boolean;
  /** Shows the previous result while a changed search or filter loads. */
  keepsPreviousData?: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
  /** How long the result stays cached once unused. The default is no limit. */
  gcTime?: number;
}

/** A screen that is not focused does not refetch; it catches up when the user returns to it. */
function useSharedOptions({ keepsPreviousData, ...options }: QueryOptions) {
  const subscribed = useIsFocused();
  const isOnline = useIsOnline();
  return {
    ...options,
    subscribed,
    // Offline, nothing is loading, and the previous result would pass for the new one.
    placeholderData: keepsPreviousData && isOnline ? keepPreviousData : undefined,
  };
}

/** Reads through the persisted cache. The endpoint and input are the query key. */
export function useApiQuery<E extends ReadEndpoint>(
  endpoint: E,
  input: RequestInput<E>,
  options: QueryOptions = {},
) {
  const { api } = useSession();
  return useQuery<ResponseBody<E>, ApiError>({
    ...(useSharedOptions(options) as QueryOptions),
    queryKey: [endpoint, input],
    queryFn: () => api.request(endpoint, input),
  });
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageItem<E extends ReadEndpoint> = ResponseBody<E> extends Page<infer Item> ? Item : never;

/** Reads a cursor-paginated list. `items` holds the pages loaded so far. */
export function useApiPages<E extends ReadEndpoint>(
  endpoint: E,
  input: RequestInput<E>,
  options: QueryOptions = {},
) {
  type TypedPage = ResponseBody<E> & Page<PageItem<E>>;
  const { api } = useSession();
  const query = useInfiniteQuery({
    ...(useSharedOptions(options) as QueryOptions),
    queryKey: [endpoint, input, 'pages'],
    initialPageParam: '',
    queryFn: ({ pageParam }) => {
      const pageInput = {
        ...input,
        query: { ...(input as UntypedInput).query, cursor: pageParam },
      };
      return api.request(endpoint, pageInput) as Promise<TypedPage>;
    },
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap((page): PageItem<E>[] => page.items),
    [query.data],
  );
  return { query, items, firstPage: query.data?.pages[0] };
}

/** Returns a function that replaces a `useApiQuery` result, such as with the response to a write. */
export function useSetApiData() {
  const queryClient = useQueryClient();
  return useCallback(
    <E extends ReadEndpoint>(endpoint: E, input: RequestInput<E>, data: ResponseBody<E>) => {
      const queryKey = [endpoint, input];
      // A read that started earlier would put the older data back.
      void queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData<unknown>(queryKey, data);
    },
    [queryClient],
  );
}

/** Returns a function that caches a `useApiQuery` result in advance, so that its screen opens at once and offline. */
export function usePrefetchApiData() {
  const { api, queryClient } = useSession();
  return useCallback(
    async <E extends ReadEndpoint>(endpoint: E, input: RequestInput<E>) => {
      const queryKey = [endpoint, input];
      // Not `staleTime`, which each write overrides by invalidating every query. The screen refetches when it opens.
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      if (Date.now() - updatedAt < PREFETCH_MAX_AGE_MS) return;
      await queryClient.prefetchQuery({ queryKey, queryFn: () => api.request(endpoint, input) });
    },
    [api, queryClient],
  );
}
