/** Calendar arithmetic on `YYYY-MM-DD` and `YYYY-MM` strings, independent of the device's time zone. */
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns a function that formats an instant in a time zone. Constructing a formatter is slow on Hermes, so each is kept. */
function createZonedFormatter(locale: string, options: Intl.DateTimeFormatOptions) {
  const formatters = new Map<string, Intl.DateTimeFormat>();

  function createFormatter(timeZone: string): Intl.DateTimeFormat {
    try {
      return new Intl.DateTimeFormat(locale, { ...options, timeZone });
    } catch {
      // An old system lacks recent zones, such as America/Ciudad_Juarez. Its own zone is most often the store's.
      return new Intl.DateTimeFormat(locale, options);
    }
  }

  return (instant: Date, timeZone: string): string => {
    const formatter = formatters.get(timeZone) ?? createFormatter(timeZone);
    formatters.set(timeZone, formatter);
    return formatter.format(instant);
  };
}

const formatUsDate = createZonedFormatter('en-US', {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** Returns `HH:mm`. */
export const getLocalTime = createZonedFormatter('en-GB', { hour: '2-digit', minute: '2-digit' });

export function getLocalDate(instant: Date, timeZone: string): string {
  const [month, day, year] = formatUsDate(instant, timeZone).split('/');
  return `${year}-${month}-${day}`;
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

/** Weeks start on Monday. */
export function getWeekStart(date: string): string {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

export function listDatesOfMonth(month: string): string[] {
  return listDates(`${month}-01`, countDaysBetween(`${month}-01`, `${addMonths(month, 1)}-01`));
}
