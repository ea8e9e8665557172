import { eq } from 'drizzle-orm';
import { insertShiftMonth } from '../../dev/factories/shifts.js';
import { notifications } from '../../src/modules/notifications/tables.js';
import { boardSchema, myShiftsSchema } from '../../src/modules/shifts/schedule-schemas.js';
import type { shiftMonths } from '../../src/modules/shifts/tables.js';
import { users } from '../../src/modules/users/tables.js';
import { createTestCompany, type TestUser } from '../support/test-company.js';
import { TEST_INSTANT, type TestServer } from '../support/test-server.js';

export const drafting = { prefDeadline: '2027-03-01' };
export const confirmed = { ...drafting, confirmedAt: new Date(TEST_INSTANT) };

/** A test company in New York with one shift month: by default April 2027, still collecting. */
export async function createShiftScenario(
  server: TestServer,
  monthValues: Partial<typeof shiftMonths.$inferInsert> = {},
) {
  const testCompany = await createTestCompany(server);
  const { db, store, manager, staff } = testCompany;
  const month = await insertShiftMonth(db, store, monthValues);
  const monthPath = `/shift-months/${month.id}`;
  const getBoard = async () =>
    boardSchema.parse((await manager.api.get(`${monthPath}/board`)).body);

  return {
    ...testCompany,
    month,
    monthPath,
    getBoard,
    /** Assigns a shift to `staff` on the 5th of the month, unless `values` says otherwise. */
    assignShift: (start: string, end: string, values: object = {}) =>
      manager.api.post('/shifts', {
        shiftMonthId: month.id,
        userId: staff.id,
        date: `${month.month}-05`,
        position: 'Grill',
        start,
        end,
        ...values,
      }),
    getBoardPerson: async (user: { id: string }) =>
      (await getBoard()).people.find(({ id }) => id === user.id),
    getMyShifts: async (user: TestUser, query = '') =>
      myShiftsSchema.parse((await user.api.get(`/my-shifts${query}`)).body),
    listNotifications: (user: { id: string }) =>
      db.select().from(notifications).where(eq(notifications.userId, user.id)),
    updateUser: (user: { id: string }, values: Partial<typeof users.$inferInsert>) =>
      db.update(users).set(values).where(eq(users.id, user.id)),
  };
}
