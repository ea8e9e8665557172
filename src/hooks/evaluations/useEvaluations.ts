import { useEffect } from 'react';
import { useApiPages, useApiQuery, usePrefetchApiData } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import type { RequestInput } from '@/services/api/types';
import type { Evaluation, EvaluationSummary } from '@/utils/evaluationSteps';

type EvaluationFilters = NonNullable<RequestInput<'GET /evaluations'>['query']>;

const PAGE_SIZE = 30;

export function getEvaluationQueryKey(id: string) {
  return ['GET /evaluations/{id}', { path: { id } }] as const;
}

export function useEvaluation(id: string) {
  return useApiQuery(...getEvaluationQueryKey(id));
}

export function useEvaluationPages(filters: EvaluationFilters) {
  return useApiPages(
    'GET /evaluations',
    { query: { ...filters, limit: PAGE_SIZE } },
    { keepsPreviousData: true },
  );
}

/** Loads an evaluation that the user is about to open, so that it opens at once and offline. */
export function usePrefetchEvaluation(id: string | undefined): void {
  const prefetch = usePrefetchApiData();
  useEffect(() => {
    if (id) void prefetch(...getEvaluationQueryKey(id));
  }, [id, prefetch]);
}

function usePendingTransitions() {
  return usePendingWrites('POST /evaluations/{id}/submit', 'POST /evaluations/{id}/send-back');
}

/** The queued submit or send-back, until the evaluation shows that the server has moved on. */
export function usePendingTransition({ id, version }: EvaluationSummary) {
  return usePendingTransitions().find(
    ({ input }) => input.path.id === id && input.body.expectedVersion === version,
  );
}

/** The next evaluation that waits for the user, skipping those already submitted offline. */
export function useNextEvaluationId({ nextEvaluationIds }: Evaluation): string | undefined {
  const pendingIds = usePendingTransitions().map(({ input }) => input.path.id);
  return nextEvaluationIds.find((id) => !pendingIds.includes(id));
}
