import readWorkbook from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { buildUniformScores } from '../../dev/factories/monthly-evaluations.js';
import { buildSample, compareWithRest } from '../../src/modules/periods/results/statistics.js';
import type { TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { createPeriodCompany } from './period-company.js';

const server = await startTestServer();

describe('compareWithRest', () => {
  it.each([
    ['high', [5, 3.5], [5, 3]],
    ['typical', [5, 3.49], [5, 3]],
    ['low', [5, 2.5], [5, 3]],
    ['unknown', [4, 5], [20, 3]],
    ['unknown', [20, 5], [4, 3]],
  ] as const)('gives %s for [count, score] %j against %j', (tendency, own, rest) => {
    const ownScores = Array(own[0]).fill(own[1]);
    const allScores = [...ownScores, ...Array(rest[0]).fill(rest[1])];

    expect(compareWithRest(buildSample(ownScores), buildSample(allScores)).tendency).toBe(tendency);
  });
});

describe('calibration', () => {
  it('counts the final rating for the company and the first-level one for the evaluator', async () => {
    const { admin, staff, periodPath, addEvaluation, buildFinalStage } =
      await createPeriodCompany(server);
    await addEvaluation(staff, {
      ...buildFinalStage(5),
      stage: 'done',
      finalWeightedScore: 4,
      finalRating: 'A',
    });

    const { body } = await admin.api.get(`${periodPath}/calibration`);

    expect(body.company.ratings).toContainEqual({ rating: 'A', count: 1 });
    expect(body.evaluators[0].ratings).toContainEqual({ rating: 'S', count: 1 });
  });

  it("leaves out the admin's own unfinished evaluation", async () => {
    const { periodPath, addUser, addEvaluation, buildFinalStage } =
      await createPeriodCompany(server);
    const evaluatedAdmin = await addUser({ role: 'admin' });
    await addEvaluation(evaluatedAdmin, buildFinalStage(5));

    const { body } = await evaluatedAdmin.api.get(`${periodPath}/calibration`);

    expect(body).toMatchObject({ company: { count: 0 }, stores: [], evaluators: [] });
  });

  it('credits scores to who gave them, after a later reassignment', async () => {
    const { admin, manager, staff, set, periodPath, addEvaluation } =
      await createPeriodCompany(server);
    const { id } = await addEvaluation(staff, { stage: 'first' });
    await manager.api.post(`/evaluations/${id}/submit`, {
      expectedStage: 'first',
      expectedVersion: 1,
      scores: buildUniformScores(set, 4),
    });
    await admin.api.post(`${periodPath}/reassign`, { evaluationIds: [id], evaluatorId: admin.id });

    const { body } = await admin.api.get(`${periodPath}/calibration`);

    expect(body.evaluators).toMatchObject([{ id: manager.id }]);
  });
});

describe('bulk finalization', () => {
  it('previews the rating of each waiting evaluation', async () => {
    const { admin, staff, periodPath, addUser, addEvaluation, buildFinalStage } =
      await createPeriodCompany(server);
    await addEvaluation(staff, buildFinalStage(4));
    await addEvaluation(await addUser(), { stage: 'first' });

    const { body } = await admin.api.get(`${periodPath}/finalization`);

    expect(body.items).toMatchObject([{ userName: staff.displayName, firstScore: 4, rating: 'A' }]);
  });

  it('drops the final comment of a result that was sent back', async () => {
    const { admin, staff, periodPath, addEvaluation, buildFinalStage } =
      await createPeriodCompany(server);
    const { id } = await addEvaluation(staff, {
      ...buildFinalStage(4),
      comments: { first: 'Reliable', final: 'Lowered to C' },
    });

    await admin.api.post(`${periodPath}/finalization`, {
      evaluations: [{ id, expectedVersion: 1 }],
    });

    const { body } = await staff.api.get(`/evaluations/${id}`);
    expect(body.comments).toEqual({ first: 'Reliable' });
  });

  it('gives a result for each evaluation', async () => {
    const { periodPath, addUser, addEvaluation, buildFinalStage } =
      await createPeriodCompany(server);
    const actor = await addUser({ role: 'admin', displayName: 'A' });
    const addAtFinal = async (displayName: string, values = {}) =>
      addEvaluation(await addUser({ displayName }), { ...buildFinalStage(4), ...values });
    const evaluations = [
      await addEvaluation(actor, buildFinalStage(4)),
      await addAtFinal('B', { cancelledAt: server.clock.now() }),
      await addAtFinal('C', { stage: 'done' }),
      await addAtFinal('D', { version: 3 }),
      await addAtFinal('E'),
    ].map(({ id }) => ({ id, expectedVersion: 1 }));

    const { body } = await actor.api.post(`${periodPath}/finalization`, { evaluations });

    expect(body.items.map(({ outcome, rating }: any) => [outcome, rating])).toEqual([
      ['own', null],
      ['cancelled', null],
      ['already_done', null],
      ['changed', null],
      ['finalized', 'A'],
    ]);
  });
});

describe('export', () => {
  async function downloadSheets(user: TestUser, periodPath: string) {
    const { body } = await user.api.get(`${periodPath}/export`);
    return (await readWorkbook(body)).map(({ data: [headers = [], ...rows] }) =>
      rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]]))),
    );
  }

  it("holds the three scores, the rating and each criterion's scores", async () => {
    const { admin, manager, staff, store, set, periodPath, addEvaluation, buildFinalStage } =
      await createPeriodCompany(server);
    await addEvaluation(staff, {
      ...buildFinalStage(4),
      stage: 'done',
      finalScores: buildUniformScores(set, 5),
      finalWeightedScore: 5,
      finalRating: 'S',
    });

    const [results, criteria] = await downloadSheets(admin, periodPath);

    expect(results).toMatchObject([
      {
        Person: staff.displayName,
        Store: store.name,
        Grade: 'Staff',
        Course: 'Kitchen',
        Evaluator: manager.displayName,
        'Self score': 3,
        'First-level score': 4,
        'Final score': 5,
        Rating: 'S',
      },
    ]);
    expect(criteria).toMatchObject([
      { Criterion: 'Criterion 1', Weight: 60, Self: 3, 'First-level': 4, Final: 5 },
      { Criterion: 'Criterion 2', Weight: 40 },
    ]);
  });

  it('keeps a name or comment such as =1+1 as text', async () => {
    const { admin, periodPath, addUser, addEvaluation, buildFinalStage } =
      await createPeriodCompany(server);
    await addEvaluation(await addUser({ displayName: '=1+1' }), {
      ...buildFinalStage(4),
      comments: { first: '@SUM(A1)' },
    });

    const [results] = await downloadSheets(admin, periodPath);

    expect(results).toMatchObject([{ Person: '=1+1', 'First-level comment': '@SUM(A1)' }]);
  });

  it("hides the admin's own first-level scores until done", async () => {
    const { periodPath, addUser, addEvaluation, buildFinalStage } =
      await createPeriodCompany(server);
    const evaluatedAdmin = await addUser({ role: 'admin' });
    await addEvaluation(evaluatedAdmin, { ...buildFinalStage(4), comments: { first: 'Private' } });

    const [results, criteria] = await downloadSheets(evaluatedAdmin, periodPath);

    expect(results).toMatchObject([{ 'First-level score': null, 'First-level comment': null }]);
    expect(criteria?.[0]).toMatchObject({ Self: 3, 'First-level': null });
  });

  it('leaves out the old rating of an evaluation that was sent back', async () => {
    const { admin, staff, periodPath, addEvaluation, buildFinalStage } =
      await createPeriodCompany(server);
    await addEvaluation(staff, { ...buildFinalStage(4), finalWeightedScore: 4, finalRating: 'A' });

    const [results] = await downloadSheets(admin, periodPath);

    expect(results).toMatchObject([{ 'Final score': null, Rating: null }]);
  });
});
