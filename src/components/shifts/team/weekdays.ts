import { getWeekday, getWeekStart, listDates } from '@/utils/dates';

/** The weekdays in calendar order: each one's index in `headcounts`, and a date to take its name from. */
export const weekdays = listDates(getWeekStart('2001-01-01'), 7).map((date) => ({
  date,
  index: getWeekday(date),
}));
