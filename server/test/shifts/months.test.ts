import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { insertStore } from '../../dev/factories/organization.js';
import { insertPreference, insertShift, insertShiftMonth } from '../../dev/factories/shifts.js';
import { remindOfPreferenceDeadlines } from '../../src/modules/shifts/jobs.js';
import { shiftPreferences } from '../../src/modules/shifts/tables.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { confirmed, createShiftScenario, drafting } from './shift-scenario.js';

const server = await startTestServer();
const lunch = { name: 'Lunch', start: '11:00', end: '15:00', headcounts: [0, 1, 0, 0, 0, 0, 0] };

describe('store set-up', () => {
  it('orders slots by their start', async () => {
    const { store, manager } = await createTestCompany(server);
    const dinner = { ...lunch, name: 'Dinner', start: '18:00', end: '22:00' };
    const path = `/stores/${store.id}/shift-setup`;

    await manager.api.put(path, { slots: [dinner, lunch], positions: ['Bar'] });

    expect((await manager.api.get(path)).body).toEqual({
      slots: [lunch, dinner],
      positions: ['Bar'],
    });
  });

  it.each([
    ['two slots with one name', { slots: [lunch, { ...lunch, name: 'LUNCH' }] }],
    ['a slot that ends at its start', { slots: [{ ...lunch, end: '11:00' }] }],
    ['six headcounts', { slots: [{ ...lunch, headcounts: [1, 1, 1, 1, 1, 1] }] }],
    ['a repeated position', { positions: ['Bar', 'bar'] }],
  ])('rejects %s', async (_, values) => {
    const { store, manager } = await createTestCompany(server);

    const setup = { slots: [], positions: [], ...values };

    expect((await manager.api.put(`/stores/${store.id}/shift-setup`, setup)).status).toBe(422);
  });

  it('is deleted with its store', async () => {
    const { db, company, admin } = await createTestCompany(server);
    const store = await insertStore(db, company);
    await admin.api.put(`/stores/${store.id}/shift-setup`, { slots: [lunch], positions: [] });

    expect((await admin.api.delete(`/stores/${store.id}`)).status).toBe(204);
  });
});

describe('opening', () => {
  const may = { month: '2027-05', prefDeadline: '2027-04-20' };

  it('asks the staff for their preferences', async () => {
    const { store, manager, staff, listNotifications } = await createShiftScenario(server);

    const { body } = await manager.api.post('/shift-months', { storeId: store.id, ...may });

    expect(await listNotifications(staff)).toMatchObject([
      { subjectType: 'shift_preference', subjectId: body.id },
    ]);
  });

  it.each([
    [{ month: '2027-04' }, 'shift_month_exists'],
    [{ prefDeadline: '2027-06-01' }, 'shift_deadline_after_month'],
  ])('rejects %o with %s', async (values, code) => {
    const { store, manager } = await createShiftScenario(server);

    const response = await manager.api.post('/shift-months', {
      storeId: store.id,
      ...may,
      ...values,
    });

    expect(response.body.code).toBe(code);
  });

  it('refuses a manager another store', async () => {
    const { db, company, manager } = await createTestCompany(server);
    const { id: storeId } = await insertStore(db, company);

    expect((await manager.api.post('/shift-months', { storeId, ...may })).status).toBe(422);
  });

  it("pages through the manager's own store, latest month first", async () => {
    const { db, company, store, manager } = await createShiftScenario(server);
    await insertShiftMonth(db, store, may);
    await insertShiftMonth(db, await insertStore(db, company), may);

    const first = (await manager.api.get('/shift-months?limit=1')).body;
    const second = (await manager.api.get(`/shift-months?limit=1&cursor=${first.nextCursor}`)).body;

    expect(first.items).toMatchObject([{ month: '2027-05', storeId: store.id }]);
    expect(second).toMatchObject({ items: [{ month: '2027-04' }], nextCursor: null });
  });

  it('refuses to delete a month that holds a preference', async () => {
    const { db, month, monthPath, manager, staff } = await createShiftScenario(server);
    await insertPreference(db, month, staff);

    expect((await manager.api.delete(monthPath)).body.code).toBe('shift_month_in_use');
  });
});

describe('deadline', () => {
  it.each([
    ['2027-03-21T03:59:59Z', 'collecting'],
    ['2027-03-21T04:00:00Z', 'drafting'],
  ])('at %s, a month due on March 20 in New York is %s', async (instant, status) => {
    const { manager, monthPath } = await createShiftScenario(server);

    server.clock.set(instant);

    expect((await manager.api.get(monthPath)).body.status).toBe(status);
  });

  it.each([
    ['2027-03-20', '2027-03-09', 'drafting'],
    ['2027-03-01', '2027-03-10', 'collecting'],
  ])('moving it from %s to %s makes the month %s', async (from, prefDeadline, status) => {
    const { manager, monthPath } = await createShiftScenario(server, { prefDeadline: from });

    expect((await manager.api.patch(monthPath, { prefDeadline })).body.status).toBe(status);
  });

  it('cannot move once the month is confirmed', async () => {
    const { manager, monthPath } = await createShiftScenario(server, confirmed);

    expect((await manager.api.patch(monthPath, { prefDeadline: '2027-03-25' })).status).toBe(409);
  });
});

describe('reminders', () => {
  it('reminds only those who have not submitted', async () => {
    const scenario = await createShiftScenario(server);
    const { db, month, monthPath, manager, staff, listNotifications } = scenario;
    const colleague = await scenario.addUser();
    await insertPreference(db, month, colleague);

    await manager.api.post(`${monthPath}/remind`);

    expect(await listNotifications(staff)).toHaveLength(1);
    expect(await listNotifications(colleague)).toHaveLength(0);
  });

  it.each([
    ['2027-03-19T12:59:00Z', 0],
    ['2027-03-19T13:00:00Z', 1],
    ['2027-03-21T04:00:00Z', 0],
  ])('at %s, two runs of the job send %i for a deadline of March 20', async (instant, count) => {
    const { staff, listNotifications } = await createShiftScenario(server);
    server.clock.set(instant);

    await server.runScheduledJob(remindOfPreferenceDeadlines);
    await server.runScheduledJob(remindOfPreferenceDeadlines);

    expect(await listNotifications(staff)).toHaveLength(count);
  });
});

describe('preferences', () => {
  const days = { '2027-04-05': { kind: 'available', start: '10:00', end: '15:00' } };

  it('replaces a submission before the deadline', async () => {
    const { db, month, monthPath, staff } = await createShiftScenario(server);
    await insertPreference(db, month, staff, { '2027-04-06': { kind: 'off' } });

    const response = await staff.api.put(`${monthPath}/preference`, { days });

    expect(response.body.days).toEqual(days);
  });

  it('names its own id, its month and its user', async () => {
    const { month, monthPath, staff } = await createShiftScenario(server);

    const { body } = await staff.api.put(`${monthPath}/preference`, { days });

    const [row] = await server.db
      .select()
      .from(shiftPreferences)
      .where(eq(shiftPreferences.userId, staff.id));
    expect(body).toMatchObject({ id: row?.id, shiftMonthId: month.id, userId: staff.id });
  });

  it('allows no action after the deadline', async () => {
    const { monthPath, staff } = await createShiftScenario(server, drafting);

    expect((await staff.api.get(`${monthPath}/preference`)).body.allowedActions).toEqual([]);
  });

  it('refuses a submission after the deadline', async () => {
    const { monthPath, staff } = await createShiftScenario(server, drafting);

    const response = await staff.api.put(`${monthPath}/preference`, { days });

    expect(response).toMatchObject({ status: 409, body: { code: 'shift_preferences_closed' } });
  });

  it.each([
    { '2027-05-01': { kind: 'off' } },
    { '2027-04-31': { kind: 'off' } },
    { '2027-04-05': { kind: 'available', start: '10:00' } },
    { '2027-04-05': { kind: 'available', start: '10:00', end: '10:00' } },
    { '2027-04-05': { kind: 'off', start: '10:00', end: '15:00' } },
  ])('rejects %j', async (invalidDays) => {
    const { monthPath, staff } = await createShiftScenario(server);

    expect((await staff.api.put(`${monthPath}/preference`, { days: invalidDays })).status).toBe(
      422,
    );
  });

  it("never returns a colleague's days", async () => {
    const { db, month, monthPath, staff, addUser } = await createShiftScenario(server);
    await insertPreference(db, month, await addUser(), { '2027-04-06': { kind: 'off' } });

    const { body } = await staff.api.get(`${monthPath}/preference`);

    expect([body.days, body.submittedAt]).toEqual([{}, null]);
  });

  it("offers each weekday's most frequent answer of last month", async () => {
    const { db, store, monthPath, staff } = await createShiftScenario(server);
    await insertPreference(db, await insertShiftMonth(db, store, { month: '2027-03' }), staff, {
      '2027-03-01': { kind: 'off' },
      '2027-03-08': { kind: 'off' },
      '2027-03-15': { kind: 'available' },
    });

    const { body } = await staff.api.get(`${monthPath}/preference`);

    expect(body.weeklyPattern).toEqual([null, { kind: 'off' }, null, null, null, null, null]);
  });
});

describe('confirming', () => {
  it('publishes the shifts to their owner', async () => {
    const scenario = await createShiftScenario(server, drafting);
    const shift = await insertShift(scenario.db, scenario.month, scenario.staff);

    await scenario.manager.api.post(`${scenario.monthPath}/confirm`);

    expect((await scenario.getMyShifts(scenario.staff)).shifts).toMatchObject([{ id: shift.id }]);
  });

  it('sends the staff a push message', async () => {
    const { db, store, month, monthPath, manager, staff } = await createShiftScenario(
      server,
      drafting,
    );
    await insertShift(db, month, staff);

    await manager.api.post(`${monthPath}/confirm`);
    await server.runJobs();

    expect(server.pushGateway.messages).toContainEqual({
      userId: staff.id,
      title: 'Shifts for April 2027 are confirmed',
      body: `You have 1 shift at ${store.name}.`,
    });
  });

  it('counts understaffed slots and does not block on them', async () => {
    const { db, store, month, monthPath, manager, staff } = await createShiftScenario(
      server,
      drafting,
    );
    await manager.api.put(`/stores/${store.id}/shift-setup`, { slots: [lunch], positions: [] });
    await insertShift(db, month, staff);

    const { body } = await manager.api.post(`${monthPath}/confirm`);

    expect(body).toMatchObject({ status: 'confirmed', understaffedSlotCount: 3 });
  });

  it('refuses a month that is still collecting', async () => {
    const { manager, monthPath } = await createShiftScenario(server);

    const response = await manager.api.post(`${monthPath}/confirm`);

    expect(response).toMatchObject({ status: 409, body: { code: 'shift_month_collecting' } });
  });

  it('gives 409 to the second of two confirmations, which notifies nobody', async () => {
    const { manager, staff, monthPath, listNotifications } = await createShiftScenario(
      server,
      drafting,
    );

    const responses = await Promise.all([1, 2].map(() => manager.api.post(`${monthPath}/confirm`)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await listNotifications(staff)).toHaveLength(1);
  });
});
