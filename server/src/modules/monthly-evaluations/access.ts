/** Who reads and writes monthly evaluations. The SQL conditions expect `users` to be the evaluated person. */
import { and, eq, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { HOUR_MS } from '../../dates.js';
import type { Actor } from '../auth/actor.js';
import { evaluations } from '../evaluations/tables.js';
import { periods } from '../periods/tables.js';
import { users } from '../users/tables.js';
import { monthlyEvaluations } from './tables.js';

const EDIT_WINDOW_MS = 24 * HOUR_MS;

export function getLockInstant(createdAt: Date): Date {
  return new Date(createdAt.getTime() + EDIT_WINDOW_MS);
}

/** The people whom the actor may evaluate. For a manager, these include a manager who is assigned to them. */
export function matchEvaluablePeople(actor: Actor): SQL | undefined {
  const isColleague = and(eq(users.companyId, actor.companyId), ne(users.id, actor.id));
  if (actor.role === 'admin') return isColleague;
  if (actor.role === 'staff' || actor.storeId === null) return sql`false`;

  const isAssigned = sql`${users.id} in (
    select ${evaluations.userId} from ${evaluations}
    join ${periods} on ${periods.id} = ${evaluations.periodId} and ${periods.status} = 'open'
    where ${evaluations.evaluatorId} = ${actor.id} and ${evaluations.cancelledAt} is null)`;
  return and(
    isColleague,
    eq(users.storeId, actor.storeId),
    or(eq(users.role, 'staff'), isAssigned),
  );
}

/** Whatever their role, a person reads their own evaluation only once it is locked. */
export function matchReadableMonthlyEvaluations({ actor, now }: ActorContext): SQL | undefined {
  const isLocked = lte(monthlyEvaluations.createdAt, new Date(now.getTime() - EDIT_WINDOW_MS));
  return and(
    eq(monthlyEvaluations.companyId, actor.companyId),
    // Follows from the next condition, whose `or` no index can serve.
    actor.role !== 'admin' && actor.storeId ? eq(users.storeId, actor.storeId) : undefined,
    or(and(eq(monthlyEvaluations.userId, actor.id), isLocked), matchEvaluablePeople(actor)),
  );
}
