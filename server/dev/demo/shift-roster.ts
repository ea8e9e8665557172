import { getWeekday } from '../../src/dates.js';
import type {
  DayPreference,
  PreferenceDays,
  ShiftDetails,
  Slot,
} from '../../src/modules/shifts/tables.js';

export const demoPositions = {
  Kitchen: ['Grill', 'Prep', 'Pass'],
  Floor: ['Server', 'Host', 'Bar'],
};

export const demoSlots: Slot[] = [
  { name: 'Lunch', start: '11:00', end: '15:00', headcounts: [3, 2, 2, 2, 3, 3, 3] },
  { name: 'Dinner', start: '17:30', end: '22:00', headcounts: [3, 3, 3, 3, 3, 4, 4] },
  { name: 'Late', start: '22:00', end: '00:30', headcounts: [0, 0, 0, 0, 0, 2, 2] },
];

const lunchHours: DayPreference = { kind: 'available', start: '09:00', end: '16:00' };
const dinnerHours: DayPreference = { kind: 'available', start: '16:00', end: '01:00' };

export interface RosterMember {
  userId: string;
  position: string;
}

function getService(memberIndex: number): 'lunch' | 'dinner' {
  return memberIndex % 5 === 1 || memberIndex % 5 === 4 ? 'lunch' : 'dinner';
}

/** Each member has one weekday off, one that they cannot work, and usual hours on the rest. */
function getAnswer(memberIndex: number, date: string): DayPreference {
  const dayOfPattern = (getWeekday(date) + memberIndex * 3) % 7;
  if (dayOfPattern === 0) return { kind: 'unavailable' };
  if (dayOfPattern === 4 && memberIndex % 2 === 0) return { kind: 'off' };
  if (memberIndex % 4 === 2) return { kind: 'available' };
  return getService(memberIndex) === 'lunch' ? lunchHours : dinnerHours;
}

export function buildPreferenceDays(memberIndex: number, dates: string[]): PreferenceDays {
  return Object.fromEntries(dates.map((date) => [date, getAnswer(memberIndex, date)]));
}

function listOpenShifts(date: string) {
  const [lunchCount = 0, dinnerCount = 0, lateCount = 0] = demoSlots.map(
    ({ headcounts }) => headcounts[getWeekday(date)],
  );
  return [
    ...Array.from({ length: lunchCount }, (_, index) => ({
      service: 'lunch',
      start: index === 0 ? '09:00' : '10:30',
      end: '15:30',
    })),
    ...Array.from({ length: dinnerCount }, (_, index) => ({
      service: 'dinner',
      start: '17:00',
      end: index < lateCount ? '00:30' : '22:30',
    })),
  ];
}

/** Gives each open shift to the available member who has waited longest for one. */
export function buildRoster(members: RosterMember[], dates: string[]) {
  const roster: (ShiftDetails & RosterMember)[] = [];
  let queue = members.map((member, index) => ({ member, index, lastDate: '' }));
  for (const date of dates) {
    for (const { service, start, end } of listOpenShifts(date)) {
      const next = queue.find(
        ({ index, lastDate }) =>
          lastDate !== date &&
          getService(index) === service &&
          getAnswer(index, date).kind === 'available',
      );
      if (!next) continue;
      roster.push({ ...next.member, date, start, end });
      queue = [...queue.filter((entry) => entry !== next), { ...next, lastDate: date }];
    }
  }
  return roster;
}
