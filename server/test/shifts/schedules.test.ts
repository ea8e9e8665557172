import { describe, expect, it } from 'vitest';
import { insertStore, insertUser } from '../../dev/factories/organization.js';
import { insertPreference, insertShift, insertShiftMonth } from '../../dev/factories/shifts.js';
import { listDatesOfMonth } from '../../src/dates.js';
import { countQueries } from '../support/count-queries.js';
import { startTestServer } from '../support/test-server.js';
import { confirmed, createShiftScenario, drafting } from './shift-scenario.js';

const server = await startTestServer();

async function createSlotScenario(start: string, end: string, month = '2027-04') {
  const scenario = await createShiftScenario(server, { month });
  await scenario.manager.api.put(`/stores/${scenario.store.id}/shift-setup`, {
    slots: [{ name: 'Service', start, end, headcounts: [1, 2, 3, 4, 5, 6, 7] }],
    positions: [],
  });
  const getDay = async (date: string) =>
    (await scenario.getBoard()).days.find((day) => day.date === date);
  return { ...scenario, getDay };
}

describe('board', () => {
  it('keeps a row for a person with no shift, marked unsubmitted', async () => {
    const { staff, getBoardPerson } = await createShiftScenario(server);

    expect(await getBoardPerson(staff)).toMatchObject({ isSubmitted: false, shifts: [] });
  });

  it('groups equal answers and leaves blank days out', async () => {
    const { db, month, staff, getBoardPerson } = await createShiftScenario(server);
    const off = { kind: 'off' } as const;
    await insertPreference(db, month, staff, { '2027-04-05': off, '2027-04-12': off });

    expect((await getBoardPerson(staff))?.preferences).toEqual([
      { preference: off, days: [5, 12] },
    ]);
  });

  it("totals a person's elapsed minutes from the first to the last day", async () => {
    const scenario = await createShiftScenario(server, { month: '2027-03' });
    await scenario.assignShift('00:00', '01:00', { date: '2027-03-01' });
    await scenario.assignShift('22:00', '06:00', { date: '2027-03-13' });
    await scenario.assignShift('23:59', '00:59', { date: '2027-03-31' });

    expect((await scenario.getBoardPerson(scenario.staff))?.minuteCount).toBe(9 * 60);
  });

  it('warns of a preference that arrived after the assignment', async () => {
    const { db, month, staff, getBoardPerson } = await createShiftScenario(server);
    await insertShift(db, month, staff);

    await insertPreference(db, month, staff, { '2027-04-05': { kind: 'unavailable' } });

    expect((await getBoardPerson(staff))?.shifts).toMatchObject([{ warnings: ['unavailable'] }]);
  });

  it("takes the required headcount from the day's weekday", async () => {
    const { getDay } = await createSlotScenario('11:00', '15:00');

    expect((await getDay('2027-04-05'))?.requiredCounts).toEqual([2]);
  });

  it.each([
    ['11:00', '15:00', '11:00', '15:00', 1],
    ['11:00', '15:00', '11:01', '18:00', 0],
    ['11:00', '15:00', '09:00', '14:59', 0],
    ['18:00', '22:00', '17:00', '01:00', 1],
    ['22:00', '02:00', '18:00', '02:00', 1],
    ['22:00', '02:00', '18:00', '23:00', 0],
  ])('toward the slot %s–%s, the shift %s–%s counts %i', async (from, to, start, end, count) => {
    const { assignShift, getDay } = await createSlotScenario(from, to);

    await assignShift(start, end);

    expect((await getDay('2027-04-05'))?.assignedCounts).toEqual([count]);
  });

  it("counts last month's overnight shift toward an early slot on the 1st", async () => {
    const { db, store, staff, getDay } = await createSlotScenario('01:00', '05:00');
    const march = await insertShiftMonth(db, store, { month: '2027-03' });

    await insertShift(db, march, staff, { date: '2027-03-31', start: '22:00', end: '06:00' });

    expect((await getDay('2027-04-01'))?.assignedCounts).toEqual([1]);
  });

  describe.each([
    ['disabled', { status: 'disabled' }],
    ['transferred', { storeId: null }],
  ] as const)('with a %s person', (membership, values) => {
    async function createLeaver() {
      const scenario = await createSlotScenario('11:00', '15:00', '2027-03');
      const { db, month, staff } = scenario;
      await insertShift(db, month, staff, { date: '2027-03-09' });
      const futureShift = await insertShift(db, month, staff, { date: '2027-03-11' });
      await scenario.updateUser(staff, values);
      return { ...scenario, futureShift };
    }

    it('flags only their future shifts', async () => {
      const { staff, futureShift, getBoardPerson } = await createLeaver();

      const person = await getBoardPerson(staff);

      expect(person).toMatchObject({ membership, flaggedShiftIds: [futureShift.id] });
    });

    it('counts only their past shifts', async () => {
      const { getDay } = await createLeaver();

      expect((await getDay('2027-03-09'))?.assignedCounts).toEqual([1]);
      expect((await getDay('2027-03-11'))?.assignedCounts).toEqual([0]);
    });
  });

  it("is hidden from another store's manager", async () => {
    const { db, company, monthPath, addUser } = await createShiftScenario(server);
    const otherStoreUser = await addUser({
      role: 'manager',
      storeId: (await insertStore(db, company)).id,
    });

    expect((await otherStoreUser.api.get(`${monthPath}/board`)).status).toBe(404);
  });

  it('reads 60 people and 31 days in one statement after the session lookup', async () => {
    const scenario = await createShiftScenario(server, { month: '2027-05' });
    const { db, company, store, month, monthPath, manager, getBoard } = scenario;
    for (let index = 0; index < 58; index++) {
      const user = await insertUser(db, company, { storeId: store.id });
      await insertShift(db, month, user, { date: '2027-05-01' });
    }
    const targetDates = listDatesOfMonth('2027-05').slice(1);
    await manager.api.post(`${monthPath}/copy`, {
      sourceDate: '2027-05-01',
      dayCount: 1,
      targetDates,
    });

    expect(await countQueries(getBoard)).toBe(2);
    expect((await getBoard()).shiftMonth).toMatchObject({ memberCount: 60, shiftCount: 58 * 31 });
  });
});

describe('My shifts', () => {
  it('hides the shifts of an unconfirmed month', async () => {
    const { db, month, staff, getMyShifts } = await createShiftScenario(server, drafting);
    await insertShift(db, month, staff);

    expect((await getMyShifts(staff)).shifts).toEqual([]);
  });

  it("hides a colleague's shifts", async () => {
    const { db, month, manager, staff, getMyShifts } = await createShiftScenario(server, confirmed);
    await insertShift(db, month, manager);

    expect((await getMyShifts(staff)).shifts).toEqual([]);
  });

  it('starts with last month and names the month of the next older shift', async () => {
    const { db, store, staff, getMyShifts } = await createShiftScenario(server);
    for (const date of ['2027-01-31', '2027-02-01']) {
      const month = await insertShiftMonth(db, store, { ...confirmed, month: date.slice(0, 7) });
      await insertShift(db, month, staff, { date });
    }

    expect(await getMyShifts(staff)).toMatchObject({
      shifts: [{ date: '2027-02-01' }],
      earlierMonth: '2027-01',
    });
  });

  it('reaches back to fromMonth', async () => {
    const scenario = await createShiftScenario(server, { ...confirmed, month: '2026-11' });
    await insertShift(scenario.db, scenario.month, scenario.staff);

    expect(await scenario.getMyShifts(scenario.staff, '?fromMonth=2026-11')).toMatchObject({
      shifts: [{ date: '2026-11-05' }],
      earlierMonth: null,
    });
  });

  it('lists the month that is waiting for preferences', async () => {
    const { month, staff, getMyShifts } = await createShiftScenario(server);

    expect((await getMyShifts(staff)).preferenceMonths).toMatchObject([
      { id: month.id, status: 'collecting', prefDeadline: '2027-03-20', submittedAt: null },
    ]);
  });
});

describe('calendar file', () => {
  it('holds an overnight shift as UTC instants', async () => {
    const { db, month, staff } = await createShiftScenario(server, confirmed);
    await insertShift(db, month, staff, { start: '22:00', end: '06:00' });

    const { body } = await staff.api.get('/my-shifts/calendar');

    expect(body.toString()).toContain('DTSTART:20270406T020000Z\r\nDTEND:20270406T100000Z');
  });

  it('escapes the position', async () => {
    const { db, month, staff } = await createShiftScenario(server, confirmed);
    await insertShift(db, month, staff, { position: 'Bar;\nEND:VEVENT' });

    const { body } = await staff.api.get('/my-shifts/calendar');

    expect(body.toString()).toContain('SUMMARY:Shift: Bar\\;\\nEND:VEVENT');
  });

  it('holds no unconfirmed shift', async () => {
    const { db, month, staff } = await createShiftScenario(server, drafting);
    await insertShift(db, month, staff);

    expect((await staff.api.get('/my-shifts/calendar')).body.toString()).not.toContain('VEVENT');
  });
});
