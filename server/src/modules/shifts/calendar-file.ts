import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { ICalCalendar } from 'ical-generator';
import type { ActorContext } from '../../context.js';
import { MINUTE_MS } from '../../dates.js';
import { stores } from '../organization/tables.js';
import { shiftMonths, shifts } from './tables.js';

/** Lists the actor's confirmed shifts that have not ended, as iCalendar text with UTC instants. */
export async function buildCalendarFile({ db, actor, now }: ActorContext): Promise<string> {
  const rows = await db
    .select({ shift: shifts, storeName: stores.name })
    .from(shifts)
    .innerJoin(shiftMonths, eq(shiftMonths.id, shifts.shiftMonthId))
    .innerJoin(stores, eq(stores.id, shiftMonths.storeId))
    .where(
      and(eq(shifts.userId, actor.id), gt(shifts.endsAt, now), isNotNull(shiftMonths.confirmedAt)),
    )
    .orderBy(shifts.startsAt);

  const calendar = new ICalCalendar({
    prodId: { company: 'Noren', product: 'Shifts' },
    events: rows.map(({ shift, storeName }) => ({
      // A stable UID and a rising sequence let a calendar replace the event on a later import.
      id: shift.id,
      sequence: Math.floor((shift.changedAt?.getTime() ?? 0) / MINUTE_MS),
      stamp: now,
      start: shift.startsAt,
      end: shift.endsAt,
      summary: shift.position ? `Shift: ${shift.position}` : 'Shift',
      location: storeName,
    })),
  });
  return calendar.toString();
}
