import { describe, expect, it } from 'vitest';
import { insertCourse, insertGrade, insertStore } from '../../dev/factories/organization.js';
import { insertQualification } from '../../dev/factories/user-records.js';
import { createTestCompany, type TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function listNames(reader: TestUser, query: Record<string, string> = {}): Promise<string[]> {
  const { body } = await reader.api.get(`/users?${new URLSearchParams(query)}`);
  return body.items.map((user: { displayName: string }) => user.displayName);
}

describe('search', () => {
  it.each([
    ['zoe', 'Zoë Dubois'],
    ['ZOË', 'Zoë Dubois'],
    ['ｚｏｅ', 'Zoë Dubois'],
    ['  dubois ', 'Zoë Dubois'],
    ['髙橋', '髙橋 花子'],
    ['ольга', 'Ольга Петрова'],
    ['%', '100% Kim'],
    ['％', '100% Kim'],
    ['_', 'Jo_Ann'],
    ['\\', 'Back\\slash'],
  ])('finds only one user for search=%j', async (search, expectedName) => {
    const { admin, addUser } = await createTestCompany(server);
    const names = ['Zoë Dubois', '髙橋 花子', 'Ольга Петрова', '100% Kim', 'Jo_Ann', 'Back\\slash'];
    for (const displayName of names) await addUser({ displayName });

    expect(await listNames(admin, { search })).toEqual([expectedName]);
  });

  it('matches part of an address', async () => {
    const { admin, addUser } = await createTestCompany(server);
    await addUser({ displayName: 'Mina Sato', email: 'grillcook@example.com' });

    expect(await listNames(admin, { search: 'GrillCook@' })).toEqual(['Mina Sato']);
  });

  it('pages through every match once, in name order whatever the case or accents', async () => {
    const { admin, addUser } = await createTestCompany(server);
    for (const name of ['Eve', 'Émile', 'bo', 'Bo', 'Ana'])
      await addUser({ displayName: `${name} Xu` });

    const names: string[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const { body } = await admin.api.get(`/users?search=xu&limit=2&cursor=${cursor}`);
      names.push(...body.items.map((user: any) => user.displayName.toLowerCase()));
      cursor = body.nextCursor;
    }

    expect(names).toEqual(['ana xu', 'bo xu', 'bo xu', 'émile xu', 'eve xu']);
  });

  it('continues after a name whose folded form starts with a space', async () => {
    const { admin, addUser } = await createTestCompany(server);
    for (const displayName of ['´Zed Xu', 'Ana Xu']) await addUser({ displayName });
    const names = await listNames(admin, { search: 'xu' });

    const { nextCursor } = (await admin.api.get('/users?search=xu&limit=1')).body;

    expect(await listNames(admin, { search: 'xu', cursor: nextCursor })).toEqual(names.slice(1));
  });
});

describe('filters', () => {
  it.each([
    ['storeId', insertStore],
    ['gradeId', insertGrade],
    ['courseId', insertCourse],
  ])('filters by %s', async (field, insertUnit) => {
    const { admin, addUser, db, company } = await createTestCompany(server);
    const unit = await insertUnit(db, company);
    const user = await addUser({ [field]: unit.id });

    expect(await listNames(admin, { [field]: unit.id })).toEqual([user.displayName]);
  });

  it.each(['invited', 'disabled'] as const)('filters by status=%s', async (status) => {
    const { admin, addUser } = await createTestCompany(server);
    const user = await addUser({ status });

    expect(await listNames(admin, { status })).toEqual([user.displayName]);
  });

  it('filters by role', async () => {
    const { admin, manager } = await createTestCompany(server);

    expect(await listNames(admin, { role: 'manager' })).toEqual([manager.displayName]);
  });

  it('keeps expired and expiring qualifications under expiring=true', async () => {
    const { admin, addUser, db } = await createTestCompany(server);
    const expiryByName = { Expired: '2027-03-09', Expiring: '2027-04-09', Valid: '2027-04-10' };
    for (const [displayName, expires] of Object.entries(expiryByName)) {
      await insertQualification(db, await addUser({ displayName }), { expires });
    }

    expect(await listNames(admin, { expiring: 'true' })).toEqual(['Expired', 'Expiring']);
  });

  it("ignores a disabled user's qualifications under expiring=true", async () => {
    const { admin, addUser, db } = await createTestCompany(server);
    await insertQualification(db, await addUser({ status: 'disabled' }), { expires: '2027-03-09' });

    expect(await listNames(admin, { expiring: 'true' })).toEqual([]);
  });
});

describe("a manager's list", () => {
  it('holds their own store only', async () => {
    const { manager, staff, addUser, db, company } = await createTestCompany(server);
    await addUser({ storeId: (await insertStore(db, company)).id });

    expect((await listNames(manager)).sort()).toEqual(
      [manager.displayName, staff.displayName].sort(),
    );
  });

  it("is empty for another store's storeId", async () => {
    const { manager, addUser, db, company } = await createTestCompany(server);
    const { id: storeId } = await insertStore(db, company);
    await addUser({ storeId });

    expect(await listNames(manager, { storeId })).toEqual([]);
  });

  it('is empty when the manager has no store', async () => {
    const { addUser } = await createTestCompany(server);

    expect(await listNames(await addUser({ role: 'manager', storeId: null }))).toEqual([]);
  });
});
