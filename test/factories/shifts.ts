import type { Schemas } from '@/services/api/types';
import { listDatesOfMonth } from '@/utils/dates';

/** May 2021 has 31 days, starts on a Saturday, and never holds today. */
export const MONTH = '2021-05';

export const lunchSlot = {
  name: 'Lunch',
  start: '11:00',
  end: '15:00',
  headcounts: [1, 1, 1, 1, 1, 1, 1],
};

export function buildShiftMonth(
  overrides: Partial<Schemas['ShiftMonth']> = {},
): Schemas['ShiftMonth'] {
  return {
    id: 'month-1',
    storeId: 'store-1',
    storeName: 'Riverside',
    timeZone: 'America/New_York',
    month: MONTH,
    prefDeadline: '2021-04-20',
    status: 'drafting',
    remindedAt: null,
    memberCount: 1,
    submittedCount: 1,
    shiftCount: 0,
    allowedActions: ['confirm', 'moveDeadline'],
    ...overrides,
  };
}

export function buildBoardShift(
  overrides: Partial<Schemas['BoardShift']> = {},
): Schemas['BoardShift'] {
  const details = { date: `${MONTH}-01`, start: '10:00', end: '15:00', position: 'Grill' };
  return { id: 'shift-1', ...details, warnings: [], ...overrides };
}

export function buildBoardPerson(
  overrides: Partial<Schemas['BoardPerson']> = {},
): Schemas['BoardPerson'] {
  return {
    id: 'person-1',
    displayName: 'Ana Lima',
    membership: 'member',
    isSubmitted: true,
    lastPosition: 'Bar',
    minuteCount: 0,
    preferences: [{ preference: { kind: 'available', start: '09:00', end: '16:00' }, days: [1] }],
    shifts: [],
    flaggedShiftIds: [],
    ...overrides,
  };
}

/** Lunch needs one person on the 1st, and nobody on the other days. */
export function buildBoard(overrides: Partial<Schemas['ShiftBoard']> = {}): Schemas['ShiftBoard'] {
  return {
    shiftMonth: buildShiftMonth(),
    slots: [lunchSlot],
    positions: ['Grill', 'Bar'],
    days: listDatesOfMonth(MONTH).map((date, index) => ({
      date,
      assignedCounts: [0],
      requiredCounts: [index === 0 ? 1 : 0],
    })),
    people: [buildBoardPerson()],
    ...overrides,
  };
}

export function buildShiftChange(
  overrides: Partial<Schemas['ShiftChange']> = {},
): Schemas['ShiftChange'] {
  const details = { date: `${MONTH}-01`, start: '10:00', end: '15:00', position: 'Grill' };
  return {
    id: 1,
    before: details,
    after: details,
    actorName: 'Sam Okafor',
    beforeUserName: 'Ana Lima',
    afterUserName: 'Ana Lima',
    createdAt: '2021-04-25T12:00:00.000Z',
    ...overrides,
  };
}

export function buildPreference(
  overrides: Partial<Schemas['ShiftPreference']> = {},
): Schemas['ShiftPreference'] {
  return {
    id: null,
    shiftMonthId: 'month-1',
    userId: 'user-1',
    month: MONTH,
    prefDeadline: '2021-04-20',
    status: 'collecting',
    submittedAt: null,
    days: {},
    storeName: 'Riverside',
    slots: [lunchSlot],
    weeklyPattern: Array(7).fill(null),
    allowedActions: ['submit'],
    ...overrides,
  };
}

export function buildMyShift(overrides: Partial<Schemas['MyShift']> = {}): Schemas['MyShift'] {
  return {
    id: 'shift-1',
    date: '2021-03-31',
    start: '22:00',
    end: '06:00',
    position: 'Grill',
    storeName: 'Riverside',
    startsAt: '2021-04-01T02:00:00.000Z',
    minuteCount: 480,
    isChanged: false,
    ...overrides,
  };
}

export function buildMyShifts(overrides: Partial<Schemas['MyShifts']> = {}): Schemas['MyShifts'] {
  return { shifts: [], changes: [], preferenceMonths: [], earlierMonth: null, ...overrides };
}
