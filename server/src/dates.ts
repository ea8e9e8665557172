/** Calendar arithmetic on `YYYY-MM-DD` and `YYYY-MM` strings, independent of the process's time zone. */
import { TZDate } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getLocalDate(instant: Date, timeZone: string): string {
  return new TZDate(instant, timeZone).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function getLastDateOfMonth(month: string): string {
  return addDays(`${addMonths(month, 1)}-01`, -1);
}

export function listDatesOfMonth(month: string): string[] {
  const dayCount = Number(getLastDateOfMonth(month).slice(8));
  return Array.from({ length: dayCount }, (_, index) => addDays(`${month}-01`, index));
}

/** Formats a date for mail and notification text, such as "Mar 19". */
export function formatDate(date: string): string {
  return new Date(date).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
}

/** Formats a month for mail and notification text, such as "March 2027". */
export function formatMonth(month: string): string {
  return new Date(`${month}-01`).toLocaleDateString('en-US', {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
}
