import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { ActorContext, Context } from '../../../context.js';
import { getLocalDate } from '../../../dates.js';
import { matchAnyId } from '../../../db/queries.js';
import { requireRole, type Actor } from '../../auth/actor.js';
import { matchOverdue, stageDueDate } from '../../evaluations/conditions.js';
import { evaluations } from '../../evaluations/tables.js';
import { sendNotifications } from '../../notifications/send-notifications.js';
import { users } from '../../users/tables.js';
import { deadlineStages, type DeadlineStage } from '../deadlines.js';
import { buildReminders } from '../messages.js';
import { getPeriod, requireOpenPeriod } from '../period-lookup.js';
import { periods } from '../tables.js';
import { matchTeamEvaluations, requireTeamEvaluations } from '../team.js';
import { evaluationReminders } from './tables.js';

const hasDeadline = and(
  eq(periods.status, 'open'),
  isNull(evaluations.cancelledAt),
  inArray(evaluations.stage, deadlineStages),
);

/** Nobody reminds themself. */
export function matchRemindable(actor: Actor): SQL | undefined {
  return and(
    hasDeadline,
    sql`${actor.id} <> case ${evaluations.stage} when 'first' then ${evaluations.evaluatorId} else ${evaluations.userId} end`,
  );
}

/** Reminds whoever's turn it is on the evaluations that match `condition`. Returns how many people that was. */
export async function sendReminders(
  context: Context,
  condition: SQL | undefined,
  today: string,
): Promise<number> {
  const { db, now } = context;
  const due = await db
    .select({
      id: evaluations.id,
      evaluatorId: evaluations.evaluatorId,
      stage: sql<DeadlineStage>`${evaluations.stage}`,
      dueDate: sql<string>`${stageDueDate}`,
      person: { id: users.id, displayName: users.displayName },
      period: { id: periods.id, name: periods.name },
    })
    .from(evaluations)
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    .innerJoin(users, eq(users.id, evaluations.userId))
    .where(and(hasDeadline, condition));

  const ids = due.map(({ id }) => id);
  await db.execute(sql`
    insert into ${evaluationReminders} (company_id, evaluation_id, stage, sent_at)
    select company_id, id, stage, ${now} from ${evaluations} where ${matchAnyId(evaluations.id, ids)} order by id
    on conflict (evaluation_id, stage) do update set sent_at = excluded.sent_at`);
  const reminders = buildReminders(due, today);
  await sendNotifications(context, reminders);
  return new Set(reminders.map(({ userId }) => userId)).size;
}

export async function remindPeople(
  context: ActorContext,
  periodId: string,
  evaluationIds: string[] | undefined,
): Promise<{ recipientCount: number }> {
  const { actor } = context;
  requireRole(actor, 'manager', 'admin');
  requireOpenPeriod(await getPeriod(context, periodId));
  if (evaluationIds)
    await requireTeamEvaluations(context, periodId, evaluationIds, 'evaluationIds');

  const condition = and(
    eq(evaluations.periodId, periodId),
    matchTeamEvaluations(actor),
    matchRemindable(actor),
    evaluationIds ? matchAnyId(evaluations.id, evaluationIds) : matchOverdue(context),
  );
  const today = getLocalDate(context.now, actor.companyTimeZone);
  return { recipientCount: await sendReminders(context, condition, today) };
}
