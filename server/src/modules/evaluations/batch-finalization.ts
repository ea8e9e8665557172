import { and, eq, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { matchAnyId } from '../../db/queries.js';
import { requireRole } from '../auth/actor.js';
import { sendNotifications } from '../notifications/send-notifications.js';
import { periods } from '../periods/tables.js';
import { users } from '../users/tables.js';
import { matchActorTurn } from './conditions.js';
import { getDefaultRating } from './scoring.js';
import { buildResultNotifications } from './stage-notifications.js';
import { evaluations } from './tables.js';

/**
 * Finalizes evaluations at their first-level scores and default rating, and returns their ids. It skips each one
 * that is stale, cancelled, the actor's own, in a closed period or not at `final`.
 */
export async function finalizeEvaluations(
  context: ActorContext,
  items: { id: string; expectedVersion: number }[],
): Promise<string[]> {
  const { db, actor, now } = context;
  requireRole(actor, 'admin');
  const expectedVersions = new Map(items.map((item) => [item.id, item.expectedVersion]));
  const candidates = await db
    .select({
      id: evaluations.id,
      version: evaluations.version,
      userId: evaluations.userId,
      evaluatorId: evaluations.evaluatorId,
      firstWeightedScore: evaluations.firstWeightedScore,
      userName: users.displayName,
      periodName: periods.name,
    })
    .from(evaluations)
    .innerJoin(users, eq(users.id, evaluations.userId))
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    .where(
      and(
        eq(evaluations.companyId, actor.companyId),
        matchAnyId(evaluations.id, [...expectedVersions.keys()]),
        eq(evaluations.stage, 'final'),
        matchActorTurn(actor),
      ),
    )
    // One lock order for every batch prevents deadlocks between overlapping ones.
    .orderBy(evaluations.id)
    .for('no key update', { of: evaluations });
  const current = candidates.filter(({ id, version }) => expectedVersions.get(id) === version);
  const ratings = current.map(({ id, firstWeightedScore }) => ({
    id,
    rating: getDefaultRating(firstWeightedScore ?? 0),
  }));

  await db.execute(sql`
    with finalized as (
      update evaluations
      set stage = 'done', version = version + 1, updated_at = ${now}, return_reason = null,
        final_scores = first_scores, final_weighted_score = first_weighted_score,
        default_rating = item.rating, final_rating = item.rating, rating_note = null,
        comments = comments - 'final'
      from json_to_recordset(${JSON.stringify(ratings)}::json) as item(id uuid, rating rating)
      where evaluations.id = item.id
      returning evaluations.id)
    insert into evaluation_events (company_id, evaluation_id, actor_id, action, from_stage, to_stage, created_at)
    select ${actor.companyId}, id, ${actor.id}, 'submitted', 'final', 'done', ${now} from finalized`);
  await sendNotifications(context, current.flatMap(buildResultNotifications));
  return current.map(({ id }) => id);
}
