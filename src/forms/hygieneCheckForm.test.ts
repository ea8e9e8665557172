import { toiletsItem } from '../../test/factories/hygiene';
import { buildResult, decideIsOk, type Answer } from './hygieneCheckForm';

const blankAnswer: Answer = { item: toiletsItem, ok: null, reading: '', note: '', photoPaths: [] };

it.each([
  ['max', 10, '10.0', true],
  ['max', 10, '10,1', false],
  ['max', -15, '-18', true],
  ['max', -15, '-14', false],
  ['min', 63, '63', true],
  ['min', 63, '62.9', false],
  ['max', 10, '', null],
] as const)('with %s %d, decides that "%s" has ok=%s', (bound, limit, reading, expected) => {
  const item = { ...toiletsItem, temperature: { bound, limit, unit: 'C' as const } };

  expect(decideIsOk({ ...blankAnswer, item, reading })).toBe(expected);
});

it('sends no note or photo for an item that was changed back to OK', () => {
  const answer = { ...blankAnswer, ok: true, note: 'No soap', photoPaths: ['photo.jpg'] };

  expect(buildResult(answer)).toEqual({ ok: true });
});
