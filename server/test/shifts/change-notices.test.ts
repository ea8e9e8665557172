import { expect, it } from 'vitest';
import { insertShift } from '../../dev/factories/shifts.js';
import { startTestServer } from '../support/test-server.js';
import { confirmed, createShiftScenario } from './shift-scenario.js';

const server = await startTestServer();

const before = { date: '2027-04-05', start: '10:00', end: '15:00', position: 'Grill' };

async function createConfirmedShift() {
  const scenario = await createShiftScenario(server, confirmed);
  const shift = await insertShift(scenario.db, scenario.month, scenario.staff);
  return { ...scenario, shiftPath: `/shifts/${shift.id}` };
}

it('makes none before the month is confirmed', async () => {
  const { staff, assignShift, getMyShifts, listNotifications } = await createShiftScenario(server);

  await assignShift('10:00', '15:00');

  expect((await getMyShifts(staff)).changes).toEqual([]);
  expect(await listNotifications(staff)).toEqual([]);
});

it('records an addition', async () => {
  const { staff, assignShift, getMyShifts } = await createShiftScenario(server, confirmed);

  await assignShift('10:00', '15:00');

  expect((await getMyShifts(staff)).changes).toMatchObject([{ before: null, after: before }]);
});

it('records an edit with before and after, and marks the shift', async () => {
  const { manager, staff, shiftPath, getMyShifts } = await createConfirmedShift();

  await manager.api.patch(shiftPath, { end: '16:00' });

  expect(await getMyShifts(staff)).toMatchObject({
    changes: [{ before, after: { ...before, end: '16:00' } }],
    shifts: [{ isChanged: true }],
  });
});

it('notifies the person of an edit with before and after', async () => {
  const { manager, staff, shiftPath, listNotifications } = await createConfirmedShift();

  await manager.api.patch(shiftPath, { end: '16:00' });

  expect(await listNotifications(staff)).toMatchObject([
    { body: 'Changed: Apr 5, 10:00–15:00 (Grill) is now Apr 5, 10:00–16:00 (Grill).' },
  ]);
});

it('records a removal', async () => {
  const { manager, staff, shiftPath, getMyShifts } = await createConfirmedShift();

  await manager.api.delete(shiftPath);

  expect(await getMyShifts(staff)).toMatchObject({
    shifts: [],
    changes: [{ before, after: null }],
  });
});

it('makes none for an edit that changes nothing', async () => {
  const { manager, staff, shiftPath, getMyShifts } = await createConfirmedShift();

  await manager.api.patch(shiftPath, before);

  expect((await getMyShifts(staff)).changes).toEqual([]);
});

it('shows each person only their own side of a reassignment', async () => {
  const { manager, staff, shiftPath, addUser, getMyShifts } = await createConfirmedShift();
  const colleague = await addUser();

  await manager.api.patch(shiftPath, { userId: colleague.id });

  expect((await getMyShifts(staff)).changes).toMatchObject([{ before, after: null }]);
  expect((await getMyShifts(colleague)).changes).toMatchObject([{ before: null, after: before }]);
});

it('lists a reassignment for the manager as one notice with both names', async () => {
  const { manager, staff, shiftPath, monthPath, addUser } = await createConfirmedShift();
  const colleague = await addUser();

  await manager.api.patch(shiftPath, { userId: colleague.id });

  expect((await manager.api.get(`${monthPath}/changes`)).body.items).toMatchObject([
    { beforeUserName: staff.displayName, afterUserName: colleague.displayName },
  ]);
});
