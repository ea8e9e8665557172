import { suggestDeadline } from './shifts';

it.each([
  ['2021-04-17', '2021-04-20'],
  ['2021-04-18', '2021-04-21'],
  ['2021-05-30', '2021-05-31'],
])('on %s, suggests that preferences for May are due on %s', (today, expected) => {
  expect(suggestDeadline('2021-05', today)).toBe(expected);
});
