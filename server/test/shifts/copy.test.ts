import { expect, it } from 'vitest';
import { insertPreference, insertShift, insertShiftMonth } from '../../dev/factories/shifts.js';
import { startTestServer } from '../support/test-server.js';
import { confirmed, createShiftScenario } from './shift-scenario.js';

const server = await startTestServer();

/** `staff` has one shift, on the 5th of the month. */
async function createCopyScenario(monthValues = {}) {
  const scenario = await createShiftScenario(server, monthValues);
  const { db, month, monthPath, manager, staff } = scenario;
  await insertShift(db, month, staff);
  const copyShifts = async (targetDates: string[], values = {}) => {
    const input = { sourceDate: `${month.month}-05`, dayCount: 1, targetDates, ...values };
    return (await manager.api.post(`${monthPath}/copy`, input)).body;
  };
  const listDates = async () =>
    (await scenario.getBoardPerson(staff))?.shifts.map(({ date }) => date);
  return { ...scenario, copyShifts, listDates };
}

it('copies a week to the same weekdays of several weeks', async () => {
  const { db, month, staff, copyShifts, listDates } = await createCopyScenario();
  await insertShift(db, month, staff, { date: '2027-04-11' });

  await copyShifts(['2027-04-12', '2027-04-19'], { dayCount: 7 });

  expect(await listDates()).toEqual(
    ['05', '11', '12', '18', '19', '25'].map((day) => `2027-04-${day}`),
  );
});

it('copies from last month', async () => {
  const { db, store, staff, copyShifts } = await createCopyScenario();
  await insertShift(db, await insertShiftMonth(db, store, { month: '2027-03' }), staff);

  const result = await copyShifts(['2027-04-02'], { sourceDate: '2027-03-05' });

  expect(result).toEqual({ copiedCount: 1, skipped: [] });
});

it('previews the result without storing it', async () => {
  const { manager, staff, monthPath, listDates } = await createCopyScenario();

  const { body } = await manager.api.get(
    `${monthPath}/copy-preview?sourceDate=2027-04-05&dayCount=1&targetDates=2027-04-06,2027-05-01`,
  );

  expect(body).toMatchObject({
    copiedCount: 1,
    skipped: [{ displayName: staff.displayName, date: '2027-05-01', reason: 'outside_month' }],
  });
  expect(await listDates()).toEqual(['2027-04-05']);
});

it('creates nothing twice', async () => {
  const { copyShifts } = await createCopyScenario();
  await copyShifts(['2027-04-06']);

  const result = await copyShifts(['2027-04-06']);

  expect(result).toMatchObject({ copiedCount: 0, skipped: [{ reason: 'overlap' }] });
});

it('skips a copy that overlaps another copy', async () => {
  const { db, month, staff, copyShifts } = await createCopyScenario();
  await insertShift(db, month, staff, { start: '22:00', end: '11:00' });

  const result = await copyShifts(['2027-04-10', '2027-04-11']);

  expect(result.skipped).toMatchObject([{ date: '2027-04-11', start: '10:00', reason: 'overlap' }]);
});

it('skips a person who has left', async () => {
  const { staff, copyShifts, updateUser } = await createCopyScenario();
  await updateUser(staff, { status: 'disabled' });

  expect((await copyShifts(['2027-04-06'])).skipped).toMatchObject([{ reason: 'left_store' }]);
});

it('skips a copy that a clock change stretches past 16 hours', async () => {
  const { db, month, manager, copyShifts } = await createCopyScenario({ month: '2027-11' });
  await insertShift(db, month, manager, { start: '14:00', end: '06:00' });

  expect((await copyShifts(['2027-11-06'])).skipped).toMatchObject([{ reason: 'invalid_length' }]);
});

it.each([
  [true, { copiedCount: 0, skipped: [{ reason: 'preferred_off' }] }],
  [false, { copiedCount: 1, skipped: [] }],
])(
  'with respectsPreferences=%s, a preferred day off gives %j',
  async (respectsPreferences, expected) => {
    const { db, month, staff, copyShifts } = await createCopyScenario();
    await insertPreference(db, month, staff, { '2027-04-06': { kind: 'off' } });

    expect(await copyShifts(['2027-04-06'], { respectsPreferences })).toMatchObject(expected);
  },
);

it('makes a notice per shift and one notification per person in a confirmed month', async () => {
  const { staff, copyShifts, getMyShifts, listNotifications } = await createCopyScenario(confirmed);

  await copyShifts(['2027-04-06', '2027-04-07']);

  expect((await getMyShifts(staff)).changes).toHaveLength(2);
  expect(await listNotifications(staff)).toHaveLength(1);
});
