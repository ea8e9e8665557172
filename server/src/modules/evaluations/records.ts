/** Loads evaluations with the names and period fields that every response carries. */
import { and, eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ActorContext } from '../../context.js';
import { matchCompanyRow } from '../../db/queries.js';
import { createNotFoundError } from '../../errors.js';
import type { Actor } from '../auth/actor.js';
import { criteriaVersions } from '../criteria/tables.js';
import { stores } from '../organization/tables.js';
import { periods } from '../periods/tables.js';
import { users } from '../users/tables.js';
import { matchOverdue, stageDueDate } from './conditions.js';
import type { EvaluationSummary } from './schemas.js';
import { listAllowedActions } from './stages.js';
import { evaluations } from './tables.js';
import { matchReadableEvaluations, selectVisibleFields } from './visibility.js';

const evaluators = alias(users, 'evaluators');

export function selectEvaluationRecords(context: ActorContext) {
  return context.db
    .select({
      ...getTableColumns(evaluations),
      userName: users.displayName,
      storeId: users.storeId,
      storeName: stores.name,
      evaluatorName: evaluators.displayName,
      periodName: periods.name,
      periodStart: periods.start,
      periodEnd: periods.end,
      periodStatus: periods.status,
      dueDate: stageDueDate,
      isOverdue: matchOverdue(context),
      criteria: criteriaVersions.criteria,
    })
    .from(evaluations)
    .innerJoin(users, eq(users.id, evaluations.userId))
    .innerJoin(evaluators, eq(evaluators.id, evaluations.evaluatorId))
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    .innerJoin(criteriaVersions, eq(criteriaVersions.id, evaluations.criteriaVersionId))
    .leftJoin(stores, eq(stores.id, users.storeId));
}

/** Holds every score. Pass it through `buildSummary` before it leaves the server. */
export type EvaluationRecord = Awaited<ReturnType<typeof selectEvaluationRecords>>[number];

export async function getEvaluationRecord(
  context: ActorContext,
  id: string,
): Promise<EvaluationRecord> {
  const [record] = await selectEvaluationRecords(context).where(
    and(eq(evaluations.id, id), matchReadableEvaluations(context.actor)),
  );
  if (!record) throw createNotFoundError('Evaluation', id);
  return record;
}

/** Waits for concurrent writes to the evaluation, then reads what they committed. */
export async function lockEvaluationRecord(
  context: ActorContext,
  id: string,
): Promise<EvaluationRecord> {
  await context.db
    .select({ id: evaluations.id })
    .from(evaluations)
    .where(matchCompanyRow(evaluations, context.actor, id))
    .for('no key update');
  return getEvaluationRecord(context, id);
}

export function buildSummary(actor: Actor, record: EvaluationRecord): EvaluationSummary {
  return {
    id: record.id,
    periodId: record.periodId,
    periodName: record.periodName,
    periodStatus: record.periodStatus,
    userId: record.userId,
    userName: record.userName,
    storeId: record.storeId,
    storeName: record.storeName,
    evaluatorId: record.evaluatorId,
    evaluatorName: record.evaluatorName,
    gradeId: record.gradeId,
    gradeName: record.gradeName,
    courseId: record.courseId,
    courseName: record.courseName,
    criteria: record.criteria.map(({ id, title, weight }) => ({ id, title, weight })),
    stage: record.stage,
    version: record.version,
    dueDate: record.dueDate,
    isOverdue: record.isOverdue,
    isCancelled: record.cancelledAt !== null,
    allowedActions: listAllowedActions(actor, record),
    updatedAt: record.updatedAt.toISOString(),
    ...selectVisibleFields(actor, record),
  };
}
