import { z } from 'zod';
import { addDays, addMonths, countDaysBetween, getMonth } from '@/utils/dates';
import { formatDate, formatRange } from '@/utils/format';
import { nameSchema } from './fields';

const PERIOD_MONTH_COUNT = 6;
const WEEK_DAY_COUNT = 7;

/** In the order of the stages that they end. */
export const deadlineFields = ['goalDeadline', 'selfDeadline', 'firstDeadline'] as const;

/** The server checks the order of the dates and names the field. */
export const periodFormSchema = z.object({
  name: nameSchema,
  start: z.iso.date(),
  end: z.iso.date(),
  goalDeadline: z.iso.date(),
  selfDeadline: z.iso.date(),
  firstDeadline: z.iso.date(),
});

export type PeriodFormValues = z.infer<typeof periodFormSchema>;

/** Two weeks for goals, and the two later deadlines two weeks and one week before the end. Less in a short period. */
export function suggestDeadlines(start: string, end: string, today: string) {
  const firstDay = start < today && today < end ? today : start;
  const dayCount = Math.max(0, countDaysBetween(firstDay, end));
  const stepDayCount = Math.min(WEEK_DAY_COUNT, Math.floor(dayCount / 5));
  return {
    goalDeadline: addDays(firstDay, 2 * stepDayCount),
    selfDeadline: addDays(firstDay, dayCount - 2 * stepDayCount),
    firstDeadline: addDays(firstDay, dayCount - stepDayCount),
  };
}

/** Six months that follow the latest period, or that start this month if it ended earlier. */
export function suggestPeriod(periods: { end: string }[], today: string): PeriodFormValues {
  const start = periods
    .map(({ end }) => addDays(end, 1))
    .reduce((latest, date) => (date > latest ? date : latest), `${getMonth(today)}-01`);
  const end = addDays(`${addMonths(getMonth(start), PERIOD_MONTH_COUNT)}-01`, -1);
  const name = `${formatRange(formatDate(start, 'monthShort'), formatDate(end, 'monthShort'))} ${end.slice(0, 4)}`;
  return { name, start, end, ...suggestDeadlines(start, end, today) };
}
