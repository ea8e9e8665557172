/** Keeps every unfinished evaluation of an open period with someone who can move it forward. */
import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { acquireTransactionLock, matchAnyId } from '../../db/queries.js';
import { evaluationEvents, evaluations } from '../evaluations/tables.js';
import { sendNotifications } from '../notifications/send-notifications.js';
import { users } from '../users/tables.js';
import { loadEvaluatorPool, personFields } from './evaluator-pool.js';
import {
  canEvaluate,
  findDefaultEvaluator,
  hasFinalizer,
  type EvaluatorPool,
} from './evaluator-rules.js';
import { buildEvaluatorNotifications, buildRepairNotifications } from './messages.js';
import { periods } from './tables.js';

export const isUnfinished = and(ne(evaluations.stage, 'done'), isNull(evaluations.cancelledAt));

/** Serializes a company's changes to who evaluates whom, so that none of them picks an evaluator who is leaving. */
export function lockAssignments({ db, actor }: ActorContext): Promise<void> {
  return acquireTransactionLock(db, `evaluation-assignments:${actor.companyId}`);
}

/** Loads the company's evaluations that match `condition`, and locks them until the transaction ends. */
export function loadAssignments({ db, actor }: ActorContext, condition: SQL | undefined) {
  return db
    .select({
      id: evaluations.id,
      stage: evaluations.stage,
      evaluatorId: evaluations.evaluatorId,
      cancelledAt: evaluations.cancelledAt,
      person: personFields,
      period: { id: periods.id, name: periods.name, status: periods.status },
    })
    .from(evaluations)
    .innerJoin(users, eq(users.id, evaluations.userId))
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    .where(and(eq(evaluations.companyId, actor.companyId), condition))
    .orderBy(evaluations.id)
    .for('no key update', { of: evaluations });
}

export type Assignment = Awaited<ReturnType<typeof loadAssignments>>[number];

/** Why no choice of evaluator could finish the evaluation, if that is so. */
export function findBlocker(pool: EvaluatorPool, { stage, person }: Assignment) {
  if (person.status !== 'active' && (stage === 'goals' || stage === 'self')) return 'person_left';
  return hasFinalizer(pool, person) ? undefined : 'no_finalizer';
}

async function recordEvents(
  { db, actor, now }: ActorContext,
  ids: string[],
  action: typeof evaluationEvents.$inferInsert.action,
): Promise<void> {
  await db.execute(sql`
    insert into ${evaluationEvents} (company_id, evaluation_id, actor_id, action, from_stage, to_stage, created_at)
    select company_id, id, ${actor.id}, ${action}, stage, stage, ${now}
    from ${evaluations} where ${matchAnyId(evaluations.id, ids)}`);
}

/**
 * Stores each assignment's `evaluatorId`. `version` stays as it is, so that a submit which the evaluated person
 * has queued offline is still accepted.
 */
export async function saveEvaluators(context: ActorContext, changed: Assignment[]): Promise<void> {
  if (changed.length === 0) return;
  const ids = changed.map(({ id }) => id);
  const evaluatorIds = changed.map(({ evaluatorId }) => evaluatorId);
  await context.db
    .update(evaluations)
    .set({ evaluatorId: sql`change.evaluator_id`, updatedAt: context.now })
    .from(
      sql`unnest(${sql.param(ids)}::uuid[], ${sql.param(evaluatorIds)}::uuid[]) as change(id, evaluator_id)`,
    )
    .where(eq(evaluations.id, sql`change.id`));
  await recordEvents(context, ids, 'reassigned');
  await sendNotifications(
    context,
    buildEvaluatorNotifications(changed.filter((row) => row.evaluatorId !== context.actor.id)),
  );
}

export async function saveCancellation(
  context: ActorContext,
  ids: string[],
  action: 'cancelled' | 'restored',
): Promise<void> {
  if (ids.length === 0) return;
  await context.db
    .update(evaluations)
    .set({
      cancelledAt: action === 'cancelled' ? context.now : null,
      version: sql`${evaluations.version} + 1`,
      updatedAt: context.now,
    })
    .where(matchAnyId(evaluations.id, ids));
  await recordEvents(context, ids, action);
}

interface RepairOptions {
  /** All of this person's unfinished evaluations are cancelled. */
  leaverId?: string;
  /** This person gets their default evaluator, even if the current one is still eligible. */
  movedUserId?: string;
  /** This evaluator gives way to the default, even where they are still eligible. */
  demotedUserId?: string;
}

/**
 * Among the unfinished evaluations of open periods that match `condition`, cancels those that nobody can finish,
 * replaces ineligible evaluators with the default, and tells the admins. The caller holds `lockAssignments`.
 */
export async function repairAssignments(
  context: ActorContext,
  condition: SQL | undefined,
  { leaverId, movedUserId, demotedUserId }: RepairOptions = {},
): Promise<void> {
  const assignments = await loadAssignments(
    context,
    and(eq(periods.status, 'open'), isUnfinished, condition),
  );
  const pool = await loadEvaluatorPool(
    context,
    assignments.map(({ person }) => person),
  );

  const cancelled: Assignment[] = [];
  const reassigned: Assignment[] = [];
  for (const assignment of assignments) {
    const { person, evaluatorId } = assignment;
    const keepsEvaluator =
      person.id !== movedUserId &&
      evaluatorId !== demotedUserId &&
      canEvaluate(pool.byId.get(evaluatorId), person);
    const nextEvaluatorId = keepsEvaluator ? evaluatorId : findDefaultEvaluator(pool, person)?.id;
    if (person.id === leaverId || findBlocker(pool, assignment) || !nextEvaluatorId) {
      cancelled.push(assignment);
    } else if (nextEvaluatorId !== evaluatorId) {
      reassigned.push({ ...assignment, evaluatorId: nextEvaluatorId });
    }
  }

  await saveCancellation(
    context,
    cancelled.map(({ id }) => id),
    'cancelled',
  );
  await saveEvaluators(context, reassigned);
  await sendNotifications(
    context,
    buildRepairNotifications(pool.admins, { reassigned, cancelled }),
  );
}
