import type { Schemas } from '@/services/api/types';

export function findUnitName(units: Schemas['Unit'][] | undefined, id: string | null | undefined) {
  return units?.find((unit) => unit.id === id)?.name;
}
