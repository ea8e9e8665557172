/** The SQL expressions here expect `evaluations` joined to `periods`. */
import { sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { getLocalDate } from '../../dates.js';
import { evaluations } from '../evaluations/tables.js';
import { periods } from './tables.js';

export const deadlineStages = ['goals', 'self', 'first'] as const;
export type DeadlineStage = (typeof deadlineStages)[number];

export const deadlineFields = {
  goals: 'goalDeadline',
  self: 'selfDeadline',
  first: 'firstDeadline',
} as const;

export const currentDeadline = sql<string | null>`case ${evaluations.stage}
  when 'goals' then ${periods.goalDeadline}
  when 'self' then ${periods.selfDeadline}
  when 'first' then ${periods.firstDeadline} end`.mapWith(periods.goalDeadline);

export function getCompanyDate({ actor, now }: ActorContext): string {
  return getLocalDate(now, actor.companyTimeZone);
}

/** A deadline includes its whole day. Nothing is overdue in a closed period. */
export function matchOverdue(context: ActorContext) {
  return sql<boolean>`(${periods.status} = 'open' and ${evaluations.cancelledAt} is null
    and coalesce(${currentDeadline} < ${getCompanyDate(context)}, false))`;
}
