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

/** Weighted scores have two decimals, so their sum in hundredths is exact. */
export function sumHundredths(weightedScores: number[]): number {
  return weightedScores.reduce((sum, score) => sum + Math.round(score * 100), 0);
}

export function computeAverageScore(weightedScores: number[]): number | null {
  if (weightedScores.length === 0) return null;
  return Math.round(sumHundredths(weightedScores) / weightedScores.length) / 100;
}

export const ratingScale: { rating: Rating; minScore: number }[] = [
  { rating: 'S', minScore: 4.5 },
  { rating: 'A', minScore: 3.5 },
  { rating: 'B', minScore: 2.5 },
  { rating: 'C', minScore: 1.5 },
  { rating: 'D', minScore: 0 },
];

export function getDefaultRating(weightedScore: number): Rating {
  return ratingScale.find(({ minScore }) => weightedScore >= minScore)?.rating ?? 'D';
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
