import { z } from 'zod';
import { i18n } from '@/i18n';
import { normalizeTitle, type Criterion } from '@/utils/criteria';
import { sumWeights, TOTAL_WEIGHT } from '@/utils/weights';
import { createRequiredTextSchema, createTextSchema } from './fields';

export const maxTextLengths = { title: 100, description: 1000, levelDescription: 500 };

/** `siblings` are the set's criteria. The one with the parsed id is ignored. */
export function createCriterionSchema(siblings: Criterion[]) {
  return z
    .object({
      id: z.string(),
      title: createRequiredTextSchema(maxTextLengths.title),
      description: createTextSchema(maxTextLengths.description),
      weight: z.int().min(1, i18n.t('criteria.problems.weightMissing')).max(TOTAL_WEIGHT),
      levelDescriptions: z.array(createTextSchema(maxTextLengths.levelDescription)),
    })
    .refine(
      ({ id, title }) =>
        !siblings.some(
          (other) => other.id !== id && normalizeTitle(other.title) === normalizeTitle(title),
        ),
      { path: ['title'], error: i18n.t('criteria.problems.titleDuplicate') },
    );
}

/** The first problem of each criterion, or undefined where it has none. */
export function listCriterionProblems(criteria: Criterion[]): (string | undefined)[] {
  const schema = createCriterionSchema(criteria);
  return criteria.map((criterion) =>
    criterion.title.trim() === ''
      ? i18n.t('criteria.problems.titleMissing')
      : schema.safeParse(criterion).error?.issues[0]?.message,
  );
}

/** Why the set cannot be published, or undefined if it can. */
export function getPublishProblem(criteria: Criterion[]): string | undefined {
  if (criteria.length === 0) return i18n.t('criteria.problems.empty');
  const total = sumWeights(criteria);
  if (total !== TOTAL_WEIGHT) {
    const key = total < TOTAL_WEIGHT ? 'totalLow' : 'totalHigh';
    return i18n.t(`criteria.problems.${key}`, {
      total,
      difference: Math.abs(TOTAL_WEIGHT - total),
    });
  }
  const count = listCriterionProblems(criteria).filter(Boolean).length;
  return count > 0 ? i18n.t('criteria.problems.incomplete', { count }) : undefined;
}
