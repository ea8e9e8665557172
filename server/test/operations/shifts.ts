import { insertShift, insertShiftMonth } from '../../dev/factories/shifts.js';
import { everyRole, type OperationCase, type OperationCases } from '../support/operations.js';
import type { TestCompany } from '../support/test-company.js';

const managingRoles: OperationCase['allowedRoles'] = ['manager', 'admin'];
const times = { date: '2027-04-06', start: '10:00', end: '15:00' };
const copy = { sourceDate: '2027-04-05', dayCount: 1, targetDates: ['2027-04-06'] };

function buildMonthCase(
  suffix: string,
  body?: unknown,
  prefDeadline = '2027-03-20',
): OperationCase {
  return {
    allowedRoles: managingRoles,
    otherCompany: 404,
    async arrange({ db, store }) {
      const month = await insertShiftMonth(db, store, { prefDeadline });
      return { path: `/shift-months/${month.id}${suffix}`, body };
    },
  };
}

function buildShiftCase(body?: unknown): OperationCase {
  return {
    allowedRoles: managingRoles,
    otherCompany: 404,
    async arrange({ db, store, staff }) {
      const shift = await insertShift(db, await insertShiftMonth(db, store), staff);
      return { path: `/shifts/${shift.id}`, body };
    },
  };
}

function buildSetupCase(body?: unknown): OperationCase {
  return {
    allowedRoles: managingRoles,
    otherCompany: 404,
    arrange: ({ store }) => ({ path: `/stores/${store.id}/shift-setup`, body }),
  };
}

async function arrangeAssignment({ db, store, staff }: TestCompany) {
  return { shiftMonthId: (await insertShiftMonth(db, store)).id, userId: staff.id, ...times };
}

export const cases: OperationCases = {
  getShiftSetup: buildSetupCase(),
  saveShiftSetup: buildSetupCase({
    slots: [{ name: 'Lunch', start: '11:00', end: '15:00', headcounts: [2, 2, 2, 2, 2, 3, 3] }],
    positions: ['Grill'],
  }),
  listShiftMonths: {
    allowedRoles: managingRoles,
    async arrange({ db, store }) {
      await insertShiftMonth(db, store);
      return { path: `/shift-months?storeId=${store.id}` };
    },
  },
  openShiftMonth: {
    allowedRoles: managingRoles,
    otherCompany: 422,
    arrange: ({ store }) => ({
      path: '/shift-months',
      body: { storeId: store.id, month: '2027-04', prefDeadline: '2027-03-20' },
    }),
  },
  getShiftMonth: buildMonthCase(''),
  moveShiftDeadline: buildMonthCase('', { prefDeadline: '2027-03-25' }),
  deleteShiftMonth: buildMonthCase(''),
  remindShiftPreferences: buildMonthCase('/remind'),
  confirmShiftMonth: buildMonthCase('/confirm', undefined, '2027-03-01'),
  getShiftBoard: buildMonthCase('/board'),
  listShiftChanges: buildMonthCase('/changes'),
  previewShiftCopy: buildMonthCase(
    '/copy-preview?sourceDate=2027-04-05&dayCount=1&targetDates=2027-04-06',
  ),
  copyShifts: buildMonthCase('/copy', copy),
  // The test company's admin belongs to no store, and so has no preferences.
  getShiftPreference: { ...buildMonthCase('/preference'), allowedRoles: ['staff', 'manager'] },
  submitShiftPreference: {
    ...buildMonthCase('/preference', {
      days: { '2027-04-05': { kind: 'available', start: '10:00', end: '15:00' } },
    }),
    allowedRoles: ['staff', 'manager'],
  },
  previewShift: {
    allowedRoles: managingRoles,
    otherCompany: 422,
    arrange: async (testCompany) => ({
      path: `/shifts/preview?${new URLSearchParams(await arrangeAssignment(testCompany))}`,
    }),
  },
  createShift: {
    allowedRoles: managingRoles,
    otherCompany: 422,
    arrange: async (testCompany) => ({
      path: '/shifts',
      body: { ...(await arrangeAssignment(testCompany)), position: 'Grill' },
    }),
  },
  updateShift: buildShiftCase({ ...times, position: 'Bar' }),
  deleteShift: buildShiftCase(),
  getMyShifts: {
    allowedRoles: everyRole,
    arrange: () => ({ path: '/my-shifts?fromMonth=2027-01' }),
  },
  getMyShiftsCalendar: {
    allowedRoles: everyRole,
    arrange: () => ({ path: '/my-shifts/calendar' }),
  },
};
