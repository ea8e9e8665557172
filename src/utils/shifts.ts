import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import { addDays, addMonths, MINUTE_MS } from './dates';
import { formatDate, formatNumber, joinDetails } from './format';

export type DayPreference = Schemas['ShiftDayPreference'];

/** Store-local `HH:mm` times. An `end` before `start` is on the next day. */
export interface TimeRange {
  start: string;
  end: string;
}

export const DEFAULT_TIME_RANGE: TimeRange = { start: '09:00', end: '17:00' };

export function isOvernight({ start, end }: TimeRange): boolean {
  return end < start;
}

export function isSameSlot(a: Schemas['ShiftSlot'], b: Schemas['ShiftSlot']): boolean {
  return (
    a.name === b.name &&
    a.start === b.start &&
    a.end === b.end &&
    a.headcounts.every((headcount, index) => headcount === b.headcounts[index])
  );
}

export function getAvailableRange(preference: DayPreference | undefined): TimeRange | undefined {
  const { start, end } = preference ?? {};
  return start && end ? { start, end } : undefined;
}

export function getShiftPhase(
  { startsAt, minuteCount }: Pick<Schemas['MyShift'], 'startsAt' | 'minuteCount'>,
  now: Date,
): 'upcoming' | 'running' | 'past' {
  const elapsedMinutes = (now.getTime() - Date.parse(startsAt)) / MINUTE_MS;
  if (elapsedMinutes < 0) return 'upcoming';
  return elapsedMinutes < minuteCount ? 'running' : 'past';
}

/** The 20th of the month before, but at least three days from `today`, and never after the month. */
export function suggestDeadline(month: string, today: string): string {
  const defaultDate = `${addMonths(month, -1)}-20`;
  const earliestDate = addDays(today, 3);
  const lastDate = addDays(`${addMonths(month, 1)}-01`, -1);
  if (defaultDate >= earliestDate) return defaultDate;
  return earliestDate < lastDate ? earliestDate : lastDate;
}

export function sumMinutes(items: { minuteCount: number }[]): number {
  return items.reduce((total, { minuteCount }) => total + minuteCount, 0);
}

/** Without the spaces of `formatRange`, to fit a calendar cell or a chip. */
export function formatTimeRange({ start, end }: TimeRange): string {
  return `${start}–${end}`;
}

export function formatHours(minuteCount: number): string {
  return i18n.t('common.hours', { hours: formatNumber(minuteCount / 60) });
}

export function describeShift(shift: Schemas['ShiftDetails']): string {
  return joinDetails(formatDate(shift.date, 'withWeekday'), formatTimeRange(shift), shift.position);
}

export function describePreference(preference: DayPreference | undefined): string {
  if (!preference) return i18n.t('shifts.noAnswer');
  const range = getAvailableRange(preference);
  return range
    ? i18n.t('shifts.availableBetween', { range: formatTimeRange(range) })
    : i18n.t(`shifts.kinds.${preference.kind}`);
}
