import { addDays, getWeekStart, listDatesOfMonth } from './dates';
import { listAssignments, type Board } from './shiftBoard';

export const WEEK_DAY_COUNT = 7;

export function listWeekStarts(...months: string[]): string[] {
  return [...new Set(months.flatMap(listDatesOfMonth).map(getWeekStart))];
}

/**
 * Copies the week with the most shifts to the empty weeks after it. An empty month starts from the last
 * whole week before it.
 */
export function suggestWeekCopy({ people, shiftMonth: { month } }: Board) {
  const shiftWeekStarts = listAssignments(people).map(({ shift }) => getWeekStart(shift.date));
  const countShifts = (weekStart: string) =>
    shiftWeekStarts.filter((other) => other === weekStart).length;
  const weekStarts = listWeekStarts(month);
  const sourceDate = weekStarts.reduce(
    (best, weekStart) => (countShifts(weekStart) > countShifts(best) ? weekStart : best),
    addDays(getWeekStart(`${month}-01`), -WEEK_DAY_COUNT),
  );
  const targetDates = weekStarts.filter((date) => date > sourceDate && countShifts(date) === 0);
  return { dayCount: WEEK_DAY_COUNT, sourceDate, targetDates };
}
