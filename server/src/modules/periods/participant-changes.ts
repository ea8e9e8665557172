import { and, count, eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { matchAnyId } from '../../db/queries.js';
import { createFieldError, createNotFoundError, DomainError } from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import { evaluations } from '../evaluations/tables.js';
import { sendNotifications } from '../notifications/send-notifications.js';
import {
  findBlocker,
  isUnfinished,
  loadAssignments,
  lockAssignments,
  repairAssignments,
  saveCancellation,
  saveEvaluators,
  type Assignment,
} from './assignments.js';
import { loadEvaluatorPool } from './evaluator-pool.js';
import { canEvaluate } from './evaluator-rules.js';
import { buildCancellationNotification } from './messages.js';
import { getParticipant } from './participants.js';
import { getPeriod, lockOpenPeriod, requireOpenPeriod } from './period-lookup.js';
import type { EvaluatorOption, Participant, ReassignInput } from './schemas.js';
import { requireTeamEvaluations } from './team.js';

/** The admins and the store's managers, or every store's without `storeId`, each with their open workload. */
export async function listEvaluatorOptions(
  context: ActorContext,
  periodId: string,
  storeId: string | undefined,
): Promise<EvaluatorOption[]> {
  requireRole(context.actor, 'admin');
  await getPeriod(context, periodId);
  const pool = await loadEvaluatorPool(context, storeId ? [{ storeId }] : undefined);
  const workloads = await context.db
    .select({ id: evaluations.evaluatorId, count: count() })
    .from(evaluations)
    .where(
      and(
        eq(evaluations.periodId, periodId),
        matchAnyId(evaluations.evaluatorId, [...pool.byId.keys()]),
        isUnfinished,
      ),
    )
    .groupBy(evaluations.evaluatorId);

  const countsById = new Map(workloads.map((row) => [row.id, row.count]));
  const managers = storeId
    ? (pool.managersByStoreId.get(storeId) ?? [])
    : [...pool.managersByStoreId.values()].flat();
  return [...managers, ...pool.admins].map(({ id, displayName, role }) => ({
    id,
    name: displayName,
    role,
    unfinishedCount: countsById.get(id) ?? 0,
  }));
}

function createFinishedError({ id, person }: Assignment): DomainError {
  return new DomainError(
    'conflict',
    'period_evaluation_finished',
    `The evaluation is done or cancelled, received id=${id}`,
    { details: { name: person.displayName } },
  );
}

/** Changes all of the evaluations or none. */
export async function reassignEvaluations(
  context: ActorContext,
  periodId: string,
  { evaluationIds, evaluatorId }: ReassignInput,
): Promise<void> {
  await lockOpenPeriod(context, periodId);
  await requireTeamEvaluations(context, periodId, evaluationIds, 'evaluationIds');
  const assignments = await loadAssignments(context, matchAnyId(evaluations.id, evaluationIds));
  const pool = await loadEvaluatorPool(
    context,
    assignments.map(({ person }) => person),
  );

  for (const assignment of assignments) {
    if (assignment.stage === 'done' || assignment.cancelledAt) {
      throw createFinishedError(assignment);
    }
    if (!canEvaluate(pool.byId.get(evaluatorId), assignment.person)) {
      throw createFieldError(
        'evaluatorId',
        'period_evaluator_not_eligible',
        `evaluatorId must be another active admin or manager of the person's store, received evaluatorId=${evaluatorId}`,
        { name: assignment.person.displayName },
      );
    }
  }
  const changed = assignments.filter((assignment) => assignment.evaluatorId !== evaluatorId);
  await saveEvaluators(
    context,
    changed.map((assignment) => ({ ...assignment, evaluatorId })),
  );
}

async function lockAssignment(context: ActorContext, id: string): Promise<Assignment> {
  requireRole(context.actor, 'admin');
  await lockAssignments(context);
  const [assignment] = await loadAssignments(context, eq(evaluations.id, id));
  if (!assignment) throw createNotFoundError('evaluation', id);
  requireOpenPeriod(assignment.period);
  return assignment;
}

export async function cancelEvaluation(context: ActorContext, id: string): Promise<Participant> {
  const assignment = await lockAssignment(context, id);
  if (assignment.stage === 'done') throw createFinishedError(assignment);
  if (!assignment.cancelledAt) {
    await saveCancellation(context, [id], 'cancelled');
    await sendNotifications(context, [buildCancellationNotification(assignment, 'cancelled')]);
  }
  return getParticipant(context, id);
}

/** A leaver's evaluation can be restored once their own steps are behind it, so that it can still be finished. */
export async function restoreEvaluation(context: ActorContext, id: string): Promise<Participant> {
  const assignment = await lockAssignment(context, id);
  if (assignment.cancelledAt) {
    const blocker = findBlocker(await loadEvaluatorPool(context, [assignment.person]), assignment);
    if (blocker) {
      throw new DomainError(
        'conflict',
        `period_${blocker}`,
        `Nobody could finish the evaluation, blocker=${blocker}`,
        { details: { name: assignment.person.displayName } },
      );
    }
    await saveCancellation(context, [id], 'restored');
    await repairAssignments(context, eq(evaluations.id, id));
    await sendNotifications(context, [buildCancellationNotification(assignment, 'restored')]);
  }
  return getParticipant(context, id);
}
