import type { Schemas } from '@/services/api/types';
import { countDaysBetween, getDayOfMonth } from './dates';
import {
  DEFAULT_TIME_RANGE,
  getAvailableRange,
  isOvernight,
  type DayPreference,
  type TimeRange,
} from './shifts';

export type BoardShift = Schemas['BoardShift'] & { pending?: 'save' | 'removal' };
export type BoardPerson = Omit<Schemas['BoardPerson'], 'shifts'> & { shifts: BoardShift[] };
export type Board = Omit<Schemas['ShiftBoard'], 'people'> & { people: BoardPerson[] };
export type BoardDay = Schemas['BoardDay'];

export interface Assignment {
  person: BoardPerson;
  shift: BoardShift;
}

/** What the shift sheet opens on: the shift `shiftId`, or a new one that starts from `range`. */
export interface ShiftTarget {
  userId: string;
  date: string;
  shiftId?: string;
  range?: TimeRange;
}

/** A queued write. `values` is absent for a removal. */
export interface PendingShiftChange {
  id: string;
  values?: Partial<Schemas['ShiftDetails']> & { userId?: string };
}

export function listAssignments(people: BoardPerson[]): Assignment[] {
  return people.flatMap((person) => person.shifts.map((shift) => ({ person, shift })));
}

export function buildShiftTarget({ person, shift }: Assignment): ShiftTarget {
  return { userId: person.id, date: shift.date, shiftId: shift.id };
}

/** Keeps the identity of every person whom the change does not touch, so that their rows do not re-render. */
export function applyPendingChange(people: BoardPerson[], { id, values }: PendingShiftChange) {
  const current = listAssignments(people).find(({ shift }) => shift.id === id);
  const { userId = current?.person.id, ...details } = values ?? {};
  const { date, start, end, position = '' } = { ...current?.shift, ...details };
  if (!date || !start || !end) return people;
  const pending = values ? 'save' : 'removal';
  const shift: BoardShift = { id, date, start, end, position, warnings: [], pending };

  return people.map((person) => {
    if (person !== current?.person && person.id !== userId) return person;
    const shifts = person.shifts.filter((other) => other.id !== id);
    if (person.id === userId) shifts.push(shift);
    shifts.sort((a, b) => (a.date + a.start < b.date + b.start ? -1 : 1));
    return { ...person, shifts };
  });
}

export function getPreference(person: BoardPerson, date: string): DayPreference | undefined {
  return person.preferences.find(({ days }) => days.includes(getDayOfMonth(date)))?.preference;
}

/** Leaves out the shifts whose removal is queued, which can no longer be edited. */
export function listShiftsOn(person: BoardPerson, date: string): BoardShift[] {
  return person.shifts.filter((shift) => shift.date === date && shift.pending !== 'removal');
}

export function isFlagged({ person, shift }: Assignment): boolean {
  return person.flaggedShiftIds.includes(shift.id);
}

/** Pairs each slot with the server's counts for `day`. */
export function listSlotCounts(slots: Board['slots'], day: BoardDay) {
  return slots.map((slot, index) => {
    const assignedCount = day.assignedCounts[index] ?? 0;
    const requiredCount = day.requiredCounts[index] ?? 0;
    return {
      slot,
      date: day.date,
      assignedCount,
      requiredCount,
      isShort: assignedCount < requiredCount,
      isUnused: assignedCount + requiredCount === 0,
    };
  });
}

export type SlotCount = ReturnType<typeof listSlotCounts>[number];

/** Decides which names are listed under a slot. `slot` starts `dayOffset` days after `range`'s date. */
function coversSlot(range: TimeRange, slot: TimeRange, dayOffset = 0): boolean {
  const rangeEnd = `${Number(isOvernight(range))} ${range.end}`;
  const slotEnd = `${dayOffset + Number(isOvernight(slot))} ${slot.end}`;
  return `0 ${range.start}` <= `${dayOffset} ${slot.start}` && rangeEnd >= slotEnd;
}

export function isInSlot(assignment: Assignment, slot: TimeRange, date: string): boolean {
  const dayOffset = countDaysBetween(assignment.shift.date, date);
  const isSameOrNextDay = dayOffset === 0 || dayOffset === 1;
  return isSameOrNextDay && !isFlagged(assignment) && coversSlot(assignment.shift, slot, dayOffset);
}

/** True if the person offered the whole of `slot` on `date`, or any hours when there is no `slot`. */
export function isAvailable(person: BoardPerson, date: string, slot?: TimeRange): boolean {
  const preference = getPreference(person, date);
  const range = getAvailableRange(preference);
  return preference?.kind === 'available' && (!range || !slot || coversSlot(range, slot));
}

/** Lists the available members who have no shift that day, fewest hours first. */
export function listAvailablePeople(people: BoardPerson[], date: string, slot?: TimeRange) {
  return people
    .filter(
      (person) =>
        person.membership === 'member' &&
        isAvailable(person, date, slot) &&
        listShiftsOn(person, date).length === 0,
    )
    .sort((a, b) => a.minuteCount - b.minuteCount);
}

/** Prefers the person's offered hours, then a slot that is short of staff, then any slot that they do not work. */
export function suggestRange(board: Board, person: BoardPerson, date: string): TimeRange {
  const shifts = listShiftsOn(person, date);
  const offeredRange = shifts.length === 0 && getAvailableRange(getPreference(person, date));
  const day = board.days.find((other) => other.date === date);
  const freeSlots = (day ? listSlotCounts(board.slots, day) : []).filter(
    ({ slot }) => !shifts.some((shift) => coversSlot(shift, slot)),
  );
  const slotCount = freeSlots.find(({ isShort }) => isShort) ?? freeSlots[0];
  return offeredRange || (slotCount?.slot ?? DEFAULT_TIME_RANGE);
}

/** The person's last position, unless the store has positions and that is not one of them. */
export function suggestPosition({ positions }: Board, { lastPosition }: BoardPerson): string {
  return positions.find((name) => name === lastPosition) ?? positions[0] ?? lastPosition ?? '';
}
