import { buildBoardPerson, lunchSlot, MONTH } from '../../../../test/factories/shifts';
import { buildPersonOptions } from './personOptions';

it('lists a person who offered the slot before one who offered other hours', () => {
  const preference = { kind: 'available', start: '17:00', end: '22:00' } as const;
  const people = [
    buildBoardPerson({ id: 'evening', preferences: [{ preference, days: [1] }] }),
    buildBoardPerson({ id: 'midday' }),
  ];

  const options = buildPersonOptions(people, `${MONTH}-01`, { range: lunchSlot });

  expect(options.map(({ value }) => value)).toEqual(['midday', 'evening']);
});
