import { TZDate } from '@date-fns/tz';
import { addDays, getMonth, HOUR_MS, MINUTE_MS } from '../../dates.js';
import { createFieldError } from '../../errors.js';
import type { TimeRange } from './tables.js';

export const MAX_SHIFT_HOURS = 16;

export interface Interval {
  startsAt: Date;
  endsAt: Date;
}

function getInstant(date: string, time: string, timeZone: string): Date {
  const wallClock = new Date(`${date}T${time}Z`);
  const instant = new TZDate(
    wallClock.getUTCFullYear(),
    wallClock.getUTCMonth(),
    wallClock.getUTCDate(),
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
    timeZone,
  );
  return new Date(instant.getTime());
}

/** An `end` before `start` is on the day after `date`. */
export function computeInterval(
  { date, start, end }: TimeRange & { date: string },
  timeZone: string,
): Interval {
  return {
    startsAt: getInstant(date, start, timeZone),
    endsAt: getInstant(end < start ? addDays(date, 1) : date, end, timeZone),
  };
}

export function countMinutes({ startsAt, endsAt }: Interval): number {
  return (endsAt.getTime() - startsAt.getTime()) / MINUTE_MS;
}

/** Measures elapsed time, so a clock change shortens or lengthens a shift. */
export function hasValidLength({ startsAt, endsAt }: Interval): boolean {
  const lengthMs = endsAt.getTime() - startsAt.getTime();
  return lengthMs > 0 && lengthMs <= MAX_SHIFT_HOURS * HOUR_MS;
}

export function requireValidLength(interval: Interval): void {
  if (hasValidLength(interval)) return;
  const minuteCount = countMinutes(interval);
  throw createFieldError(
    'end',
    minuteCount > 0 ? 'shift_too_long' : 'shift_empty',
    `A shift must last more than 0 and at most ${MAX_SHIFT_HOURS} hours, received minuteCount=${minuteCount}`,
    { maxHours: MAX_SHIFT_HOURS },
  );
}

export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

export function requireDateInMonth(field: string, date: string, month: string): void {
  if (getMonth(date) === month) return;
  throw createFieldError(
    field,
    'shift_date_outside_month',
    `The date must be in month=${month}, received date=${date}`,
  );
}
