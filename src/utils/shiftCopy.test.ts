import { buildBoard, buildBoardPerson, buildBoardShift, MONTH } from '../../test/factories/shifts';
import { suggestWeekCopy } from './shiftCopy';

it('copies the week with the most shifts to the empty weeks after it', () => {
  const shifts = ['03', '04', '18'].map((day) => buildBoardShift({ date: `${MONTH}-${day}` }));

  expect(suggestWeekCopy(buildBoard({ people: [buildBoardPerson({ shifts })] }))).toMatchObject({
    sourceDate: `${MONTH}-03`,
    targetDates: [`${MONTH}-10`, `${MONTH}-24`, `${MONTH}-31`],
  });
});

it('starts an empty month from the last whole week before it', () => {
  expect(suggestWeekCopy(buildBoard()).sourceDate).toBe('2021-04-19');
});
