/** Validates the input of a step and turns it into column values. */
import { createFieldError } from '../../errors.js';
import { sumWeights } from '../criteria/rules.js';
import { TOTAL_WEIGHT } from '../criteria/schemas.js';
import type { EvaluationRecord } from './records.js';
import type { SubmitEvaluationInput } from './schemas.js';
import { computeWeightedScore, getDefaultRating, requireScoreForEachCriterion } from './scoring.js';
import type { DraftContent, Evaluation, Goal } from './tables.js';

function requireTotalWeight(goals: Goal[]): void {
  const totalWeight = sumWeights(goals);
  if (totalWeight !== TOTAL_WEIGHT) {
    throw createFieldError(
      'goals',
      'goal_weights_invalid',
      `Goal weights must total ${TOTAL_WEIGHT}, received totalWeight=${totalWeight}`,
      { totalWeight },
    );
  }
}

function requireKnownCriteria({ criteria }: EvaluationRecord, notes: DraftContent['notes']): void {
  const unknownId = Object.keys(notes).find((key) => !criteria.some(({ id }) => id === key));
  if (unknownId) {
    throw createFieldError(
      'notes',
      'unknown_reference',
      `notes keys must be criterion ids, received key=${unknownId}`,
    );
  }
}

export function buildStepContent(input: SubmitEvaluationInput): DraftContent {
  return {
    goals: input.goals ?? [],
    scores: input.scores ?? {},
    notes: Object.fromEntries(Object.entries(input.notes ?? {}).filter(([, note]) => note !== '')),
    comment: input.comment ?? '',
    finalRating: input.finalRating ?? null,
    ratingNote: input.ratingNote ?? '',
  };
}

/** Fields of `content` that belong to another step are ignored. */
export function buildStepChanges(
  record: EvaluationRecord,
  content: DraftContent,
): Partial<Evaluation> {
  const { stage, criteria } = record;
  const { goals, scores, notes } = content;
  const comments = { ...record.comments, [stage]: content.comment || undefined };
  if (stage === 'goals') {
    requireTotalWeight(goals);
    return { comments, goals };
  }

  requireScoreForEachCriterion(criteria, scores);
  const weightedScore = computeWeightedScore(criteria, scores);
  if (stage === 'self') {
    requireKnownCriteria(record, notes);
    return { comments, selfScores: scores, selfWeightedScore: weightedScore, selfNotes: notes };
  }
  if (stage === 'first') {
    return { comments, firstScores: scores, firstWeightedScore: weightedScore };
  }

  const defaultRating = getDefaultRating(weightedScore);
  const finalRating = content.finalRating ?? defaultRating;
  return {
    comments,
    finalScores: scores,
    finalWeightedScore: weightedScore,
    defaultRating,
    finalRating,
    ratingNote: (finalRating !== defaultRating && content.ratingNote) || null,
  };
}
