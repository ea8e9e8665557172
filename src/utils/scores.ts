import { i18n } from '@/i18n';

/** Scores from 1 to 5 by criterion id. An unscored criterion has no key. */
export type Scores = Record<string, number>;

interface WeightedCriterion {
  id: string;
  weight: number;
}

export const SCORE_VALUES = [1, 2, 3, 4, 5] as const;
export const MAX_SCORE = 5;

type Score = (typeof SCORE_VALUES)[number];

export function getScoreName(score: Score): string {
  return i18n.t(`evaluations.levels.score${score}.name`);
}

/** The criterion's own text for `score`, or the generic one where it has none. */
export function getScoreDescription(score: Score, levelDescriptions: string[] = []): string {
  return levelDescriptions[score - 1] || i18n.t(`evaluations.levels.score${score}.description`);
}

export function countScored(criteria: { id: string }[], scores: Scores): number {
  return criteria.filter(({ id }) => scores[id] !== undefined).length;
}

export function countUnscored(criteria: { id: string }[], scores: Scores): number {
  return criteria.length - countScored(criteria, scores);
}

/**
 * The weighted mean of the criteria scored so far, or null if there is none. With every criterion scored the weights
 * total 100, so it equals the server's weighted score. Sums integers and divides once, as the server does.
 */
export function computeRunningScore(criteria: WeightedCriterion[], scores: Scores): number | null {
  const scored = criteria.filter(({ id }) => scores[id] !== undefined);
  const totalWeight = scored.reduce((sum, { weight }) => sum + weight, 0);
  const totalPoints = scored.reduce((sum, { id, weight }) => sum + weight * (scores[id] ?? 0), 0);
  return totalWeight === 0 ? null : Math.round((totalPoints * 100) / totalWeight) / 100;
}
