import { array, assert, integer, property } from 'fast-check';
import { distributeEvenly, scaleToTotal } from './weights';

const parameters = { seed: 20270110, numRuns: 300 };
const anyWeights = array(integer({ min: 0, max: 100 }), {
  minLength: 1,
  maxLength: 100,
  size: 'max',
});
const anyCount = integer({ min: 1, max: 100 });

function expectPublishable(weights: number[], expectedCount: number) {
  expect(weights).toHaveLength(expectedCount);
  expect(weights.filter((weight) => !Number.isInteger(weight) || weight < 1)).toEqual([]);
  expect(weights.reduce((a, b) => a + b)).toBe(100);
}

describe('scaleToTotal', () => {
  it('always gives positive integers that total 100', () => {
    assert(
      property(anyWeights, (weights) => expectPublishable(scaleToTotal(weights), weights.length)),
      parameters,
    );
  });

  it('never gives a heavier weight less than a lighter one', () => {
    assert(
      property(anyWeights, (weights) => {
        const scaled = scaleToTotal([...weights].sort((a, b) => b - a));
        expect(scaled).toEqual([...scaled].sort((a, b) => b - a));
      }),
      parameters,
    );
  });

  it('leaves its own result unchanged', () => {
    assert(
      property(anyWeights, (weights) => {
        const scaled = scaleToTotal(weights);
        expect(scaleToTotal(scaled)).toEqual(scaled);
      }),
      parameters,
    );
  });

  it.each([
    [
      [25, 20, 20, 15, 10, 5],
      [26, 21, 21, 16, 11, 5],
    ],
    [
      [60, 50],
      [55, 45],
    ],
    [
      [100, 100, 1],
      [50, 49, 1],
    ],
    [
      [0, 0],
      [50, 50],
    ],
    [[], []],
  ])('scales %j to %j', (weights, expectedWeights) => {
    expect(scaleToTotal(weights)).toEqual(expectedWeights);
  });
});

describe('distributeEvenly', () => {
  it('always gives positive integers that total 100', () => {
    assert(
      property(anyCount, (count) => expectPublishable(distributeEvenly(count), count)),
      parameters,
    );
  });

  it('gives the remainder to the first weights', () => {
    expect(distributeEvenly(6)).toEqual([17, 17, 17, 17, 16, 16]);
  });
});
