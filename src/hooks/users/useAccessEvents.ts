import { useMemo } from 'react';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useApiPages } from '@/hooks/api/useApiQuery';
import type { Schemas } from '@/services/api/types';
import { getLocalDate } from '@/utils/dates';
import { getSearchOptions } from '@/utils/searchOptions';

interface AccessEventFilter {
  search?: string;
  userId?: string;
  action?: Schemas['AccessAction'];
}

/** The events, newest first. The first of each day has that day as its `headingDate`. */
export function useAccessEvents(filter: AccessEventFilter) {
  const { timeZone } = useCurrentUser();
  const { query, items } = useApiPages(
    'GET /access-events',
    { query: filter },
    getSearchOptions(filter.search),
  );
  const events = useMemo(() => {
    const dates = items?.map(({ createdAt }) => getLocalDate(new Date(createdAt), timeZone)) ?? [];
    return items?.map((event, index) => ({
      ...event,
      headingDate: dates[index] === dates[index - 1] ? undefined : dates[index],
    }));
  }, [items, timeZone]);
  return { query, events };
}
