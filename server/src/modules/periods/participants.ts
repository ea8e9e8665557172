/** A participant is an evaluation as the progress screens list it: who, which stage and how late, without scores. */
import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ActorContext } from '../../context.js';
import { getOnlyRow, matchSearch } from '../../db/queries.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { requireRole } from '../auth/actor.js';
import { matchOverdue, stageDueDate } from '../evaluations/conditions.js';
import { evaluations } from '../evaluations/tables.js';
import { stores } from '../organization/tables.js';
import { matchAfterPerson } from '../users/person-cursor.js';
import { users } from '../users/tables.js';
import { isUnfinished } from './assignments.js';
import { getPeriod } from './period-lookup.js';
import { matchRemindable } from './reminders/reminders.js';
import { evaluationReminders } from './reminders/tables.js';
import type { Participant, ParticipantQuery } from './schemas.js';
import { periods } from './tables.js';
import { matchTeamEvaluations } from './team.js';

const evaluators = alias(users, 'evaluators');

async function loadParticipants(
  context: ActorContext,
  condition: SQL | undefined,
  limit: number,
): Promise<Participant[]> {
  const { db, actor } = context;
  const rows = await db
    .select({
      id: evaluations.id,
      userId: users.id,
      userName: users.displayName,
      storeId: users.storeId,
      storeName: stores.name,
      evaluatorId: evaluations.evaluatorId,
      evaluatorName: evaluators.displayName,
      stage: evaluations.stage,
      dueDate: stageDueDate,
      isOverdue: matchOverdue(context),
      isCancelled: sql<boolean>`${isNotNull(evaluations.cancelledAt)}`,
      isRemindable: sql<boolean>`${matchRemindable(actor)}`,
      remindedAt: evaluationReminders.sentAt,
      periodStatus: periods.status,
    })
    .from(evaluations)
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    .innerJoin(users, eq(users.id, evaluations.userId))
    .innerJoin(evaluators, eq(evaluators.id, evaluations.evaluatorId))
    .leftJoin(stores, eq(stores.id, users.storeId))
    .leftJoin(
      evaluationReminders,
      and(
        eq(evaluationReminders.evaluationId, evaluations.id),
        eq(evaluationReminders.stage, evaluations.stage),
      ),
    )
    .where(and(eq(users.companyId, actor.companyId), matchTeamEvaluations(actor), condition))
    .orderBy(users.displayName, users.id)
    .limit(limit);

  return rows.map(({ isRemindable, remindedAt, periodStatus, ...row }) => {
    const allowedActions: Participant['allowedActions'] = isRemindable ? ['remind'] : [];
    if (actor.role === 'admin' && periodStatus === 'open') {
      if (row.isCancelled) allowedActions.push('restore');
      else if (row.stage !== 'done') allowedActions.push('reassign', 'cancel');
    }
    return { ...row, remindedAt: remindedAt?.toISOString() ?? null, allowedActions };
  });
}

export async function getParticipant(context: ActorContext, id: string): Promise<Participant> {
  return getOnlyRow(await loadParticipants(context, eq(evaluations.id, id), 1));
}

function matchStore(storeId: string): SQL {
  return storeId === 'none' ? isNull(users.storeId) : eq(users.storeId, storeId);
}

export async function listParticipants(
  context: ActorContext,
  periodId: string,
  { storeId, evaluatorId, stage, status, search, cursor, limit }: ParticipantQuery,
): Promise<Page<Participant>> {
  requireRole(context.actor, 'manager', 'admin');
  await getPeriod(context, periodId);
  const statusConditions = {
    overdue: matchOverdue(context),
    unfinished: isUnfinished,
    cancelled: isNotNull(evaluations.cancelledAt),
  };
  const condition = and(
    eq(evaluations.periodId, periodId),
    status ? statusConditions[status] : isNull(evaluations.cancelledAt),
    storeId ? matchStore(storeId) : undefined,
    evaluatorId ? eq(evaluations.evaluatorId, evaluatorId) : undefined,
    stage ? eq(evaluations.stage, stage) : undefined,
    search ? matchSearch(users.searchText, search) : undefined,
    matchAfterPerson(cursor),
  );
  const rows = await loadParticipants(context, condition, limit + 1);
  return buildPage(rows, limit, (row) => [row.userName, row.userId]);
}
