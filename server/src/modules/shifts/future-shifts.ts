import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { shifts } from './tables.js';

/** Counts the user's shifts that have not started, in confirmed and unconfirmed months. */
export async function countFutureShifts({ db, now }: Context, userId: string): Promise<number> {
  return db.$count(shifts, and(eq(shifts.userId, userId), gt(shifts.startsAt, now)));
}
