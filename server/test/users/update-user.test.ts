import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { insertCourse, insertGrade, insertStore } from '../../dev/factories/organization.js';
import { evaluations } from '../../src/modules/evaluations/tables.js';
import { createTestCompany, type TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { arrangeEvaluation } from './arrange-evaluation.js';

const server = await startTestServer();

function updateUser(actor: TestUser, user: { id: string }, body: object) {
  return actor.api.patch(`/users/${user.id}`, body);
}

async function readEvaluation(id: string) {
  const [evaluation] = await server.db.select().from(evaluations).where(eq(evaluations.id, id));
  return evaluation;
}

describe('details', () => {
  it('responds with the public fields only', async () => {
    const { admin, addUser } = await createTestCompany(server);
    const user = await addUser({ passwordHash: 'hash', pushToken: 'token' });

    const { body } = await updateUser(admin, user, { displayName: 'Mina Sato' });

    const { id, email, role, status, storeId, gradeId, courseId } = user;
    expect(body).toEqual({
      id,
      email,
      displayName: 'Mina Sato',
      role,
      status,
      storeId,
      gradeId,
      courseId,
    });
  });

  it.each([
    { status: 'invited', displayName: 'mnia', expectedName: 'mina' },
    { status: 'invited', displayName: 'Mina Sato', expectedName: 'Mina Sato' },
    { status: 'active', displayName: 'mnia', expectedName: 'mnia' },
  ] as const)(
    'names the $status user $displayName $expectedName once their address is corrected',
    async ({ status, displayName, expectedName }) => {
      const { admin, addUser } = await createTestCompany(server);
      const user = await addUser({ status, displayName, email: 'mnia@example.com' });

      const { body } = await updateUser(admin, user, { email: 'mina@example.com' });

      expect(body.displayName).toBe(expectedName);
    },
  );

  it("rejects another user's address in any case", async () => {
    const { admin, manager, staff } = await createTestCompany(server);

    const response = await updateUser(admin, staff, { email: ` ${manager.email.toUpperCase()} ` });

    expect(response).toMatchObject({ status: 422, body: { code: 'email_taken' } });
  });

  it.each(['store', 'grade', 'course'] as const)("rejects another company's %s", async (kind) => {
    const { admin, staff } = await createTestCompany(server);
    const otherCompany = await createTestCompany(server);

    const response = await updateUser(admin, staff, { [`${kind}Id`]: otherCompany[kind].id });

    expect(response).toMatchObject({ status: 422, body: { code: 'unknown_reference' } });
  });

  it('requires a store when an admin without one becomes a manager', async () => {
    const { admin, addUser } = await createTestCompany(server);
    const otherAdmin = await addUser({ role: 'admin', storeId: null });

    const response = await updateUser(admin, otherAdmin, { role: 'manager' });

    expect(response).toMatchObject({ status: 422, body: { code: 'store_required' } });
  });

  it('applies a demotion to the next request', async () => {
    const { admin, manager } = await createTestCompany(server);

    await updateUser(admin, manager, { role: 'staff' });

    expect((await manager.api.get('/users')).status).toBe(403);
  });
});

describe('status', () => {
  it("gives 401 to a disabled user's next request", async () => {
    const { admin, staff } = await createTestCompany(server);

    await updateUser(admin, staff, { status: 'disabled' });

    expect((await staff.api.get('/me')).status).toBe(401);
  });

  it('revives no session when the user is enabled again', async () => {
    const { admin, staff } = await createTestCompany(server);
    await updateUser(admin, staff, { status: 'disabled' });

    const { body } = await updateUser(admin, staff, { status: 'active' });

    expect(body.status).toBe('active');
    expect((await staff.api.get('/me')).status).toBe(401);
  });

  it.each(['invited', 'disabled'] as const)(
    'makes a never-accepted %s user invited, not active',
    async (status) => {
      const { admin, addUser } = await createTestCompany(server);
      const user = await addUser({ status, joinedAt: null });

      const { body } = await updateUser(admin, user, { status: 'active' });

      expect(body.status).toBe('invited');
    },
  );

  it('refuses to enable a user whose store has been archived', async () => {
    const { admin, addUser, db, company } = await createTestCompany(server);
    const store = await insertStore(db, company, { archivedAt: server.clock.now() });
    const user = await addUser({ status: 'disabled', storeId: store.id });

    const response = await updateUser(admin, user, { status: 'active' });

    expect(response).toMatchObject({ status: 422, body: { code: 'unit_archived' } });
  });
});

describe.each([{ status: 'disabled' }, { role: 'manager' }])(
  'the last admin, given %j',
  (change) => {
    it('is protected, whatever admins are invited or disabled', async () => {
      const { admin, addUser, store } = await createTestCompany(server);
      await addUser({ role: 'admin', status: 'invited' });
      await addUser({ role: 'admin', status: 'disabled' });

      const response = await updateUser(admin, admin, { ...change, storeId: store.id });

      expect(response).toMatchObject({ status: 409, body: { code: 'last_admin' } });
    });

    it.each([2, 3])(
      'lets one of two concurrent mutual changes through among %i admins',
      async (adminCount) => {
        const { admin, addUser, store } = await createTestCompany(server);
        const otherAdmin = await addUser({ role: 'admin' });
        if (adminCount === 3) await addUser({ role: 'admin' });
        const body = { ...change, storeId: store.id };

        const responses = await Promise.all([
          updateUser(admin, otherAdmin, body),
          updateUser(otherAdmin, admin, body),
        ]);

        expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
      },
    );
  },
);

describe('evaluations', () => {
  it("cancels a leaver's open evaluation", async () => {
    const testCompany = await createTestCompany(server);
    const { id } = await arrangeEvaluation(testCompany);

    await updateUser(testCompany.admin, testCompany.staff, { status: 'disabled' });

    expect(await readEvaluation(id)).toMatchObject({ cancelledAt: server.clock.now() });
  });

  it("moves a transferred user's evaluation to the new store's manager", async () => {
    const testCompany = await createTestCompany(server);
    const { id } = await arrangeEvaluation(testCompany);
    const { id: storeId } = await insertStore(server.db, testCompany.company);
    const newManager = await testCompany.addUser({ role: 'manager', storeId });

    await updateUser(testCompany.admin, testCompany.staff, { storeId });

    expect(await readEvaluation(id)).toMatchObject({ evaluatorId: newManager.id });
  });
});

describe("a store's chosen evaluator", () => {
  async function arrangeChosenManager() {
    const testCompany = await createTestCompany(server);
    const { admin, manager, store } = testCompany;
    await admin.api.patch(`/stores/${store.id}`, { evaluatorId: manager.id });
    const readEvaluatorId = async () =>
      (await admin.api.get(`/stores/${store.id}`)).body.evaluatorId;
    return { ...testCompany, readEvaluatorId };
  }

  it.each([{ status: 'disabled' }, { role: 'staff' }])('is cleared by %j', async (change) => {
    const { admin, manager, readEvaluatorId } = await arrangeChosenManager();

    await updateUser(admin, manager, change);

    expect(await readEvaluatorId()).toBeNull();
  });

  it('is cleared by a transfer', async () => {
    const { admin, manager, db, company, readEvaluatorId } = await arrangeChosenManager();

    await updateUser(admin, manager, { storeId: (await insertStore(db, company)).id });

    expect(await readEvaluatorId()).toBeNull();
  });

  it.each([{ displayName: 'Renamed' }, { role: 'admin' }])('is kept by %j', async (change) => {
    const { admin, manager, readEvaluatorId } = await arrangeChosenManager();

    await updateUser(admin, manager, change);

    expect(await readEvaluatorId()).toBe(manager.id);
  });
});

describe('automatic career entries', () => {
  it.each([
    { kind: 'transfer', field: 'storeId', insertUnit: insertStore, order: 2 },
    { kind: 'promotion', field: 'gradeId', insertUnit: insertGrade, order: 2 },
    { kind: 'grade_change', field: 'gradeId', insertUnit: insertGrade, order: 0 },
    { kind: 'course_change', field: 'courseId', insertUnit: insertCourse, order: 2 },
  ])('records a $kind', async ({ kind, field, insertUnit, order }) => {
    const { admin, staff, db, company } = await createTestCompany(server);
    const unit = await insertUnit(db, company, { order });

    await updateUser(admin, staff, { [field]: unit.id });

    expect((await admin.api.get(`/users/${staff.id}`)).body.careerEntries).toMatchObject([
      { kind, from: '2027-03-10', text: expect.stringContaining(unit.name) },
    ]);
  });

  it('records nothing before the user has joined', async () => {
    const { admin, addUser, db, company } = await createTestCompany(server);
    const user = await addUser({ status: 'invited' });

    await updateUser(admin, user, { storeId: (await insertStore(db, company)).id });

    expect((await admin.api.get(`/users/${user.id}`)).body.careerEntries).toEqual([]);
  });
});
