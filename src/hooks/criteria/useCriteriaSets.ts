import { useStore } from 'zustand';
import { useSession } from '@/contexts/SessionContext';
import { useApiPages, useApiQuery } from '@/hooks/api/useApiQuery';
import { useOnlineAction } from '@/hooks/api/useOnlineAction';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import type { Schemas } from '@/services/api/types';
import { getSetId, parseSetId } from '@/utils/criteria';
import { DISCARD_DRAFT, GET_HISTORY, GET_SET, PUBLISH_SET } from './criteriaEndpoints';
import { getRecordKey, type LocalDraft } from './useCriteriaWrites';

export type CellStatus = 'published' | 'draft' | 'pending' | 'missing' | 'unused';

export type CoverageCell = Schemas['CriteriaCell'] & {
  id: string;
  gradeName: string;
  courseName: string;
  status: CellStatus;
};

export interface CoverageRow {
  grade: Schemas['NamedReference'];
  cells: CoverageCell[];
}

/** The grade × course matrix, with this device's drafts and queued writes applied. */
export function useCriteriaCoverage() {
  const query = useApiQuery('GET /criteria', {});
  const localDrafts = useStore(useSession().drafts.state);
  const pendingWrites = usePendingWrites(PUBLISH_SET, DISCARD_DRAFT);

  function getCellState(
    cell: Schemas['CriteriaCell'],
  ): Pick<CoverageCell, 'status' | 'criterionCount'> {
    const recordKey = getRecordKey(getSetId(cell));
    const localDraft = localDrafts[recordKey] as LocalDraft | undefined;
    const write = pendingWrites.filter((other) => other.recordKey === recordKey).at(-1);
    if (write?.endpoint === PUBLISH_SET) {
      return { status: 'pending', criterionCount: write.input.body.criteria.length };
    }
    if (localDraft) return { status: 'draft', criterionCount: localDraft.criteria.length };
    if (cell.draft && !write) return { status: 'draft', criterionCount: cell.draft.criterionCount };
    if (cell.version > 0) return { status: 'published', criterionCount: cell.criterionCount };
    return { status: cell.userCount > 0 ? 'missing' : 'unused', criterionCount: 0 };
  }

  const { grades = [], courses = [], cells = [] } = query.data ?? {};
  const rows = grades.map((grade): CoverageRow => ({
    grade,
    cells: cells
      .filter((cell) => cell.gradeId === grade.id)
      .map((cell) => ({
        ...cell,
        ...getCellState(cell),
        id: getSetId(cell),
        gradeName: grade.name,
        courseName: courses.find(({ id }) => id === cell.courseId)?.name ?? '',
      })),
  }));
  return { query, rows };
}

export function useCriteriaSet(setId: string) {
  return useApiQuery(GET_SET, { path: parseSetId(setId) });
}

/** For reading a set that the user has just picked, such as the source of a copy. */
export function useFetchCriteriaSet() {
  const { api } = useSession();
  const { run } = useOnlineAction();
  return (setId: string) =>
    run(() => api.request(GET_SET, { path: parseSetId(setId) }), { isReadOnly: true });
}

export function useCriteriaHistory(setId: string) {
  return useApiPages(GET_HISTORY, { path: parseSetId(setId) });
}

export function useMyCriteria() {
  return useApiQuery('GET /me/criteria', {});
}
