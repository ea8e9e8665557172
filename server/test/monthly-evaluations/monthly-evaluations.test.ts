import { describe, expect, it } from 'vitest';
import { insertCriteriaVersion } from '../../dev/factories/evaluations.js';
import {
  buildUniformScores,
  insertMonthlyEvaluation,
} from '../../dev/factories/monthly-evaluations.js';
import { insertStore } from '../../dev/factories/organization.js';
import { DAY_MS, HOUR_MS } from '../../src/dates.js';
import { computeMonthlyAverage } from '../../src/modules/monthly-evaluations/monthly-scores.js';
import { createPeriodCompany } from '../periods/period-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const ROSTER_PATH = '/monthly-evaluations/roster?month=2027-03';

async function createMonthlyCompany() {
  const testCompany = await createPeriodCompany(server);
  const { db, company, set, admin, manager, staff } = testCompany;
  const input = {
    userId: staff.id,
    month: '2027-03',
    scores: buildUniformScores(set, 4),
    note: '',
  };
  return {
    ...testCompany,
    createMonthly: (values = {}, author = manager) =>
      author.api.post('/monthly-evaluations', { ...input, ...values }),
    addLockedMonthly: (user: { id: string }, month: string) =>
      insertMonthlyEvaluation(db, set, { userId: user.id, evaluatorId: admin.id, month }),
    publishNewCriteria: () =>
      insertCriteriaVersion(db, company, {
        gradeId: set.gradeId,
        courseId: set.courseId,
        authorId: admin.id,
        version: 2,
      }),
  };
}

describe('creating', () => {
  it('computes the weighted score', async () => {
    const { set, createMonthly } = await createMonthlyCompany();
    const scores = Object.fromEntries(set.criteria.map(({ id }, index) => [id, [5, 3][index]]));

    const response = await createMonthly({ scores });

    expect(response).toMatchObject({ status: 201, body: { weightedScore: 4.2, locked: false } });
  });

  it('rejects a second evaluation for March', async () => {
    const { createMonthly } = await createMonthlyCompany();
    await createMonthly();

    const response = await createMonthly();

    expect(response).toMatchObject({ status: 409, body: { code: 'monthly_duplicate' } });
  });

  it('accepts exactly one of two requests that race', async () => {
    const { admin, createMonthly } = await createMonthlyCompany();

    const responses = await Promise.all([createMonthly(), createMonthly({}, admin)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['2027-04-01T03:59:59Z', 422],
    ['2027-04-01T04:00:00Z', 201],
  ])("at %s gives %i for April, by the store's day", async (instant, status) => {
    const { createMonthly } = await createMonthlyCompany();
    server.clock.set(instant);

    expect((await createMonthly({ month: '2027-04' })).status).toBe(status);
  });

  it('rejects a missing score', async () => {
    const { createMonthly } = await createMonthlyCompany();

    expect((await createMonthly({ scores: {} })).body.code).toBe('scores_incomplete');
  });

  it('rejects a person without criteria', async () => {
    const { addUser, createMonthly } = await createMonthlyCompany();
    const userId = (await addUser({ gradeId: null })).id;

    expect((await createMonthly({ userId })).body.code).toBe('monthly_no_criteria');
  });

  it("rejects another store's staff, another manager and the author themself", async () => {
    const { manager, db, company, addUser, createMonthly } = await createMonthlyCompany();
    const otherStoreUser = await addUser({ storeId: (await insertStore(db, company)).id });
    const people = [otherStoreUser, await addUser({ role: 'manager' }), manager];

    const responses = await Promise.all(people.map(({ id }) => createMonthly({ userId: id })));

    expect(responses.map(({ status }) => status)).toEqual([422, 422, 422]);
  });

  it('accepts the criteria version that was filled in offline', async () => {
    const { set, createMonthly, publishNewCriteria } = await createMonthlyCompany();
    await publishNewCriteria();

    const { body } = await createMonthly({ criteriaVersion: 1 });

    expect(body.criteriaVersionId).toBe(set.id);
  });

  it('keeps its snapshot when criteria are republished and the grade is renamed', async () => {
    const { admin, manager, grade, createMonthly, publishNewCriteria } =
      await createMonthlyCompany();
    const { body: created } = await createMonthly();

    await publishNewCriteria();
    await admin.api.patch(`/grades/${grade.id}`, { name: 'Renamed' });

    expect((await manager.api.get(`/monthly-evaluations/${created.id}`)).body).toEqual(created);
  });
});

describe('locking', () => {
  it.each([
    [DAY_MS - 1, 200],
    [DAY_MS, 409],
  ])('after %i ms gives %i to an edit', async (elapsedMs, status) => {
    const { manager, createMonthly } = await createMonthlyCompany();
    const { body } = await createMonthly();
    server.clock.advance(elapsedMs);

    const response = await manager.api.patch(`/monthly-evaluations/${body.id}`, { note: 'Edited' });

    expect(response.status).toBe(status);
  });

  it('rescores an edit without extending the time', async () => {
    const { manager, set, createMonthly } = await createMonthlyCompany();
    const { body: created } = await createMonthly();
    server.clock.advance(23 * HOUR_MS);

    const { body } = await manager.api.patch(`/monthly-evaluations/${created.id}`, {
      scores: buildUniformScores(set, 2),
    });

    expect(body).toMatchObject({ weightedScore: 2, locksAt: created.locksAt });
  });

  it.each([
    [DAY_MS - 1, 0],
    [DAY_MS, 1],
  ])('after %i ms shows the person %i of their own', async (elapsedMs, itemCount) => {
    const { staff, createMonthly } = await createMonthlyCompany();
    await createMonthly();
    server.clock.advance(elapsedMs);

    expect((await staff.api.get('/monthly-evaluations')).body.items).toHaveLength(itemCount);
  });

  it('hides an unlocked evaluation from the admin whom it is about', async () => {
    const { admin, addUser, createMonthly } = await createMonthlyCompany();
    const evaluatedAdmin = await addUser({ role: 'admin' });
    const { body } = await createMonthly({ userId: evaluatedAdmin.id }, admin);

    expect((await evaluatedAdmin.api.get(`/monthly-evaluations/${body.id}`)).status).toBe(404);
  });
});

describe("another manager's evaluation", () => {
  it('is hidden from a manager', async () => {
    const { manager, addUser, addLockedMonthly } = await createMonthlyCompany();
    await addLockedMonthly(await addUser({ role: 'manager' }), '2027-02');

    expect((await manager.api.get('/monthly-evaluations')).body.items).toEqual([]);
  });

  it('is shown to the manager who is their evaluator', async () => {
    const { manager, addUser, addEvaluation, addLockedMonthly } = await createMonthlyCompany();
    const colleague = await addUser({ role: 'manager' });
    await addEvaluation(colleague);
    await addLockedMonthly(colleague, '2027-02');

    expect((await manager.api.get('/monthly-evaluations')).body.items).toHaveLength(1);
  });
});

describe('roster', () => {
  it('lists those to do, then those done, then those without criteria', async () => {
    const { manager, staff, addUser, createMonthly } = await createMonthlyCompany();
    const ungraded = await addUser({ displayName: 'Ana', gradeId: null });
    const waiting = await addUser({ displayName: 'Zoe' });
    await createMonthly();

    const { body } = await manager.api.get(ROSTER_PATH);

    expect(body).toMatchObject({ toDoCount: 1, doneCount: 1 });
    expect(body.items).toMatchObject([
      { userId: waiting.id, evaluation: null, allowedActions: ['create'] },
      { userId: staff.id, evaluation: { allowedActions: ['edit'] }, allowedActions: [] },
      { userId: ungraded.id, criteriaVersionId: null, allowedActions: [] },
    ]);
  });

  it('continues on the next page across groups', async () => {
    const { manager, staff, addUser, createMonthly } = await createMonthlyCompany();
    await addUser({ displayName: 'Zoe' });
    await createMonthly();
    const first = await manager.api.get(`${ROSTER_PATH}&limit=1`);

    const second = await manager.api.get(`${ROSTER_PATH}&limit=1&cursor=${first.body.nextCursor}`);

    expect(second.body.items).toMatchObject([{ userId: staff.id }]);
  });

  it("holds last month's scores and the criteria to score on", async () => {
    const { manager, staff, set, addLockedMonthly } = await createMonthlyCompany();
    const { scores } = await addLockedMonthly(staff, '2027-02');

    const { body } = await manager.api.get(ROSTER_PATH);

    expect(body.items[0].previous.scores).toEqual(scores);
    expect(body.criteriaSets).toEqual([{ id: set.id, version: 1, criteria: set.criteria }]);
  });

  it('leaves out someone who joined after the month', async () => {
    const { manager, staff, addUser } = await createMonthlyCompany();
    await addUser({ joinedAt: server.clock.now() });

    const { body } = await manager.api.get('/monthly-evaluations/roster?month=2027-02');

    expect(body.items).toMatchObject([{ userId: staff.id }]);
  });

  it.each([
    { timeZone: 'Asia/Tokyo', joinedAt: '2027-02-28T14:59:00Z', toDoCount: 1 },
    { timeZone: 'Asia/Tokyo', joinedAt: '2027-02-28T15:00:00Z', toDoCount: 0 },
    { timeZone: 'Pacific/Honolulu', joinedAt: '2027-03-01T09:59:00Z', toDoCount: 1 },
    { timeZone: 'Pacific/Honolulu', joinedAt: '2027-03-01T10:00:00Z', toDoCount: 0 },
  ])(
    "reads joinedAt=$joinedAt in the zone of the person's store, $timeZone",
    async ({ timeZone, joinedAt, toDoCount }) => {
      const { db, company, admin, addUser } = await createMonthlyCompany();
      const store = await insertStore(db, company, { timeZone });
      await addUser({ storeId: store.id, joinedAt: new Date(joinedAt) });

      const { body } = await admin.api.get(
        `/monthly-evaluations/roster?month=2027-02&storeId=${store.id}`,
      );

      expect(body.toDoCount).toBe(toDoCount);
    },
  );
});

it('leaves a month without an evaluation out of the average', () => {
  const scores = [4, null, 5].map((weightedScore) => ({ month: '2027-01', weightedScore }));

  expect(computeMonthlyAverage(scores)).toBe(4.5);
});
