import { randomUUID } from 'expo-crypto';
import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import { formatInstantDate, joinDetails } from './format';
import { TOTAL_WEIGHT } from './weights';

export type Criterion = Schemas['Criterion'];

type SetKey = { gradeId: string; courseId: string };

export type CriterionChange =
  | { kind: 'added' | 'removed'; criterion: Criterion }
  | { kind: 'edited'; criterion: Criterion; previous: Criterion };

export interface CriteriaDiff {
  changes: CriterionChange[];
  isReordered: boolean;
}

/** Each weight is at least 1. */
export const MAX_CRITERION_COUNT = TOTAL_WEIGHT;

export function getSetId({ gradeId, courseId }: SetKey): string {
  return `${gradeId}_${courseId}`;
}

export function parseSetId(setId: string): SetKey {
  const [gradeId = '', courseId = ''] = setId.split('_');
  return { gradeId, courseId };
}

export function getSetName({ gradeName, courseName }: { gradeName: string; courseName: string }) {
  return joinDetails(gradeName, courseName);
}

export function getDisplayTitle({ title }: Criterion): string {
  return title || i18n.t('criteria.untitled');
}

/** Names the published version and its date. */
export function formatVersionCaption(
  { version, publishedAt }: Schemas['CriteriaSet'],
  timeZone: string,
): string {
  if (!publishedAt) return i18n.t('criteria.set.notPublished');
  return joinDetails(
    i18n.t('criteria.version', { version }),
    formatInstantDate(publishedAt, timeZone),
  );
}

export function normalizeTitle(title: string): string {
  return title.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();
}

export function countDescribedScores({ levelDescriptions }: Criterion): number {
  return levelDescriptions.filter((text) => text.trim() !== '').length;
}

export function copyCriteria(criteria: Criterion[]): Criterion[] {
  return criteria.map((criterion) => ({ ...criterion, id: randomUUID() }));
}

export function listChangedScores(previous: Criterion, criterion: Criterion): number[] {
  return criterion.levelDescriptions.flatMap((text, index) =>
    text === previous.levelDescriptions[index] ? [] : index + 1,
  );
}

function isEdited(previous: Criterion, criterion: Criterion): boolean {
  return (
    previous.title !== criterion.title ||
    previous.description !== criterion.description ||
    previous.weight !== criterion.weight ||
    listChangedScores(previous, criterion).length > 0
  );
}

/** Pairs criteria by id, and the rest by title, since a copied criterion has a new id. */
export function diffCriteria(previousCriteria: Criterion[], criteria: Criterion[]): CriteriaDiff {
  const unpaired = new Set(
    previousCriteria.filter(({ id }) => !criteria.some((criterion) => criterion.id === id)),
  );
  const changes: CriterionChange[] = [];
  const previousIndexes: number[] = [];

  for (const criterion of criteria) {
    const previous =
      previousCriteria.find(({ id }) => id === criterion.id) ??
      [...unpaired].find(({ title }) => normalizeTitle(title) === normalizeTitle(criterion.title));
    if (!previous) {
      changes.push({ kind: 'added', criterion });
      continue;
    }
    unpaired.delete(previous);
    previousIndexes.push(previousCriteria.indexOf(previous));
    if (isEdited(previous, criterion)) changes.push({ kind: 'edited', criterion, previous });
  }
  for (const criterion of unpaired) changes.push({ kind: 'removed', criterion });

  const isReordered = previousIndexes.some(
    (value, index) => value < (previousIndexes[index - 1] ?? 0),
  );
  return { changes, isReordered };
}

export function hasChanges({ changes, isReordered }: CriteriaDiff): boolean {
  return changes.length > 0 || isReordered;
}
