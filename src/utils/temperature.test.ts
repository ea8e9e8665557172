import fc from 'fast-check';
import { parseTemperature, toggleSign } from './temperature';

it.each([
  ['4', 4],
  ['10.0', 10],
  ['10,1', 10.1],
  ['-18', -18],
  ['−18,5', -18.5],
  ['－１８．５', -18.5],
  [' +3. ', 3],
  [',5', 0.5],
  ['4.50', 4.5],
])('parses "%s" as %d', (text, degrees) => {
  expect(parseTemperature(text)).toBe(degrees);
});

it.each(['', '-', '.', '4.55', '1,2,3', '1e2', '--4', '4-', 'cold', '600', '-100'])(
  'refuses "%s"',
  (text) => {
    expect(parseTemperature(text)).toBeUndefined();
  },
);

it('parses every reading in range the same with a point and with a comma', () => {
  const property = fc.property(fc.integer({ min: -999, max: 5999 }), (tenths) => {
    const text = (tenths / 10).toFixed(1);
    expect(parseTemperature(text)).toBe(tenths / 10);
    expect(parseTemperature(text.replace('.', ','))).toBe(tenths / 10);
  });
  fc.assert(property, { seed: 1 });
});

it.each([
  ['', '-'],
  ['18,5', '-18,5'],
  ['+3', '-3'],
  ['-18', '18'],
  ['−18', '18'],
])('toggles the sign of "%s" to "%s"', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});
