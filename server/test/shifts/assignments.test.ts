import { describe, expect, it } from 'vitest';
import { insertStore } from '../../dev/factories/organization.js';
import { insertPreference, insertShift, insertShiftMonth } from '../../dev/factories/shifts.js';
import { createContext } from '../../src/context.js';
import { countFutureShifts } from '../../src/modules/shifts/future-shifts.js';
import type { DayPreference } from '../../src/modules/shifts/tables.js';
import { moveShiftsToTimeZone } from '../../src/modules/shifts/time-zone-change.js';
import { startTestServer } from '../support/test-server.js';
import { confirmed, createShiftScenario } from './shift-scenario.js';

const server = await startTestServer();
const overlapError = { status: 422, body: { code: 'shift_overlap' } };

describe('length', () => {
  it.each([
    ['2027-04-05', '18:00', '10:00', 16],
    ['2027-03-13', '22:00', '06:00', 7],
    ['2027-11-06', '22:00', '06:00', 9],
  ])('accepts %s %s–%s as %i hours', async (date, start, end, hourCount) => {
    const { assignShift } = await createShiftScenario(server, { month: date.slice(0, 7) });

    const response = await assignShift(start, end, { date });

    expect(response).toMatchObject({ status: 201, body: { date, minuteCount: hourCount * 60 } });
  });

  it.each([
    ['2027-04-05', '18:00', '10:01', 'shift_too_long'],
    ['2027-04-05', '10:00', '10:00', 'shift_empty'],
    ['2027-11-06', '14:00', '06:00', 'shift_too_long'],
    ['2027-03-14', '02:00', '03:00', 'shift_empty'],
  ])('rejects %s %s–%s with %s', async (date, start, end, code) => {
    const { assignShift } = await createShiftScenario(server, { month: date.slice(0, 7) });

    expect(await assignShift(start, end, { date })).toMatchObject({ status: 422, body: { code } });
  });

  it('rejects a date in another month', async () => {
    const { assignShift } = await createShiftScenario(server);

    const response = await assignShift('10:00', '15:00', { date: '2027-05-01' });

    expect(response.body.code).toBe('shift_date_outside_month');
  });
});

describe('overlap', () => {
  it('rejects 14:00–18:00 after 10:00–15:00 and names the other shift', async () => {
    const { assignShift } = await createShiftScenario(server);
    await assignShift('10:00', '15:00');

    const response = await assignShift('14:00', '18:00');

    expect(response).toMatchObject(overlapError);
    expect(response.body.details).toEqual({ date: '2027-04-05', start: '10:00', end: '15:00' });
  });

  it.each([
    ['10:00', '15:00', '15:00', '18:00'],
    ['10:00', '14:00', '17:00', '22:00'],
    ['02:00', '08:00', '22:00', '04:00'],
  ])('accepts %s–%s with %s–%s on one date', async (firstStart, firstEnd, start, end) => {
    const { assignShift } = await createShiftScenario(server);
    await assignShift(firstStart, firstEnd);

    expect((await assignShift(start, end)).status).toBe(201);
  });

  it('rejects April 1 01:00–05:00 after March 31 20:00–02:00', async () => {
    const { db, store, staff, assignShift } = await createShiftScenario(server);
    const march = await insertShiftMonth(db, store, { month: '2027-03' });
    await insertShift(db, march, staff, { date: '2027-03-31', start: '20:00', end: '02:00' });

    expect(await assignShift('01:00', '05:00', { date: '2027-04-01' })).toMatchObject(overlapError);
  });

  it('compares instants with a shift at a store in another zone', async () => {
    const { db, company, staff, assignShift } = await createShiftScenario(server);
    const westStore = await insertStore(db, company, { timeZone: 'America/Los_Angeles' });
    await insertShift(db, await insertShiftMonth(db, westStore), staff);

    expect(await assignShift('17:00', '20:00')).toMatchObject(overlapError);
  });

  it('ignores the shift that is being edited', async () => {
    const { db, month, manager, staff } = await createShiftScenario(server);
    const shift = await insertShift(db, month, staff);

    const response = await manager.api.patch(`/shifts/${shift.id}`, { end: '16:00' });

    expect(response.body).toMatchObject({ start: '10:00', end: '16:00' });
  });

  it('rejects an edit that reaches another shift', async () => {
    const { db, month, manager, staff } = await createShiftScenario(server);
    const shift = await insertShift(db, month, staff);
    await insertShift(db, month, staff, { start: '17:00', end: '22:00' });

    const response = await manager.api.patch(`/shifts/${shift.id}`, { end: '17:01' });

    expect(response).toMatchObject(overlapError);
  });

  it('accepts exactly one of eight concurrent overlapping assignments in two months', async () => {
    const { db, store, assignShift } = await createShiftScenario(server);
    const march = await insertShiftMonth(db, store, { month: '2027-03' });

    const responses = await Promise.all(
      [0, 1, 2, 3].flatMap((hour) => [
        assignShift(`2${hour}:00`, '06:00', { shiftMonthId: march.id, date: '2027-03-31' }),
        assignShift(`0${hour}:00`, '06:00', { date: '2027-04-01' }),
      ]),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(7).fill(422)]);
  });

  it('is refused by the database itself', async () => {
    const { db, month, staff } = await createShiftScenario(server);
    await insertShift(db, month, staff);

    await expect(insertShift(db, month, staff, { start: '14:59' })).rejects.toMatchObject({
      cause: { constraint: 'shifts_no_overlap' },
    });
  });
});

describe('warnings', () => {
  it.each<[DayPreference, string, string, string[]]>([
    [{ kind: 'off' }, '10:00', '15:00', ['preferred_off']],
    [{ kind: 'unavailable' }, '10:00', '15:00', ['unavailable']],
    [{ kind: 'available' }, '10:00', '15:00', []],
    [{ kind: 'available', start: '10:00', end: '15:00' }, '10:00', '15:00', []],
    [
      { kind: 'available', start: '10:00', end: '15:00' },
      '10:00',
      '15:01',
      ['outside_availability'],
    ],
    [
      { kind: 'available', start: '10:00', end: '23:00' },
      '18:00',
      '01:00',
      ['outside_availability'],
    ],
    [{ kind: 'available', start: '17:00', end: '02:00' }, '18:00', '01:00', []],
  ])('assigns against %o from %s to %s with warnings %j', async (answer, start, end, warnings) => {
    const { db, month, staff, assignShift } = await createShiftScenario(server);
    await insertPreference(db, month, staff, { '2027-04-05': answer });

    expect(await assignShift(start, end)).toMatchObject({ status: 201, body: { warnings } });
  });

  it.each([
    ['2027-04-06', '08:59', ['short_rest']],
    ['2027-04-06', '09:00', []],
    ['2027-04-05', '10:00', []],
  ])('after a shift to 22:00 on April 5, %s %s has warnings %j', async (date, start, warnings) => {
    const { assignShift } = await createShiftScenario(server);
    await assignShift('17:00', '22:00');

    const response = await assignShift(start, '14:00', { date });

    expect(response).toMatchObject({ status: 201, body: { warnings } });
  });

  it('previews a shift without storing it', async () => {
    const { db, month, manager, staff, getBoard } = await createShiftScenario(server);
    await insertPreference(db, month, staff, { '2027-04-05': { kind: 'off' } });

    const response = await manager.api.get(
      `/shifts/preview?shiftMonthId=${month.id}&userId=${staff.id}&date=2027-04-05&start=10:00&end=15:00`,
    );

    expect(response.body).toEqual({ minuteCount: 300, warnings: ['preferred_off'] });
    expect((await getBoard()).shiftMonth.shiftCount).toBe(0);
  });
});

describe('people', () => {
  it.each([{ status: 'disabled' }, { status: 'invited' }, { storeId: null }] as const)(
    'refuses to assign a user with %o',
    async (values) => {
      const { staff, assignShift, updateUser } = await createShiftScenario(server);
      await updateUser(staff, values);

      expect((await assignShift('10:00', '15:00')).body.code).toBe('shift_user_not_member');
    },
  );

  it("hides a shift from another store's manager", async () => {
    const { db, company, month, staff, addUser } = await createShiftScenario(server);
    const shift = await insertShift(db, month, staff);
    const otherStoreUser = await addUser({
      role: 'manager',
      storeId: (await insertStore(db, company)).id,
    });

    expect((await otherStoreUser.api.delete(`/shifts/${shift.id}`)).status).toBe(404);
  });

  it('counts only the shifts that have not started as future shifts', async () => {
    const { db, month, staff } = await createShiftScenario(server, { month: '2027-03' });
    await insertShift(db, month, staff, { date: '2027-03-10', start: '09:00' });
    await insertShift(db, month, staff, { date: '2027-03-11' });

    expect(await countFutureShifts(createContext(server.dependencies), staff.id)).toBe(1);
  });
});

it("keeps the local times of adjacent shifts when the store's zone changes", async () => {
  const { db, store, month, staff, getMyShifts } = await createShiftScenario(server, confirmed);
  await insertShift(db, month, staff);
  await insertShift(db, month, staff, { start: '15:00', end: '18:00' });

  await moveShiftsToTimeZone(createContext(server.dependencies), store.id, 'America/Chicago');

  expect((await getMyShifts(staff)).shifts).toMatchObject([
    { start: '10:00', startsAt: '2027-04-05T15:00:00.000Z' },
    { start: '15:00', startsAt: '2027-04-05T20:00:00.000Z' },
  ]);
});
