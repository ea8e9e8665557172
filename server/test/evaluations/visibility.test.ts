import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { insertEvaluation, insertPeriod } from '../../dev/factories/evaluations.js';
import { insertStore } from '../../dev/factories/organization.js';
import { users } from '../../src/modules/users/tables.js';
import { createTestCompany, type TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { addEvaluation, createEvaluationFixture, hiddenFromSubject } from './evaluation-fixture.js';

const server = await startTestServer();

describe.each(['staff', 'manager', 'admin'] as const)('an evaluated %s', (role) => {
  async function arrangeDoneEvaluation() {
    const testCompany = await createTestCompany(server);
    const subject = await testCompany.addUser({ role });
    const options = { stage: 'done', subject, evaluator: testCompany.admin } as const;
    return { ...testCompany, subject, evaluation: await addEvaluation(testCompany, options) };
  }

  async function readAll({ api, id }: TestUser, path: string) {
    const detail = (await api.get(path)).body;
    const [summary] = (await api.get(`/evaluations?userId=${id}`)).body.items;
    return { detail, summary, notifications: (await api.get('/notifications')).body };
  }

  it('reads every score at done', async () => {
    const { subject, evaluation } = await arrangeDoneEvaluation();

    expect((await subject.api.get(evaluation.path)).body).toMatchObject({
      firstScores: evaluation.buildScores(3, 3),
      finalScores: evaluation.buildScores(3, 3),
      comments: { first: 'first comment', final: 'final comment' },
    });
  });

  it.each([1, 2, 3])(
    'reads no first-level or final input after %d send-backs',
    async (sendBackCount) => {
      const { subject, admin, evaluation } = await arrangeDoneEvaluation();
      const reasons = ['final reason', 'first reason', 'own reason'].slice(0, sendBackCount);
      for (const reason of reasons) await evaluation.sendBack(admin, reason);

      const responses = await readAll(subject, evaluation.path);

      expect(responses).toMatchObject({ detail: hiddenFromSubject, summary: hiddenFromSubject });
      expect(JSON.stringify(responses)).not.toMatch(/(first|final) (comment|reason)/);
    },
  );
});

it('shows the evaluated person the reason of a send-back to self', async () => {
  const { evaluation, staff, manager } = await createEvaluationFixture(server, { stage: 'first' });
  await evaluation.sendBack(manager, 'Add an example');

  expect((await staff.api.get(evaluation.path)).body.returnReason).toBe('Add an example');
});

it('hides reopened final scores from the evaluator', async () => {
  const { evaluation, manager, admin } = await createEvaluationFixture(server, { stage: 'done' });
  await evaluation.sendBack(admin);

  const { body } = await manager.api.get(evaluation.path);

  expect(body).toMatchObject({ firstWeightedScore: 3, finalScores: null, finalRating: null });
});

it('drops a reopened result from the trend of a later evaluation', async () => {
  const { db, company, evaluation, staff, manager, admin } = await createEvaluationFixture(server, {
    stage: 'done',
  });
  const period = await insertPeriod(db, company, { start: '2027-03-01' });
  const later = await insertEvaluation(db, evaluation.criteriaVersion, {
    periodId: period.id,
    userId: staff.id,
    evaluatorId: manager.id,
  });
  const getResults = async () =>
    (await staff.api.get(`/evaluations/${later.id}`)).body.context.previousResults;
  expect(await getResults()).toMatchObject([{ weightedScore: 3, finalRating: 'B' }]);

  await evaluation.sendBack(admin);

  expect(await getResults()).toEqual([]);
});

it.each([
  ['manager', ['Check-in']],
  ['staff', []],
] as const)('gives %s the interview topics %j as context', async (role, topics) => {
  const fixture = await createEvaluationFixture(server);
  const interview = { date: '2027-03-01', topic: 'Check-in', notes: 'Private' };
  await fixture.manager.api.post(`/users/${fixture.staff.id}/interviews`, interview);

  const { body } = await fixture[role].api.get(fixture.evaluation.path);

  expect(body.context.interviews).toMatchObject(topics.map((topic) => ({ topic })));
});

it('gives a colleague 404', async () => {
  const { evaluation, addUser } = await createEvaluationFixture(server);

  expect((await (await addUser()).api.get(evaluation.path)).status).toBe(404);
});

it('gives a manager 404 for another manager of the store', async () => {
  const testCompany = await createTestCompany(server);
  const subject = await testCompany.addUser({ role: 'manager' });
  const evaluation = await addEvaluation(testCompany, { subject, evaluator: testCompany.admin });

  expect((await testCompany.manager.api.get(evaluation.path)).status).toBe(404);
});

it('gives an evaluator 404 as soon as they are transferred', async () => {
  const { db, company, evaluation, manager } = await createEvaluationFixture(server);
  const otherStore = await insertStore(db, company);
  await db.update(users).set({ storeId: otherStore.id }).where(eq(users.id, manager.id));

  expect((await manager.api.get(evaluation.path)).status).toBe(404);
});
