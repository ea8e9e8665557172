/** SQL expressions over `evaluations` joined with `periods`. */
import { sql, type SQL } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { getLocalDate } from '../../dates.js';
import type { Actor } from '../auth/actor.js';
import { periods } from '../periods/tables.js';
import { evaluations } from './tables.js';

const isWritable = sql`${evaluations.cancelledAt} is null and ${periods.status} = 'open'`;

/** The deadline of the current stage. Null for `final` and `done`, which have none. */
export const stageDueDate = sql<string | null>`case ${evaluations.stage}
  when 'goals' then ${periods.goalDeadline}
  when 'self' then ${periods.selfDeadline}
  when 'first' then ${periods.firstDeadline} end`;

export function matchOverdue({ actor, now }: ActorContext): SQL<boolean> {
  const today = getLocalDate(now, actor.companyTimeZone);
  return sql`(${isWritable} and coalesce(${stageDueDate} < ${today}::date, false))`;
}

/**
 * The SQL form of the `submit` action of `listAllowedActions`, for sorting and counting.
 * It avoids `case`, whose share of the rows the planner cannot estimate.
 */
export function matchActorTurn(actor: Actor): SQL<boolean> {
  const { stage, userId, evaluatorId } = evaluations;
  return sql`(${isWritable} and (
    (${stage} in ('goals', 'self') and ${userId} = ${actor.id})
    or (${stage} = 'first' and ${evaluatorId} = ${actor.id})
    or (${stage} = 'final' and ${userId} <> ${actor.id} and ${actor.role === 'admin'})))`;
}
