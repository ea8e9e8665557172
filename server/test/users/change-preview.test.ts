import { describe, expect, it } from 'vitest';
import { insertStore } from '../../dev/factories/organization.js';
import { insertShift, insertShiftMonth } from '../../dev/factories/shifts.js';
import { generateEmail, inviteStaff, receiveMails } from '../support/access.js';
import { createTestCompany, type TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { arrangeEvaluation } from './arrange-evaluation.js';

const server = await startTestServer();

function previewChange(admin: TestUser, userId: string, change: object) {
  return admin.api.post(`/users/${userId}/change-preview`, change);
}

describe('the preview', () => {
  it("counts a leaver's sessions, open evaluations and future shifts", async () => {
    const testCompany = await createTestCompany(server);
    const { admin, staff, store, db } = testCompany;
    await arrangeEvaluation(testCompany);
    await insertShift(db, await insertShiftMonth(db, store), staff);

    const { body } = await previewChange(admin, staff.id, { status: 'disabled' });

    expect(body).toMatchObject({
      endedSessionCount: 1,
      cancelledEvaluationCount: 1,
      flaggedShiftCount: 1,
    });
  });

  it("names who takes over a demoted manager's evaluations and store", async () => {
    const testCompany = await createTestCompany(server);
    const { admin, manager, store } = testCompany;
    await admin.api.patch(`/stores/${store.id}`, { evaluatorId: manager.id });
    await arrangeEvaluation(testCompany);

    const { body } = await previewChange(admin, manager.id, { role: 'staff' });

    expect(body).toMatchObject({
      reassignments: [{ evaluatorName: admin.displayName, evaluationCount: 1 }],
      clearedStoreNames: [store.name],
    });
  });

  it('gives the career entry of a transfer', async () => {
    const { admin, staff, store, db, company } = await createTestCompany(server);
    const newStore = await insertStore(db, company);

    const { body } = await previewChange(admin, staff.id, { storeId: newStore.id });

    expect(body.careerTexts).toEqual([`Transferred from ${store.name} to ${newStore.name}`]);
  });

  it.each([
    [{ status: 'disabled' }, { revokesInvite: true, resendsInvite: false }],
    [{ email: 'new@example.com' }, { revokesInvite: false, resendsInvite: true }],
  ])('reports what %j does to a waiting invite', async (change, expected) => {
    const testCompany = await createTestCompany(server);
    const { userId } = await inviteStaff(testCompany);

    const { body } = await previewChange(testCompany.admin, userId, change);

    expect(body).toMatchObject(expected);
  });

  it('gives the refusal that the change would get', async () => {
    const { admin } = await createTestCompany(server);

    const response = await previewChange(admin, admin.id, { status: 'disabled' });

    expect(response).toMatchObject({ status: 409, body: { code: 'last_admin' } });
  });

  it('leaves the user, their session and their evaluation as they were', async () => {
    const testCompany = await createTestCompany(server);
    const { admin, staff } = testCompany;
    await arrangeEvaluation(testCompany);

    await previewChange(admin, staff.id, { status: 'disabled' });

    const { body } = await staff.api.get(`/users/${staff.id}`);
    expect(body).toMatchObject({ status: 'active', evaluations: [{ isCancelled: false }] });
  });

  it('sends no mail', async () => {
    const testCompany = await createTestCompany(server);
    const { userId } = await inviteStaff(testCompany);
    const email = generateEmail();

    await previewChange(testCompany.admin, userId, { email });

    expect(await receiveMails(server, email)).toEqual([]);
  });
});

describe('the change itself', () => {
  it.each([{ status: 'disabled' }, { email: 'other@example.com' }])(
    'ends the invite link for %j',
    async (change) => {
      const testCompany = await createTestCompany(server);
      const { userId, token } = await inviteStaff(testCompany);

      await testCompany.admin.api.patch(`/users/${userId}`, change);

      expect((await server.api.post('/invites/preview', { token })).status).toBe(410);
    },
  );

  it('mails a waiting invite to the new address', async () => {
    const testCompany = await createTestCompany(server);
    const { userId } = await inviteStaff(testCompany);
    const email = generateEmail();

    await testCompany.admin.api.patch(`/users/${userId}`, { email });

    expect(await receiveMails(server, email)).toHaveLength(1);
  });
});
