import type { Database } from '../../src/db/client.js';
import { getOnlyRow } from '../../src/db/queries.js';
import type { Store } from '../../src/modules/organization/tables.js';
import { computeInterval } from '../../src/modules/shifts/shift-times.js';
import {
  shiftMonths,
  shiftPreferences,
  shifts,
  type PreferenceDays,
} from '../../src/modules/shifts/tables.js';
import { FACTORY_INSTANT } from './organization.js';

/** By default April 2027, with preferences due on March 20. */
export async function insertShiftMonth(
  db: Database,
  store: Store,
  values: Partial<typeof shiftMonths.$inferInsert> = {},
) {
  const defaults = {
    companyId: store.companyId,
    storeId: store.id,
    month: '2027-04',
    prefDeadline: '2027-03-20',
    createdAt: FACTORY_INSTANT,
  };
  const rows = await db
    .insert(shiftMonths)
    .values({ ...defaults, ...values })
    .returning();
  return { ...getOnlyRow(rows), timeZone: store.timeZone };
}

export type InsertedShiftMonth = Awaited<ReturnType<typeof insertShiftMonth>>;

/** By default from 10:00 to 15:00 on the 5th of the month. */
export async function insertShift(
  db: Database,
  month: InsertedShiftMonth,
  user: { id: string },
  values: Partial<typeof shifts.$inferInsert> = {},
) {
  const shift = {
    companyId: month.companyId,
    shiftMonthId: month.id,
    userId: user.id,
    date: `${month.month}-05`,
    start: '10:00',
    end: '15:00',
    position: 'Grill',
    ...values,
  };
  return getOnlyRow(
    await db
      .insert(shifts)
      .values({ ...shift, ...computeInterval(shift, month.timeZone) })
      .returning(),
  );
}

export async function insertPreference(
  db: Database,
  month: InsertedShiftMonth,
  user: { id: string },
  days: PreferenceDays = {},
): Promise<void> {
  await db.insert(shiftPreferences).values({
    companyId: month.companyId,
    shiftMonthId: month.id,
    userId: user.id,
    days,
    submittedAt: FACTORY_INSTANT,
  });
}
