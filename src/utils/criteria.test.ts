import { buildCriterion } from '../../test/factories/criteria';
import { diffCriteria, hasChanges } from './criteria';

const speed = buildCriterion('Speed', 60);
const care = buildCriterion('Care', 40);

it('reports a renamed criterion as edited', () => {
  const renamed = { ...speed, title: 'Pace' };

  expect(diffCriteria([speed], [renamed]).changes).toEqual([
    { kind: 'edited', criterion: renamed, previous: speed },
  ]);
});

it('reports a replaced criterion as added and removed', () => {
  expect(diffCriteria([speed], [care]).changes).toEqual([
    { kind: 'added', criterion: care },
    { kind: 'removed', criterion: speed },
  ]);
});

it('reports a changed score description', () => {
  const described = { ...speed, levelDescriptions: ['', '', 'Keeps up', '', ''] };

  expect(hasChanges(diffCriteria([speed], [described]))).toBe(true);
});

it('finds no change in a copy with new ids', () => {
  expect(hasChanges(diffCriteria([speed], [{ ...speed, id: 'copy' }]))).toBe(false);
});

it('reports a new order', () => {
  expect(diffCriteria([speed, care], [care, speed])).toEqual({ changes: [], isReordered: true });
});

it('does not report a removal as a new order', () => {
  expect(diffCriteria([speed, care], [care]).isReordered).toBe(false);
});
