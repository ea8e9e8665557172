import { eq } from 'drizzle-orm';
import readXlsxFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { insertStore } from '../../dev/factories/organization.js';
import { addDays, DAY_MS } from '../../src/dates.js';
import { users } from '../../src/modules/users/tables.js';
import { countQueries } from '../support/count-queries.js';
import { createTestCompany, type TestCompany, type TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { saveTemplate, submitCheck, submitFlaggedCheck, TODAY } from './arrange.js';

const server = await startTestServer();

const ngResult = { ok: false, note: 'No soap' };

function addFollowUp(user: TestUser, flagId: string, action: string, note?: string) {
  return user.api.post(`/hygiene-flags/${flagId}/follow-ups`, { action, note });
}

async function listNotifications(user: TestUser) {
  return (await user.api.get('/notifications')).body.items;
}

async function addOtherStoreManager({ company, addUser }: TestCompany) {
  return addUser({ role: 'manager', storeId: (await insertStore(server.db, company)).id });
}

describe('notifications', () => {
  it('tells the store’s manager about an NG, without its note', async () => {
    const testCompany = await createTestCompany(server);

    const { check } = await submitFlaggedCheck(testCompany, 'Kei is unwell');

    const notifications = await listNotifications(testCompany.manager);
    expect(notifications).toMatchObject([{ subjectType: 'hygiene_check', subjectId: check.id }]);
    expect(JSON.stringify(notifications)).not.toContain('unwell');
  });

  it('tells the admins when the store has no active manager', async () => {
    const testCompany = await createTestCompany(server);
    const { manager, admin } = testCompany;
    await server.db.update(users).set({ status: 'disabled' }).where(eq(users.id, manager.id));

    await submitFlaggedCheck(testCompany);

    expect(await listNotifications(admin)).toHaveLength(1);
  });

  it('tells nobody about a check that is all OK', async () => {
    const testCompany = await createTestCompany(server);
    await saveTemplate(testCompany);

    await submitCheck(testCompany.staff);

    expect(await listNotifications(testCompany.manager)).toEqual([]);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('with isFromSharedTablet=%s, sends the submitting manager %d', async (isShared, count) => {
    const testCompany = await createTestCompany(server);
    await saveTemplate(testCompany);

    await submitCheck(testCompany.manager, ngResult, { isFromSharedTablet: isShared });

    expect(await listNotifications(testCompany.manager)).toHaveLength(count);
  });
});

describe('flags', () => {
  it('moves a resolved flag from the unresolved list to the resolved one', async () => {
    const testCompany = await createTestCompany(server);
    const { manager } = testCompany;
    const { flag } = await submitFlaggedCheck(testCompany);

    await addFollowUp(manager, flag.id, 'resolved', 'Refilled');

    expect((await manager.api.get('/hygiene-flags?resolved=false')).body.items).toEqual([]);
    expect((await manager.api.get('/hygiene-flags?resolved=true')).body.items).toMatchObject([
      { id: flag.id, allowedActions: ['note', 'reopen'] },
    ]);
  });

  it('reopens a resolved flag', async () => {
    const testCompany = await createTestCompany(server);
    const { flag } = await submitFlaggedCheck(testCompany);
    await addFollowUp(testCompany.manager, flag.id, 'resolved');

    const { body } = await addFollowUp(testCompany.manager, flag.id, 'reopened');

    expect(body.resolvedAt).toBeNull();
  });

  it('keeps the note of a second resolution as a plain follow-up', async () => {
    const testCompany = await createTestCompany(server);
    const { flag } = await submitFlaggedCheck(testCompany);
    await addFollowUp(testCompany.manager, flag.id, 'resolved');

    const { body } = await addFollowUp(testCompany.admin, flag.id, 'resolved', 'Refilled');

    expect(body.followUps.at(-1)).toMatchObject({ action: 'noted', note: 'Refilled' });
  });

  it('rejects a follow-up without a note', async () => {
    const testCompany = await createTestCompany(server);
    const { flag } = await submitFlaggedCheck(testCompany);

    expect((await addFollowUp(testCompany.manager, flag.id, 'noted', ' ')).status).toBe(422);
  });

  it('offers staff no action', async () => {
    const { flag } = await submitFlaggedCheck(await createTestCompany(server));

    expect(flag.allowedActions).toEqual([]);
  });

  it('lists nothing for another store’s manager', async () => {
    const testCompany = await createTestCompany(server);
    await submitFlaggedCheck(testCompany);
    const otherStoreUser = await addOtherStoreManager(testCompany);

    expect((await otherStoreUser.api.get('/hygiene-flags')).body.items).toEqual([]);
  });

  it('lists nothing when a manager filters by another store', async () => {
    const testCompany = await createTestCompany(server);
    await submitFlaggedCheck(testCompany);
    const otherStoreUser = await addOtherStoreManager(testCompany);

    const response = await otherStoreUser.api.get(`/hygiene-flags?storeId=${testCompany.store.id}`);

    expect(response.body.items).toEqual([]);
  });

  it('gives a manager the status of their own store only', async () => {
    const testCompany = await createTestCompany(server);
    const otherStoreUser = await addOtherStoreManager(testCompany);

    const response = await otherStoreUser.api.get('/hygiene-statuses');

    expect(response.body.items).toMatchObject([{ storeId: otherStoreUser.storeId }]);
  });

  it('refuses a follow-up from another store’s manager', async () => {
    const testCompany = await createTestCompany(server);
    const { flag } = await submitFlaggedCheck(testCompany);
    const otherStoreUser = await addOtherStoreManager(testCompany);

    expect((await addFollowUp(otherStoreUser, flag.id, 'resolved')).status).toBe(404);
  });

  it('pages through the flags, newest first', async () => {
    const testCompany = await createTestCompany(server);
    const { staff, manager } = testCompany;
    await submitFlaggedCheck(testCompany);
    await submitCheck(staff, ngResult, { date: '2027-03-09' });

    const first = await manager.api.get('/hygiene-flags?limit=1');
    const second = await manager.api.get(`/hygiene-flags?limit=1&cursor=${first.body.nextCursor}`);

    expect(first.body.items).toMatchObject([{ date: TODAY }]);
    expect(second.body).toMatchObject({ items: [{ date: '2027-03-09' }], nextCursor: null });
  });

  it('lists more flags with the same number of queries', async () => {
    const testCompany = await createTestCompany(server);
    const listFlags = () => testCompany.admin.api.get('/hygiene-flags');
    await submitFlaggedCheck(testCompany);
    const queryCount = await countQueries(listFlags);

    await submitCheck(testCompany.staff, ngResult, { date: '2027-03-09' });

    expect(await countQueries(listFlags)).toBe(queryCount);
  });

  it('counts the unresolved flags of each store', async () => {
    const testCompany = await createTestCompany(server);
    await insertStore(server.db, testCompany.company, { order: 2 });
    await submitFlaggedCheck(testCompany);

    const { body } = await testCompany.admin.api.get('/hygiene-statuses');

    expect(body.items).toMatchObject([
      { itemCount: 1, isSubmitted: true, unresolvedFlagCount: 1 },
      { itemCount: 0, isSubmitted: false, unresolvedFlagCount: 0 },
    ]);
  });
});

describe('history', () => {
  it('gives each day of the month its status', async () => {
    const testCompany = await createTestCompany(server);
    const { staff, manager, store } = testCompany;
    await saveTemplate(testCompany);
    server.clock.advance(5 * DAY_MS);
    await submitCheck(staff, { ok: true }, { date: addDays(TODAY, 1) });
    await submitCheck(staff, ngResult, { date: addDays(TODAY, 2) });
    const { body: check } = await submitCheck(staff, ngResult, { date: addDays(TODAY, 3) });
    await addFollowUp(manager, check.flags[0].id, 'resolved');

    const { body } = await manager.api.get(`/stores/${store.id}/hygiene-history`);

    expect(body.days.slice(9, 16).map(({ status }: any) => status)).toEqual([
      'none',
      'done',
      'flagged',
      'resolved',
      'missed',
      'open',
      'none',
    ]);
  });

  it('counts no day as missed for a store without a template', async () => {
    const { manager, store } = await createTestCompany(server);

    const { body } = await manager.api.get(`/stores/${store.id}/hygiene-history?month=2027-02`);

    expect(body.days.filter(({ status }: any) => status !== 'none')).toEqual([]);
  });

  it('is hidden from another store’s manager', async () => {
    const testCompany = await createTestCompany(server);
    const otherStoreUser = await addOtherStoreManager(testCompany);

    const response = await otherStoreUser.api.get(
      `/stores/${testCompany.store.id}/hygiene-history`,
    );

    expect(response.status).toBe(404);
  });
});

describe('the month’s export', () => {
  async function readSheet({ manager, store }: TestCompany, name: string) {
    const { body } = await manager.api.get(`/stores/${store.id}/hygiene-export?month=2027-03`);
    const sheets = await readXlsxFile(body);
    return sheets.find(({ sheet }) => sheet === name)?.data.slice(1);
  }

  it('lists submitted and missed days, with store-local times', async () => {
    const testCompany = await createTestCompany(server);
    const { store, staff } = testCompany;
    await submitFlaggedCheck(testCompany);
    server.clock.advance(2 * DAY_MS);

    expect(await readSheet(testCompany, 'Days')).toEqual([
      [store.name, TODAY, 'NG, unresolved', staff.displayName, '2027-03-10 10:00', null, 1],
      [store.name, '2027-03-11', 'Missed', null, null, null, null],
      [store.name, '2027-03-12', 'Not submitted yet', null, null, null, null],
    ]);
  });

  it('writes a reading as a number, and a note that looks like a formula as text', async () => {
    const testCompany = await createTestCompany(server);
    const temperature = { bound: 'max', limit: -15, unit: 'C' } as const;
    await saveTemplate(testCompany, { label: 'Freezer', temperature });
    await submitCheck(testCompany.staff, { reading: -14, note: '=1+1' });

    expect(await readSheet(testCompany, 'Results')).toEqual([
      [TODAY, 'Freezer', 'NG', -14, 'At most -15 °C', '=1+1'],
    ]);
  });

  it('lists what was done about each NG', async () => {
    const testCompany = await createTestCompany(server);
    const { flag } = await submitFlaggedCheck(testCompany);
    await addFollowUp(testCompany.manager, flag.id, 'resolved', 'Refilled');

    const rows = await readSheet(testCompany, 'Follow-ups');

    expect(rows?.map((row) => [row[2], row[6]])).toEqual([
      ['Reported NG', 'No soap'],
      ['Resolved', 'Refilled'],
    ]);
  });
});
