import { useMemo } from 'react';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import type { Schemas } from '@/services/api/types';
import { applyPendingChange, type Board, type PendingShiftChange } from '@/utils/shiftBoard';
import { getMonthKey } from './useShiftMonths';

export function useShiftBoard(id: string) {
  return useApiQuery('GET /shift-months/{id}/board', { path: { id } });
}

/** The board with the queued additions, edits and removals applied to its people. */
export function usePendingBoard(board: Schemas['ShiftBoard']): Board {
  const writes = usePendingWrites('POST /shifts', 'PATCH /shifts/{id}', 'DELETE /shifts/{id}');
  return useMemo(() => {
    const changes = writes
      .filter(({ recordKey }) => recordKey === getMonthKey(board.shiftMonth.id))
      .map((write): PendingShiftChange =>
        write.endpoint === 'POST /shifts'
          ? { id: write.input.body.id ?? write.id, values: write.input.body }
          : { id: write.input.path.id, values: write.input.body },
      );
    return { ...board, people: changes.reduce(applyPendingChange, board.people) };
  }, [board, writes]);
}
