import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { MonthlyEvaluationValues } from '@/forms/monthlyEvaluationForm';
import { useApiPages } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useRouteParams, type Routes } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { getRecordKey } from '@/utils/monthlyEvaluations';

/** A person's month, with the criteria to score on and any write that is still queued. */
export interface RosterEntry extends Omit<Schemas['MonthlyRosterEntry'], 'criteriaVersionId'> {
  month: string;
  criteriaSet: Schemas['MonthlyRosterCriteria'] | undefined;
  pending: (MonthlyEvaluationValues & { id: string }) | undefined;
}

interface RosterFilter {
  month: string;
  storeId?: string;
  userId?: string;
  search?: string;
}

/** The filter is a route param, so that a pushed form knows in which store "Save and next" continues. */
export function useRosterStoreFilter() {
  const navigation = useNavigation<NavigationProp<Routes, 'MonthlyEvaluations'>>();
  return {
    storeId: useRouteParams<'MonthlyEvaluations'>()?.storeId,
    setStoreId: (storeId: string | undefined) => navigation.setParams({ storeId }),
  };
}

function isToDo({ allowedActions, pending }: RosterEntry): boolean {
  return allowedActions.includes('create') && !pending;
}

export function useMonthlyRoster(filter: RosterFilter, { enabled = true } = {}) {
  const { month, search } = filter;
  const { query, firstPage } = useApiPages(
    'GET /monthly-evaluations/roster',
    { query: filter },
    { enabled, keepsPreviousData: search !== undefined },
  );
  const writes = usePendingWrites('POST /monthly-evaluations', 'PATCH /monthly-evaluations/{id}');

  function findPending(userId: string): RosterEntry['pending'] {
    const recordKey = getRecordKey({ userId, month });
    const write = writes.filter((other) => other.recordKey === recordKey).at(-1);
    if (!write) return undefined;
    const id =
      write.endpoint === 'POST /monthly-evaluations' ? write.input.body.id : write.input.path.id;
    const { scores = {}, note = '' } = write.input.body;
    return id ? { id, scores, note } : undefined;
  }

  const entries = query.data?.pages.flatMap(({ items, criteriaSets }) =>
    items.map(({ criteriaVersionId, ...entry }): RosterEntry => ({
      ...entry,
      month,
      criteriaSet: criteriaSets.find(({ id }) => id === criteriaVersionId),
      pending: findPending(entry.userId),
    })),
  );
  const queuedCount = entries?.filter((entry) => entry.pending && !entry.evaluation).length ?? 0;
  const progress = firstPage && {
    doneCount: firstPage.doneCount + queuedCount,
    totalCount: firstPage.doneCount + firstPage.toDoCount,
  };
  return { query, entries, progress };
}

/** Reads the entry from the roster's cached pages, so that it opens offline, and requests it only if it is not there. */
export function useRosterEntry(userId: string, month: string) {
  const { storeId } = useRosterStoreFilter();
  const roster = useMonthlyRoster({ month, storeId });
  const entries = roster.entries ?? [];
  const index = entries.findIndex((entry) => entry.userId === userId);
  const isUnlisted = roster.entries !== undefined && index === -1;
  const single = useMonthlyRoster({ month, userId }, { enabled: isUnlisted });

  const otherEntries = [...entries.slice(index + 1), ...entries.slice(0, Math.max(index, 0))];
  return {
    query: isUnlisted ? single.query : roster.query,
    entry: isUnlisted ? single.entries?.[0] : entries[index],
    nextEntry: otherEntries.find(isToDo),
  };
}
