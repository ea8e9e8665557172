import { useApiQuery } from '@/hooks/api/useApiQuery';
import type { Schemas } from '@/services/api/types';
import { MINUTE_MS } from '@/utils/dates';

export const unitKinds = ['store', 'grade', 'course'] as const;

export type UnitKind = (typeof unitKinds)[number];

/** The company's stores, grades and courses, archived ones included. Every role may read it. */
export function useOrganization() {
  return useApiQuery('GET /organization', {}, { staleTime: 5 * MINUTE_MS });
}

/** Options for a select field or filter chip: the units that are not archived, and the one that is selected. */
export function buildUnitOptions(units: Schemas['Unit'][] = [], selectedId?: string | null) {
  return units
    .filter((unit) => !unit.isArchived || unit.id === selectedId)
    .map((unit) => ({ value: unit.id, label: unit.name }));
}

export function findUnitName(units: Schemas['Unit'][] | undefined, id: string | null | undefined) {
  return units?.find((unit) => unit.id === id)?.name;
}
