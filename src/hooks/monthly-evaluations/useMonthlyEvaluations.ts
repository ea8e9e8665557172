import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { MonthlyEvaluationValues } from '@/forms/monthlyEvaluationForm';
import { useApiPages } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { Schemas } from '@/services/api/types';
import { formatMonth } from '@/utils/format';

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

/** Names a person's month in routes. The evaluation's own id would not exist before it is saved. */
export function getSelectionId({ userId, month }: { userId: string; month: string }): string {
  return `${userId}_${month}`;
}

/** Returns undefined for a malformed link. */
export function parseSelectionId(selectionId: string) {
  const [, userId, month] = /^(.+)_(\d{4}-(?:0[1-9]|1[0-2]))$/.exec(selectionId) ?? [];
  return userId && month ? { userId, month } : undefined;
}

/** The key of both the draft and the queued writes. */
export function getRecordKey(entry: { userId: string; month: string }): string {
  return `monthly-evaluation:${getSelectionId(entry)}`;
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

/** Reads the entry from the roster's cached pages, so that it opens offline, and asks for it only if it is not there. */
export function useRosterEntry({ userId, month, storeId }: RosterFilter & { userId: string }) {
  const roster = useMonthlyRoster({ month, storeId });
  const entries = roster.entries ?? [];
  const index = entries.findIndex((entry) => entry.userId === userId);
  const isUnlisted = roster.entries !== undefined && index === -1;
  const single = useMonthlyRoster({ month, userId }, { enabled: isUnlisted });

  const followers = [...entries.slice(index + 1), ...entries.slice(0, Math.max(index, 0))];
  return {
    query: isUnlisted ? single.query : roster.query,
    entry: isUnlisted ? single.entries?.[0] : entries[index],
    nextEntry: followers.find(isToDo),
  };
}

export function useOwnMonthlyEvaluations() {
  const { id } = useCurrentUser();
  return useApiPages('GET /monthly-evaluations', { query: { userId: id } });
}

export function useSaveMonthlyEvaluation(entry: RosterEntry) {
  const { t } = useTranslation();
  const { send, isSending } = useWrite();
  const { userId, userName: name, month, criteriaSet } = entry;

  function save(values: MonthlyEvaluationValues) {
    const options = {
      recordKey: getRecordKey(entry),
      draftKey: getRecordKey(entry),
      label: t('monthlyEvaluations.writeLabel', { name, month: formatMonth(month) }),
      successMessage: t('monthlyEvaluations.form.saved', { name }),
    };
    const id = entry.evaluation?.id ?? entry.pending?.id;
    if (id) return send('PATCH /monthly-evaluations/{id}', { path: { id }, body: values }, options);
    const body = {
      id: randomUUID(),
      userId,
      month,
      criteriaVersion: criteriaSet?.version,
      ...values,
    };
    return send('POST /monthly-evaluations', { body }, options);
  }

  return { save, isSending };
}
