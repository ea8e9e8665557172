import { suggestDeadlines, suggestPeriod } from './periodForm';

it("suggests six months from this month for a company's first period", () => {
  expect(suggestPeriod([], '2027-04-10')).toEqual({
    name: 'Apr – Sep 2027',
    start: '2027-04-01',
    end: '2027-09-30',
    goalDeadline: '2027-04-24',
    selfDeadline: '2027-09-16',
    firstDeadline: '2027-09-23',
  });
});

it('suggests the day after the latest period as the start', () => {
  const periods = [{ end: '2027-03-31' }, { end: '2026-09-30' }];

  expect(suggestPeriod(periods, '2027-03-10').start).toBe('2027-04-01');
});

it.each(['2027-04-01', '2027-04-04', '2027-04-12', '2027-04-30'])(
  'keeps the deadlines in order within a period from April 1 to %s',
  (end) => {
    const deadlines = Object.values(suggestDeadlines('2027-04-01', end, '2027-03-10'));
    const dates = ['2027-04-01', ...deadlines, end];

    expect(dates).toEqual([...dates].sort());
  },
);
