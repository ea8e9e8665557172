import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import { MINUTE_MS } from './dates';
import { formatDate, formatNumber, joinDetails } from './format';

export type DayPreference = Schemas['ShiftDayPreference'];

/** Store-local `HH:mm` times. An `end` before `start` is on the next day. */
export interface TimeRange {
  start: string;
  end: string;
}

export function isOvernight({ start, end }: TimeRange): boolean {
  return end < start;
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

export function sumMinutes(items: { minuteCount: number }[]): number {
  return items.reduce((total, { minuteCount }) => total + minuteCount, 0);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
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
