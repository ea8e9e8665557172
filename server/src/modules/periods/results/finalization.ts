import { and, eq } from 'drizzle-orm';
import type { ActorContext } from '../../../context.js';
import { matchAnyId } from '../../../db/queries.js';
import { finalizeEvaluations } from '../../evaluations/batch-finalization.js';
import { getDefaultRating } from '../../evaluations/scoring.js';
import { evaluations, type Evaluation } from '../../evaluations/tables.js';
import { users } from '../../users/tables.js';
import { lockOpenPeriod } from '../period-lookup.js';
import { requireTeamEvaluations } from '../team.js';
import { compareEvaluators, loadScoredEvaluations } from './calibration.js';
import {
  MAX_FINALIZATION_SIZE,
  type FinalizationOutcome,
  type FinalizationPreview,
  type FinalizeInput,
} from './schemas.js';

export async function previewFinalization(
  context: ActorContext,
  periodId: string,
): Promise<FinalizationPreview> {
  const rows = await loadScoredEvaluations(context, periodId);
  const tendencies = new Map(compareEvaluators(rows).map(({ id, tendency }) => [id, tendency]));
  const waiting = rows.filter(({ stage }) => stage === 'final');
  return {
    totalCount: waiting.length,
    items: waiting.slice(0, MAX_FINALIZATION_SIZE).map((row) => ({
      id: row.id,
      version: row.version,
      userName: row.userName,
      storeName: row.storeName,
      evaluatorName: row.evaluatorName,
      evaluatorTendency: tendencies.get(row.evaluatorId) ?? 'unknown',
      selfScore: row.selfScore,
      firstScore: row.firstScore,
      rating: getDefaultRating(row.firstScore),
    })),
  };
}

function getSkipReason(
  { actor }: ActorContext,
  { userId, cancelledAt, stage }: Pick<Evaluation, 'userId' | 'cancelledAt' | 'stage'>,
): FinalizationOutcome['outcome'] {
  if (userId === actor.id) return 'own';
  if (cancelledAt) return 'cancelled';
  return stage === 'done' ? 'already_done' : 'changed';
}

/** Finalizes each evaluation that is still as previewed, and reports on all of them, the skipped ones first. */
export async function finalizeAtFirstLevel(
  context: ActorContext,
  periodId: string,
  items: FinalizeInput['evaluations'],
): Promise<FinalizationOutcome[]> {
  await lockOpenPeriod(context, periodId);
  const ids = items.map(({ id }) => id);
  await requireTeamEvaluations(context, periodId, ids, 'evaluations');
  const finalizedIds = await finalizeEvaluations(context, items);

  const isFinalized = matchAnyId(evaluations.id, finalizedIds).mapWith(Boolean);
  const rows = await context.db
    .select({
      id: evaluations.id,
      userId: evaluations.userId,
      userName: users.displayName,
      stage: evaluations.stage,
      cancelledAt: evaluations.cancelledAt,
      finalRating: evaluations.finalRating,
      isFinalized,
    })
    .from(evaluations)
    .innerJoin(users, eq(users.id, evaluations.userId))
    .where(and(eq(evaluations.periodId, periodId), matchAnyId(evaluations.id, ids)))
    .orderBy(isFinalized, users.displayName);
  return rows.map((row) => ({
    id: row.id,
    userName: row.userName,
    outcome: row.isFinalized ? 'finalized' : getSkipReason(context, row),
    rating: row.isFinalized ? row.finalRating : null,
  }));
}
