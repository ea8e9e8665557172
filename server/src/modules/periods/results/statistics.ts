import { computeAverageScore, sumHundredths } from '../../evaluations/scoring.js';
import { ratingEnum, type Rating } from '../../evaluations/tables.js';
import type { Distribution, Tendency } from './schemas.js';

/** Both an evaluator and the rest need this many evaluations before they are compared. */
export const MIN_SAMPLE_SIZE = 5;
/** Half the width of a rating. */
export const OUTLIER_DIFFERENCE = 0.5;

export interface Sample {
  count: number;
  /** In hundredths of a point, so that sums are exact. */
  total: number;
}

export function buildSample(scores: number[]): Sample {
  return { count: scores.length, total: sumHundredths(scores) };
}

export function buildDistribution(results: { score: number; rating: Rating }[]): Distribution {
  return {
    count: results.length,
    averageScore: computeAverageScore(results.map(({ score }) => score)),
    ratings: ratingEnum.enumValues.map((rating) => ({
      rating,
      count: results.filter((result) => result.rating === rating).length,
    })),
  };
}

/** `company` includes `evaluator`. */
export function compareWithRest(
  evaluator: Sample,
  company: Sample,
): { difference: number | null; tendency: Tendency } {
  const restCount = company.count - evaluator.count;
  if (evaluator.count < MIN_SAMPLE_SIZE || restCount < MIN_SAMPLE_SIZE) {
    return { difference: null, tendency: 'unknown' };
  }
  const restAverage = (company.total - evaluator.total) / restCount;
  const difference = Math.round(evaluator.total / evaluator.count - restAverage) / 100;
  if (Math.abs(difference) < OUTLIER_DIFFERENCE) return { difference, tendency: 'typical' };
  return { difference, tendency: difference > 0 ? 'high' : 'low' };
}
