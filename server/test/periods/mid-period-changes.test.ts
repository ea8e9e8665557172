import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildUniformScores } from '../../dev/factories/monthly-evaluations.js';
import { insertGrade, insertStore } from '../../dev/factories/organization.js';
import type { TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { createPeriodCompany } from './period-company.js';

const server = await startTestServer();

function sendBack(admin: TestUser, id: string, expectedStage: string, expectedVersion: number) {
  const body = { expectedStage, expectedVersion, reason: 'Please check' };
  return admin.api.post(`/evaluations/${id}/send-back`, body);
}

describe('an evaluator who goes', () => {
  it('leaves every evaluation at first with someone who can submit it', async () => {
    const { admin, manager, staff, set, addUser, addEvaluation } =
      await createPeriodCompany(server);
    const successor = await addUser({ role: 'manager' });
    const evaluations = [
      await addEvaluation(staff, { stage: 'first' }),
      await addEvaluation(await addUser(), { stage: 'first' }),
    ];

    await admin.api.patch(`/users/${manager.id}`, { status: 'disabled' });

    for (const { id, version } of evaluations) {
      const response = await successor.api.post(`/evaluations/${id}/submit`, {
        expectedStage: 'first',
        expectedVersion: version,
        scores: buildUniformScores(set, 4),
      });
      expect(response.body.stage).toBe('final');
    }
  });

  it('is replaced when demoted, and the admins are told', async () => {
    const { admin, manager, staff, addEvaluation, getEvaluation, listNotificationTitles } =
      await createPeriodCompany(server);
    const evaluation = await addEvaluation(staff);

    await admin.api.patch(`/users/${manager.id}`, { role: 'staff' });

    expect((await getEvaluation(evaluation)).evaluatorId).toBe(admin.id);
    expect(await listNotificationTitles(admin)).toEqual([`New evaluator for ${staff.displayName}`]);
  });

  it("is replaced when demoted from admin to a manager's colleague", async () => {
    const { admin, manager, addUser, addEvaluation, getEvaluation } =
      await createPeriodCompany(server);
    const evaluator = await addUser({ role: 'admin' });
    const evaluation = await addEvaluation(manager, { evaluatorId: evaluator.id });

    await admin.api.patch(`/users/${evaluator.id}`, { role: 'manager' });

    expect((await getEvaluation(evaluation)).evaluatorId).toBe(admin.id);
  });

  it('is replaced when transferred', async () => {
    const { admin, manager, staff, db, company, addEvaluation, getEvaluation } =
      await createPeriodCompany(server);
    const evaluation = await addEvaluation(staff);
    const otherStore = await insertStore(db, company);

    await admin.api.patch(`/users/${manager.id}`, { storeId: otherStore.id });

    expect((await getEvaluation(evaluation)).evaluatorId).toBe(admin.id);
  });

  it('is replaced when the closed period reopens', async () => {
    const { admin, manager, staff, periodPath, addEvaluation, getEvaluation } =
      await createPeriodCompany(server);
    const evaluation = await addEvaluation(staff, { stage: 'first' });
    await admin.api.post(`${periodPath}/close`);
    await admin.api.patch(`/users/${manager.id}`, { status: 'disabled' });
    expect((await getEvaluation(evaluation)).evaluatorId).toBe(manager.id);

    await admin.api.post(`${periodPath}/reopen`);

    expect((await getEvaluation(evaluation)).evaluatorId).toBe(admin.id);
  });

  it('is replaced when a done evaluation is sent back', async () => {
    const { admin, manager, staff, addEvaluation, getEvaluation } =
      await createPeriodCompany(server);
    const evaluation = await addEvaluation(staff, { stage: 'done' });
    await admin.api.patch(`/users/${manager.id}`, { status: 'disabled' });
    expect((await getEvaluation(evaluation)).evaluatorId).toBe(manager.id);

    await sendBack(admin, evaluation.id, 'done', 1);

    expect((await getEvaluation(evaluation)).evaluatorId).toBe(admin.id);
  });

  it('is replaced when a cancelled evaluation is restored', async () => {
    const { admin, manager, staff, addEvaluation } = await createPeriodCompany(server);
    const { id } = await addEvaluation(staff, { cancelledAt: server.clock.now() });
    await admin.api.patch(`/users/${manager.id}`, { status: 'disabled' });

    const { body } = await admin.api.post(`/evaluations/${id}/restore`);

    expect(body).toMatchObject({ isCancelled: false, evaluatorId: admin.id });
  });

  it("cancels the last admin's own evaluation, which nobody could finalize", async () => {
    const { admin, store, addUser, addEvaluation } = await createPeriodCompany(server);
    const lastAdmin = await addUser({ role: 'admin', storeId: store.id });
    const { id } = await addEvaluation(lastAdmin);
    await lastAdmin.api.patch(`/users/${admin.id}`, { status: 'disabled' });

    const response = await lastAdmin.api.post(`/evaluations/${id}/restore`);

    expect(response.body.code).toBe('period_no_finalizer');
  });
});

describe('the evaluated person', () => {
  it('has their unfinished evaluation cancelled on leaving', async () => {
    const { admin, staff, addEvaluation, getEvaluation } = await createPeriodCompany(server);
    const evaluation = await addEvaluation(staff, { stage: 'first' });

    await admin.api.patch(`/users/${staff.id}`, { status: 'disabled' });

    expect((await getEvaluation(evaluation)).cancelledAt).toEqual(server.clock.now());
  });

  it.each([
    ['self', 409],
    ['first', 200],
  ] as const)('after leaving at %s gives %i to a restore', async (stage, status) => {
    const { admin, staff, addEvaluation } = await createPeriodCompany(server);
    const { id } = await addEvaluation(staff, { stage });
    await admin.api.patch(`/users/${staff.id}`, { status: 'disabled' });

    const response = await admin.api.post(`/evaluations/${id}/restore`);

    expect(response.status).toBe(status);
  });

  it('after leaving has the evaluation cancelled when it is sent back to them', async () => {
    const { admin, addUser, addEvaluation, getEvaluation } = await createPeriodCompany(server);
    const evaluation = await addEvaluation(await addUser({ status: 'disabled' }), {
      stage: 'first',
    });

    await sendBack(admin, evaluation.id, 'first', 1);

    expect((await getEvaluation(evaluation)).cancelledAt).not.toBeNull();
  });

  it('is pointed out to the admins on returning', async () => {
    const { admin, staff, addEvaluation, listNotificationTitles } =
      await createPeriodCompany(server);
    await addEvaluation(staff);
    await admin.api.patch(`/users/${staff.id}`, { status: 'disabled' });

    await admin.api.patch(`/users/${staff.id}`, { status: 'active' });

    expect(await listNotificationTitles(admin)).toContain(`${staff.displayName} is back`);
  });

  it("gets the new store's evaluator on a transfer", async () => {
    const { admin, staff, db, company, addUser, addEvaluation, getEvaluation } =
      await createPeriodCompany(server);
    const storeId = (await insertStore(db, company)).id;
    const newManager = await addUser({ role: 'manager', storeId });
    const evaluation = await addEvaluation(staff, { evaluatorId: admin.id });

    await admin.api.patch(`/users/${staff.id}`, { storeId });

    expect((await getEvaluation(evaluation)).evaluatorId).toBe(newManager.id);
  });

  it('keeps the evaluation as it is on a promotion to another grade', async () => {
    const { admin, staff, db, company, addEvaluation, getEvaluation } =
      await createPeriodCompany(server);
    const evaluation = await addEvaluation(staff);

    await admin.api.patch(`/users/${staff.id}`, { gradeId: (await insertGrade(db, company)).id });

    expect(await getEvaluation(evaluation)).toEqual(evaluation);
  });

  it('gets an admin as evaluator on becoming a manager', async () => {
    const { admin, staff, addEvaluation, getEvaluation } = await createPeriodCompany(server);
    const evaluation = await addEvaluation(staff);

    await admin.api.patch(`/users/${staff.id}`, { role: 'manager' });

    expect((await getEvaluation(evaluation)).evaluatorId).toBe(admin.id);
  });
});

describe('reassigning and cancelling', () => {
  it('tells the new evaluator once about several people', async () => {
    const { admin, staff, periodPath, addUser, addEvaluation, listNotificationTitles } =
      await createPeriodCompany(server);
    const evaluator = await addUser({ role: 'manager' });
    const evaluationIds = [await addEvaluation(staff), await addEvaluation(await addUser())].map(
      ({ id }) => id,
    );

    await admin.api.post(`${periodPath}/reassign`, { evaluationIds, evaluatorId: evaluator.id });

    expect(await listNotificationTitles(evaluator)).toEqual(['You now evaluate 2 people']);
  });

  it('changes nothing when the evaluator is not eligible for one of them', async () => {
    const { admin, staff, periodPath, addUser, addEvaluation, getEvaluation } =
      await createPeriodCompany(server);
    const evaluator = await addUser({ role: 'manager' });
    const evaluation = await addEvaluation(staff);
    const evaluationIds = [evaluation.id, (await addEvaluation(evaluator)).id];

    const response = await admin.api.post(`${periodPath}/reassign`, {
      evaluationIds,
      evaluatorId: evaluator.id,
    });

    expect(response.body.code).toBe('period_evaluator_not_eligible');
    expect(await getEvaluation(evaluation)).toEqual(evaluation);
  });

  it('keeps the version, so that a queued submit still succeeds', async () => {
    const { admin, staff, periodPath, addEvaluation, getEvaluation } =
      await createPeriodCompany(server);
    const evaluation = await addEvaluation(staff);

    await admin.api.post(`${periodPath}/reassign`, {
      evaluationIds: [evaluation.id],
      evaluatorId: admin.id,
    });

    expect(await getEvaluation(evaluation)).toMatchObject({ evaluatorId: admin.id, version: 1 });
  });

  it('refuses to cancel a done evaluation', async () => {
    const { admin, staff, addEvaluation } = await createPeriodCompany(server);
    const { id } = await addEvaluation(staff, { stage: 'done' });

    const response = await admin.api.post(`/evaluations/${id}/cancel`);

    expect(response.body.code).toBe('period_evaluation_finished');
  });

  it('restores a cancelled evaluation at its stage', async () => {
    const { admin, staff, addEvaluation } = await createPeriodCompany(server);
    const { id } = await addEvaluation(staff, { stage: 'self' });
    await admin.api.post(`/evaluations/${id}/cancel`);

    const { body } = await admin.api.post(`/evaluations/${id}/restore`);

    expect(body).toMatchObject({ stage: 'self', isCancelled: false });
  });
});

it('keeps an eligible evaluator on every evaluation through any staff changes', async () => {
  const stepArbitrary = fc.record({
    userIndex: fc.nat(3),
    change: fc.constantFrom<object>(
      { status: 'disabled' },
      { status: 'active' },
      { role: 'staff' },
      { role: 'manager' },
      { role: 'admin' },
    ),
    storeIndex: fc.nat(1),
    periodAction: fc.constantFrom('close', 'reopen', 'evaluations'),
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 6 }), async (steps) => {
    const { admin, manager, staff, store, db, company, periodPath, addUser } =
      await createPeriodCompany(server);
    const storeIds = [store.id, (await insertStore(db, company)).id];
    const people = [manager, staff, await addUser({ role: 'manager' }), await addUser()];
    await admin.api.post(`${periodPath}/evaluations`);

    for (const { userIndex, change, storeIndex, periodAction } of steps) {
      const body = { ...change, storeId: storeIds[storeIndex] };
      await admin.api.patch(`/users/${people[userIndex]?.id}`, body);
      await admin.api.post(`${periodPath}/${periodAction}`);
    }
    await admin.api.post(`${periodPath}/reopen`);

    const { body } = await admin.api.get(`${periodPath}/participants`);
    for (const { userId, storeId, evaluatorId } of body.items) {
      const options = await admin.api.get(`${periodPath}/evaluators?storeId=${storeId}`);
      expect(options.body.items.map(({ id }: any) => id)).toContain(evaluatorId);
      expect((await admin.api.get(`/users/${userId}`)).body.status).toBe('active');
    }
  });

  await fc.assert(property, { seed: 20270310, numRuns: 8 });
});
