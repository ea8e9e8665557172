import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../../src/dates.js';
import { computeInterval } from '../../src/modules/shifts/shift-times.js';

const timeZones = ['America/New_York', 'Europe/London', 'Asia/Kathmandu', 'Australia/Lord_Howe'];

it("starts a shift at the instant that reads as its local time in the store's zone", () => {
  const property = fc.property(
    fc.constantFrom(...timeZones),
    fc.nat(730),
    // Clock changes skip times before 04:00 in these zones.
    fc.integer({ min: 4, max: 23 }),
    (timeZone, dayCount, hour) => {
      const date = addDays('2027-01-01', dayCount);
      const start = `${String(hour).padStart(2, '0')}:30`;

      const { startsAt } = computeInterval({ date, start, end: '00:00' }, timeZone);

      expect(startsAt.toLocaleString('sv-SE', { timeZone })).toBe(`${date} ${start}:00`);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it.each(['2027-04-04', '2027-09-26'])("ignores the server's own clock change on %s", (date) => {
  const { startsAt } = computeInterval({ date, start: '02:30', end: '08:00' }, 'America/New_York');

  expect(startsAt.toISOString()).toBe(`${date}T06:30:00.000Z`);
});
