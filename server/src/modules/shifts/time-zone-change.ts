import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mapConstraintErrors } from '../../db/constraint-errors.js';
import { createFieldError } from '../../errors.js';
import { computeInterval } from './shift-times.js';
import { shiftMonths, shifts } from './tables.js';

/** Keeps the local times of the store's future shifts, and recomputes their instants for `timeZone`. */
export async function moveShiftsToTimeZone(
  { db, now }: Context,
  storeId: string,
  timeZone: string,
): Promise<void> {
  const futureShifts = await db
    .select({ id: shifts.id, date: shifts.date, start: shifts.start, end: shifts.end })
    .from(shifts)
    .innerJoin(shiftMonths, eq(shiftMonths.id, shifts.shiftMonthId))
    .where(and(eq(shiftMonths.storeId, storeId), gt(shifts.startsAt, now)));
  const intervals = futureShifts.map((shift) => ({
    id: shift.id,
    ...computeInterval(shift, timeZone),
  }));

  const update = db.execute(sql`
    update shifts set starts_at = moved."startsAt", ends_at = moved."endsAt"
    from json_to_recordset(${JSON.stringify(intervals)}::json)
      as moved(id uuid, "startsAt" timestamptz, "endsAt" timestamptz)
    where shifts.id = moved.id`);
  const error = createFieldError(
    'timeZone',
    'shift_time_zone_conflict',
    `A future shift would overlap another or exceed its length, received timeZone=${timeZone}`,
  );
  await mapConstraintErrors(update, { shifts_no_overlap: error, shifts_length: error });
}
