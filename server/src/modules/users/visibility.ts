import { and, eq, isNull } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { matchCompanyRow } from '../../db/queries.js';
import { createNotFoundError } from '../../errors.js';
import { canManageStore } from '../auth/actor.js';
import { evaluations } from '../evaluations/tables.js';
import { periods } from '../periods/tables.js';
import { users, type User } from './tables.js';

export type InterviewSubject = Pick<User, 'id' | 'role' | 'storeId'>;

/** Loads a user named in a path: the actor, or someone in a store that the actor manages. */
export async function getVisibleUser({ db, actor }: ActorContext, id: string): Promise<User> {
  const [user] = await db
    .select()
    .from(users)
    .where(matchCompanyRow(users, actor, id));
  if (!user || !(user.id === actor.id || canManageStore(actor, user.storeId))) {
    throw createNotFoundError('User', id);
  }
  return user;
}

/**
 * Nobody has access to interviews about themselves. A manager has it for their store's staff, and
 * for another manager or an admin of that store only as their evaluator in an open period.
 */
export async function canAccessInterviews(
  { db, actor }: ActorContext,
  user: InterviewSubject,
): Promise<boolean> {
  if (user.id === actor.id || !canManageStore(actor, user.storeId)) return false;
  if (actor.role === 'admin' || user.role === 'staff') return true;

  const assignments = await db
    .select({ id: evaluations.id })
    .from(evaluations)
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    .where(
      and(
        eq(evaluations.userId, user.id),
        eq(evaluations.evaluatorId, actor.id),
        isNull(evaluations.cancelledAt),
        eq(periods.status, 'open'),
      ),
    );
  return assignments.length > 0;
}
