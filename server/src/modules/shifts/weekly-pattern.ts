import { getWeekday } from '../../dates.js';
import type { DayPreference, PreferenceDays } from './tables.js';

function findMostFrequent(answers: DayPreference[]): DayPreference | null {
  const countEqual = ({ kind, start, end }: DayPreference) =>
    answers.filter((other) => other.kind === kind && other.start === start && other.end === end)
      .length;
  return answers.toSorted((a, b) => countEqual(b) - countEqual(a))[0] ?? null;
}

/** Returns each weekday's most frequent answer, from Sunday. The later date wins a tie. */
export function computeWeeklyPattern(days: PreferenceDays): (DayPreference | null)[] {
  const latestFirst = Object.entries(days).sort(([a], [b]) => b.localeCompare(a));
  return Array.from({ length: 7 }, (_, weekday) =>
    findMostFrequent(
      latestFirst.filter(([date]) => getWeekday(date) === weekday).map(([, answer]) => answer),
    ),
  );
}
