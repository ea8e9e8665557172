/** Who may read an evaluation, and which of its fields. */
import { and, eq, or, type SQL } from 'drizzle-orm';
import type { Actor } from '../auth/actor.js';
import { users } from '../users/tables.js';
import { isSubjectStage } from './stages.js';
import { evaluations, type Evaluation, type Stage } from './tables.js';

type EvaluationState = Pick<Evaluation, 'userId' | 'stage'>;

/** The evaluations that `actor` may read. The query must join `users` on `evaluations.userId`. */
export function matchReadableEvaluations(actor: Actor): SQL | undefined {
  const isInCompany = eq(evaluations.companyId, actor.companyId);
  const isOwn = eq(evaluations.userId, actor.id);
  if (actor.role === 'admin') return isInCompany;
  if (actor.role === 'staff' || actor.storeId === null) return and(isInCompany, isOwn);
  return and(
    isInCompany,
    eq(users.storeId, actor.storeId),
    or(isOwn, eq(users.role, 'staff'), eq(evaluations.evaluatorId, actor.id)),
  );
}

export function canReadFirstLevel(actor: Actor, { userId, stage }: EvaluationState): boolean {
  return stage === 'done' || actor.id !== userId;
}

function canReadFinal(actor: Actor, { userId, stage }: EvaluationState): boolean {
  return stage === 'done' || (actor.role === 'admin' && actor.id !== userId);
}

/** `stage` is the stage that the evaluation was returned to. */
export function canReadReturnReason(actor: Actor, { userId, stage }: EvaluationState): boolean {
  return actor.id !== userId || isSubjectStage(stage);
}

/** Every response takes these fields from here, with null for each that `actor` may not read. */
export function selectVisibleFields(actor: Actor, evaluation: Evaluation) {
  const firstLevel = canReadFirstLevel(actor, evaluation) ? evaluation : undefined;
  const final = canReadFinal(actor, evaluation) ? evaluation : undefined;
  const comments: Partial<Record<Stage, string>> = {
    goals: evaluation.comments.goals,
    self: evaluation.comments.self,
    first: firstLevel?.comments.first,
    final: final?.comments.final,
  };
  return {
    goals: evaluation.goals,
    selfScores: evaluation.selfScores,
    selfWeightedScore: evaluation.selfWeightedScore,
    firstScores: firstLevel?.firstScores ?? null,
    firstWeightedScore: firstLevel?.firstWeightedScore ?? null,
    finalScores: final?.finalScores ?? null,
    weightedScore: final?.finalWeightedScore ?? null,
    defaultRating: final?.defaultRating ?? null,
    finalRating: final?.finalRating ?? null,
    ratingNote: final?.ratingNote ?? null,
    returnReason: canReadReturnReason(actor, evaluation) ? evaluation.returnReason : null,
    comments,
  };
}
