import { getLocales } from 'expo-localization';
import { i18n } from '@/i18n';
import { countDaysBetween, getLocalDate, getLocalTime, HOUR_MS, MINUTE_MS } from './dates';

const locale = getLocales()[0].languageTag;

const dateStyles = {
  /** Mar 19 */
  short: { month: 'short', day: 'numeric' },
  /** Mar 19, 2027 */
  medium: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Fri, Mar 19 */
  withWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Friday, March 19 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  /** March 2027 */
  monthAndYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof dateStyles;

// Constructing a formatter is slow on Hermes, and a calendar formats dozens of dates in one render.
const dateFormatters = new Map<DateStyle, Intl.DateTimeFormat>();
const scoreFormatter = new Intl.NumberFormat(locale, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});
const numberFormatter = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

export function formatDate(date: string, style: DateStyle = 'short'): string {
  const formatter =
    dateFormatters.get(style) ??
    // Some locales default to another calendar, such as fa-IR, whose months would not match the grids.
    new Intl.DateTimeFormat(locale, { ...dateStyles[style], calendar: 'gregory', timeZone: 'UTC' });
  dateFormatters.set(style, formatter);
  return formatter.format(new Date(date));
}

export function formatMonth(
  month: string,
  style: 'monthAndYear' | 'month' | 'monthShort' = 'monthAndYear',
): string {
  return formatDate(`${month}-01`, style);
}

export function formatInstantDate(
  instant: string,
  timeZone: string,
  style: DateStyle = 'medium',
): string {
  return formatDate(getLocalDate(new Date(instant), timeZone), style);
}

export function formatInstantTime(instant: string, timeZone: string): string {
  return getLocalTime(new Date(instant), timeZone);
}

export function formatTimeAgo(instant: string, timeZone: string, now = new Date()): string {
  const elapsedMs = now.getTime() - Date.parse(instant);
  if (elapsedMs < MINUTE_MS) return i18n.t('common.justNow');
  if (elapsedMs < HOUR_MS)
    return i18n.t('common.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
  const date = getLocalDate(new Date(instant), timeZone);
  const dayCount = countDaysBetween(date, getLocalDate(now, timeZone));
  if (dayCount === 0) return i18n.t('common.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
  if (dayCount === 1) return i18n.t('common.yesterday');
  return formatDate(date, dayCount < 300 ? 'short' : 'medium');
}

export function formatDuration(totalMinutes: number): string {
  const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (parts.minutes === 0) return i18n.t('common.hours', parts);
  return i18n.t(parts.hours === 0 ? 'common.minutes' : 'common.hoursAndMinutes', parts);
}

export function formatScore(score: number): string {
  return scoreFormatter.format(score);
}

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

export function formatRange(from: string, to: string): string {
  return `${from} – ${to}`;
}

/** Joins the parts that are present, as in "Staff · Kitchen". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
