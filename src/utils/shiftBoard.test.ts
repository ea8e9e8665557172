import {
  buildBoard,
  buildBoardPerson,
  buildBoardShift,
  lunchSlot,
  MONTH,
} from '../../test/factories/shifts';
import {
  applyPendingChange,
  isInSlot,
  listAvailablePeople,
  suggestPosition,
  suggestRange,
} from './shiftBoard';

const date = `${MONTH}-01`;
const shift = buildBoardShift();
const ana = buildBoardPerson({ shifts: [shift] });
const kei = buildBoardPerson({ id: 'person-2' });

describe('applyPendingChange', () => {
  it("moves a reassigned shift to the other person's row", () => {
    const people = applyPendingChange([ana, kei], { id: shift.id, values: { userId: kei.id } });

    expect(people).toMatchObject([{ shifts: [] }, { shifts: [{ id: shift.id, pending: 'save' }] }]);
  });

  it('keeps a removed shift, marked as pending', () => {
    const [person] = applyPendingChange([ana], { id: shift.id });

    expect(person?.shifts).toMatchObject([{ pending: 'removal' }]);
  });

  it('does not repeat an addition that the server has already returned', () => {
    const [person] = applyPendingChange([ana], {
      id: shift.id,
      values: { ...shift, userId: ana.id },
    });

    expect(person?.shifts).toHaveLength(1);
  });

  it('keeps the identity of other people', () => {
    expect(applyPendingChange([ana, kei], { id: shift.id })[1]).toBe(kei);
  });
});

it.each([
  ['10:00', '15:00', date, '11:00', '15:00', true],
  ['11:01', '18:00', date, '11:00', '15:00', false],
  ['18:00', '23:00', date, '22:00', '02:00', false],
  ['22:00', '06:00', date, '01:00', '05:00', false],
  ['22:00', '06:00', `${MONTH}-02`, '01:00', '05:00', true],
])(
  'a shift %s–%s on the 1st is in the slot %s %s–%s: %s',
  (start, end, slotDate, from, to, expected) => {
    const assignment = { person: ana, shift: buildBoardShift({ start, end }) };

    expect(isInSlot(assignment, { start: from, end: to }, slotDate)).toBe(expected);
  },
);

it('does not offer a person whose day is blank', () => {
  expect(listAvailablePeople([kei], `${MONTH}-02`, lunchSlot)).toEqual([]);
});

it.each([
  ['the offered hours', date, '09:00'],
  ['a slot when the day is blank', `${MONTH}-02`, '11:00'],
])('suggests %s', (_, shiftDate, start) => {
  expect(suggestRange(buildBoard(), kei, shiftDate).start).toBe(start);
});

it.each([
  ['Bar', ['Grill', 'Bar'], 'Bar'],
  ['Sushi', ['Grill', 'Bar'], 'Grill'],
  ['Sushi', [], 'Sushi'],
  [null, [], ''],
])(
  'after the position %s, in a store with %j, suggests "%s"',
  (lastPosition, positions, expected) => {
    expect(suggestPosition(buildBoard({ positions }), buildBoardPerson({ lastPosition }))).toBe(
      expected,
    );
  },
);
