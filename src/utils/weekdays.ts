import { getWeekday, getWeekStart, listDates } from './dates';

/** The weekdays in calendar order: each one's index from 0 for Sunday, and a date to take its name from. */
export const weekdays = listDates(getWeekStart('2001-01-01'), 7).map((date) => ({
  date,
  index: getWeekday(date),
}));
