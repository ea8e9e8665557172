import { getLocalDate, getLocalTime } from './dates';

const instant = new Date('2027-03-18T15:05:00Z');

it('returns the date in the given time zone', () => {
  expect(getLocalDate(instant, 'America/Chicago')).toBe('2027-03-18');
});

it('starts a day at 00:00, not at 24:00', () => {
  expect(getLocalTime(instant, 'Asia/Tokyo')).toBe('00:05');
});

it("uses the device's time zone in place of one that the system lacks", () => {
  expect(getLocalTime(instant, 'America/Unknown')).toBe(getLocalTime(instant, 'Pacific/Auckland'));
});
