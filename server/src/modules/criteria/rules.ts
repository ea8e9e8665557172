import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { createFieldError } from '../../errors.js';
import { normalizeName } from '../../names.js';
import { TOTAL_WEIGHT, type Criterion, type NewCriterion, type SetKey } from './schemas.js';

export function getSetId({ gradeId, courseId }: SetKey): string {
  return `${gradeId}_${courseId}`;
}

export function indexBySet<Row extends SetKey>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [getSetId(row), row]));
}

export function findByName<Unit extends { name: string }>(
  units: Unit[],
  name: string,
): Unit | undefined {
  return (
    units.find((unit) => unit.name === name) ??
    units.find((unit) => normalizeName(unit.name) === normalizeName(name))
  );
}

export function findByTitle(criteria: Criterion[], title: string): Criterion | undefined {
  return criteria.find((criterion) => normalizeName(criterion.title) === normalizeName(title));
}

export function sumWeights(items: { weight: number }[]): number {
  return items.reduce((total, { weight }) => total + weight, 0);
}

function findDuplicateIndex(values: (string | undefined)[]): number {
  return values.findIndex((value, index) => value !== undefined && values.indexOf(value) < index);
}

export function requireUniqueIds(criteria: NewCriterion[]): void {
  const index = findDuplicateIndex(criteria.map(({ id }) => id));
  if (index >= 0) {
    throw createFieldError(
      `criteria.${index}.id`,
      'validation_failed',
      `Criterion ids must be unique, received a duplicate at index=${index}`,
    );
  }
}

export function requirePublishable(criteria: NewCriterion[]): void {
  requireUniqueIds(criteria);
  const index = findDuplicateIndex(criteria.map(({ title }) => normalizeName(title)));
  if (index >= 0) {
    throw createFieldError(
      `criteria.${index}.title`,
      'criteria_title_duplicate',
      `Criterion titles must be unique, received a duplicate at index=${index}`,
    );
  }
  const totalWeight = sumWeights(criteria);
  if (totalWeight !== TOTAL_WEIGHT) {
    throw createFieldError(
      'criteria',
      'criteria_weights_invalid',
      `Criterion weights must total ${TOTAL_WEIGHT}, received totalWeight=${totalWeight}`,
      { totalWeight },
    );
  }
}

/**
 * A criterion that `previous` does not hold by id takes the id of the previous one with its title,
 * so that a copy or an import keeps the link to earlier scores.
 */
export function assignCriterionIds(criteria: NewCriterion[], previous: Criterion[]): Criterion[] {
  const previousIds = new Set(previous.map(({ id }) => id));
  const unclaimed = previous.filter(({ id }) => !criteria.some((other) => other.id === id));
  return criteria.map(({ id, ...content }) => {
    if (id && previousIds.has(id)) return { id, ...content };
    return { id: findByTitle(unclaimed, content.title)?.id ?? id ?? randomUUID(), ...content };
  });
}

/** Compares text, weights and order. Ids are ignored. */
export function hasSameContent(first: NewCriterion[], second: NewCriterion[]): boolean {
  const omitIds = (criteria: NewCriterion[]) => criteria.map(({ id, ...content }) => content);
  return isDeepStrictEqual(omitIds(first), omitIds(second));
}
