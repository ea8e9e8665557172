import { buildToday } from '../../test/factories/hygiene';
import { HOUR_MS, MINUTE_MS } from './dates';
import { getHygieneDate } from './hygiene';

it.each([
  ['just after midnight', 14 * HOUR_MS + MINUTE_MS, '2027-03-10'],
  ['a minute before the cutoff', 19 * HOUR_MS - MINUTE_MS, '2027-03-10'],
  ['at the cutoff', 19 * HOUR_MS, '2027-03-11'],
  ['three days later', 72 * HOUR_MS, '2027-03-13'],
  ['after the device’s clock was set back', -48 * HOUR_MS, '2027-03-10'],
])('finds the hygiene day of a response from 10:00 %s', (_, elapsedMs, expectedDate) => {
  expect(getHygieneDate(buildToday(), elapsedMs)).toBe(expectedDate);
});
