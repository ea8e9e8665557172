import { advanceVersionVector, compareVersionVectors, type VersionVector } from './versionVectors';

it.each<[VersionVector | undefined, VersionVector | undefined, string]>([
  [undefined, undefined, 'equal'],
  [{ phone: 2 }, { phone: 2 }, 'equal'],
  [{ phone: 3 }, { phone: 1 }, 'ahead'],
  [{ phone: 1 }, { phone: 1, tablet: 1 }, 'behind'],
  [{ phone: 2 }, { phone: 1, tablet: 1 }, 'concurrent'],
])('orders %j against %j as %s', (vector, other, expectedOrder) => {
  expect(compareVersionVectors(vector, other)).toBe(expectedOrder);
});

it('advances past every base', () => {
  const bases: VersionVector[] = [{ phone: 2 }, { phone: 1, tablet: 4 }];

  expect(advanceVersionVector('phone', bases)).toEqual({ phone: 3, tablet: 4 });
});
