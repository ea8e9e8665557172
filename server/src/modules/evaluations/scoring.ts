import { createFieldError } from '../../errors.js';
import type { Rating, Scores } from './tables.js';

interface WeightedCriterion {
  id: string;
  weight: number;
}

/** Sums integers and divides once: floats would turn 3.50 into 3.4999… and lower the rating. */
export function computeWeightedScore(criteria: WeightedCriterion[], scores: Scores): number {
  return criteria.reduce((sum, { id, weight }) => sum + weight * (scores[id] ?? 0), 0) / 100;
}

export function getDefaultRating(weightedScore: number): Rating {
  if (weightedScore >= 4.5) return 'S';
  if (weightedScore >= 3.5) return 'A';
  if (weightedScore >= 2.5) return 'B';
  if (weightedScore >= 1.5) return 'C';
  return 'D';
}

export function requireScoreForEachCriterion(criteria: WeightedCriterion[], scores: Scores): void {
  const missingCount = criteria.filter(({ id }) => !(id in scores)).length;
  const unknownCount = Object.keys(scores).length - (criteria.length - missingCount);
  if (missingCount > 0 || unknownCount > 0) {
    throw createFieldError(
      'scores',
      'scores_incomplete',
      `scores must have one key per criterion, received missingCount=${missingCount}, unknownCount=${unknownCount}`,
    );
  }
}
