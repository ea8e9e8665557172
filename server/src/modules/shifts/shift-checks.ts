import { sql } from 'drizzle-orm';
import type { ActorContext, Context } from '../../context.js';
import { matchCompanyRow } from '../../db/queries.js';
import { createFieldError, createUnknownReferenceError } from '../../errors.js';
import { users } from '../users/tables.js';
import { selectNearbyShifts, selectWarnings } from './rule-sql.js';
import type { ShiftWarning } from './schemas.js';
import type { Shift, ShiftDetails } from './tables.js';

/** A shift that may not be stored yet. The stored shift with the same `id` is ignored. */
export type ShiftCandidate = Omit<Shift, 'companyId' | 'position' | 'changedAt'>;

export type ShiftCheck = {
  warnings: ShiftWarning[];
  overlappingShift: Omit<ShiftDetails, 'position'> | null;
};

/** Compares each candidate with the stored shifts and preferences, in one statement and in the given order. */
export async function checkShifts<Candidate extends ShiftCandidate>(
  { db }: Context,
  candidates: Candidate[],
): Promise<(Candidate & ShiftCheck)[]> {
  const { rows } = await db.execute<ShiftCheck>(sql`
    select ${selectWarnings()} as warnings,
      (select to_json(overlap) from (${selectNearbyShifts(0)} limit 1) as overlap) as "overlappingShift"
    from rows from (
      json_to_recordset(${JSON.stringify(candidates)}::json) as (
        id uuid, "shiftMonthId" uuid, "userId" uuid, date date, start text, "end" text,
        "startsAt" timestamptz, "endsAt" timestamptz)
    ) with ordinality as shift(id, shift_month_id, user_id, date, start, "end", starts_at, ends_at)
    left join shift_preferences as preference using (shift_month_id, user_id)
    order by shift.ordinality`);
  return candidates.map((candidate, index) => ({
    warnings: [],
    overlappingShift: null,
    ...candidate,
    ...rows[index],
  }));
}

/**
 * Serializes the shift writes of each user across months and stores. Without it, concurrent inserts
 * can deadlock on the exclusion constraint. Sorting gives every transaction the same lock order.
 */
export async function lockUserShifts({ db }: Context, userIds: string[]): Promise<void> {
  const sortedIds = [...new Set(userIds)].sort();
  await db.execute(sql`
    select pg_advisory_xact_lock(hashtextextended('shifts:' || user_id, 0))
    from unnest(${sql.param(sortedIds)}::text[]) as user_id`);
}

export async function requireSchedulableUser(
  { db, actor }: ActorContext,
  userId: string,
  storeId: string,
): Promise<void> {
  const [user] = await db
    .select({ storeId: users.storeId, status: users.status })
    .from(users)
    .where(matchCompanyRow(users, actor, userId));
  if (!user) throw createUnknownReferenceError('userId', userId);
  if (user.storeId !== storeId || user.status !== 'active') {
    throw createFieldError(
      'userId',
      'shift_user_not_member',
      `userId must be an active user of storeId=${storeId}, received userId=${userId}`,
    );
  }
}
