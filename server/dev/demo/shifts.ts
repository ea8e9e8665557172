import { randomUUID } from 'node:crypto';
import { and, eq, gte } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import {
  addDays,
  addMonths,
  DAY_MS,
  getMonth,
  HOUR_MS,
  listDatesOfMonth,
} from '../../src/dates.js';
import { getOnlyRow } from '../../src/db/queries.js';
import type { Store } from '../../src/modules/organization/tables.js';
import { computeInterval, type Interval } from '../../src/modules/shifts/shift-times.js';
import {
  shiftChanges,
  shiftMonths,
  shiftPreferences,
  shifts,
  shiftSetups,
  type ShiftDetails,
} from '../../src/modules/shifts/tables.js';
import type { DemoCompany } from './organization.js';
import { buildPreferenceDays, buildRoster, demoPositions, demoSlots } from './shift-roster.js';

/** Confirmed months reach at least this far ahead, so that everyone has an upcoming shift. */
const CONFIRMED_DAY_COUNT = 9;
const ASSIGNED_DAY_COUNT = 11;
/** Index 1 is each store's first member of staff, such as `mina`. */
const unsubmittedIndexes = [1, 6, 11];

function listMembers(demo: DemoCompany, store: Store) {
  const kitchen = demo.courses.find(({ name }) => name === 'Kitchen');
  return demo.users
    .filter(({ storeId, status }) => storeId === store.id && status === 'active')
    .map((user, index) => {
      const positions = demoPositions[user.courseId === kitchen?.id ? 'Kitchen' : 'Floor'];
      return { userId: user.id, position: positions[Math.floor(index / 2) % 3] ?? '' };
    });
}

function buildMonths({ now }: Context, demo: DemoCompany, store: Store) {
  const collectingMonth = addMonths(getMonth(addDays(demo.today, CONFIRMED_DAY_COUNT)), 1);
  return [-1, 0, 1, 2]
    .map((offset) => addMonths(getMonth(demo.today), offset))
    .filter((month) => month <= collectingMonth)
    .map((month) => {
      const isConfirmed = month < collectingMonth;
      const prefDeadline = isConfirmed ? `${addMonths(month, -1)}-15` : addDays(demo.today, 4);
      const deadlineMs = Date.parse(prefDeadline);
      return {
        id: randomUUID(),
        companyId: store.companyId,
        storeId: store.id,
        month,
        prefDeadline,
        confirmedAt: isConfirmed
          ? new Date(Math.min(deadlineMs + 3 * DAY_MS, now.getTime()))
          : null,
        createdAt: new Date(deadlineMs - 10 * DAY_MS),
      };
    });
}

/** Moves the start of the user's next shift after tomorrow, and records the change notice. */
async function seedChangeNotice(
  { db, now }: Context,
  demo: DemoCompany,
  managerId: string,
  userId: string,
): Promise<void> {
  const { id, companyId, shiftMonthId, date, start, end, position } = getOnlyRow(
    await db
      .select()
      .from(shifts)
      .where(and(eq(shifts.userId, userId), gte(shifts.date, addDays(demo.today, 2))))
      .orderBy(shifts.date)
      .limit(1),
  );
  const before = { date, start, end, position };
  const after = { ...before, start: start === '09:00' ? '10:00' : '09:30' };
  const changedAt = new Date(now.getTime() - 3 * HOUR_MS);
  await db
    .update(shifts)
    .set({ ...after, ...computeInterval(after, demo.company.timeZone), changedAt })
    .where(eq(shifts.id, id));
  await db.insert(shiftChanges).values({
    companyId,
    shiftMonthId,
    actorId: managerId,
    beforeUserId: userId,
    before,
    afterUserId: userId,
    after,
    createdAt: changedAt,
  });
}

export async function seedShifts(context: Context, demo: DemoCompany): Promise<void> {
  const { db } = context;
  const companyId = demo.company.id;
  const positions = Object.values(demoPositions).flat();
  // Zone lookups are slow, and the stores share their zone and most shift times.
  const intervals = new Map<string, Interval>();
  function getInterval(shift: ShiftDetails): Interval {
    const key = `${shift.date} ${shift.start} ${shift.end}`;
    const interval = intervals.get(key) ?? computeInterval(shift, demo.company.timeZone);
    intervals.set(key, interval);
    return interval;
  }

  for (const store of demo.stores) {
    const members = listMembers(demo, store);
    const months = buildMonths(context, demo, store);
    await db
      .insert(shiftSetups)
      .values({ companyId, storeId: store.id, slots: demoSlots, positions });
    await db.insert(shiftMonths).values(months);
    await db.insert(shiftPreferences).values(
      months.flatMap(({ id, month, confirmedAt, createdAt }) =>
        members
          .map(({ userId }, index) => ({
            companyId,
            shiftMonthId: id,
            userId,
            days: buildPreferenceDays(index, listDatesOfMonth(month)),
            submittedAt: new Date(createdAt.getTime() + (index + 1) * 5 * HOUR_MS),
          }))
          .filter((_, index) => confirmedAt || !unsubmittedIndexes.includes(index)),
      ),
    );
    await db.insert(shifts).values(
      months.flatMap(({ id, month, confirmedAt }) => {
        const dates = listDatesOfMonth(month).slice(0, confirmedAt ? 31 : ASSIGNED_DAY_COUNT);
        return buildRoster(members, dates).map((shift) => ({
          ...shift,
          ...getInterval(shift),
          companyId,
          shiftMonthId: id,
        }));
      }),
    );
    const [manager, firstStaff] = members;
    if (manager && firstStaff)
      await seedChangeNotice(context, demo, manager.userId, firstStaff.userId);
  }
}
