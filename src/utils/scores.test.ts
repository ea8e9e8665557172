import { computeRunningScore } from './scores';

const criteria = [
  { id: 'a', weight: 70 },
  { id: 'b', weight: 20 },
  { id: 'c', weight: 10 },
];

it('gives exactly 3.50 where a float sum gives 3.4999…', () => {
  expect(computeRunningScore(criteria, { a: 3, b: 5, c: 4 })).toBe(3.5);
});

it('leaves unscored criteria out of the mean', () => {
  expect(computeRunningScore(criteria, { b: 5, c: 2 })).toBe(4);
});

it('is null before the first score', () => {
  expect(computeRunningScore(criteria, {})).toBeNull();
});
