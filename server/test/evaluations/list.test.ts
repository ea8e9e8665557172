import { expect, it } from 'vitest';
import {
  insertCriteriaVersion,
  insertEvaluation,
  insertPeriod,
} from '../../dev/factories/evaluations.js';
import { insertStore, insertUser } from '../../dev/factories/organization.js';
import type { Stage } from '../../src/modules/evaluations/tables.js';
import { countQueries } from '../support/count-queries.js';
import { createTestCompany, type TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

/** Four people of the manager's store, the manager, and one person of another store. */
async function arrangeTeam() {
  const testCompany = await createTestCompany(server);
  const { db, company, store, grade, course, manager, admin } = testCompany;
  const set = { gradeId: grade.id, courseId: course.id, authorId: admin.id };
  const criteriaVersion = await insertCriteriaVersion(db, company, set);
  const period = await insertPeriod(db, company);
  const otherStore = await insertStore(db, company);

  async function addPerson(displayName: string, stage: Stage, storeId = store.id) {
    const user = await insertUser(db, company, { displayName, storeId });
    const evaluatorId = storeId === store.id ? manager.id : admin.id;
    return insertEvaluation(db, criteriaVersion, {
      periodId: period.id,
      userId: user.id,
      evaluatorId,
      stage,
    });
  }

  await addPerson('Ana', 'done');
  await addPerson('Ben', 'goals');
  const cara = await addPerson('Cara', 'first');
  const zoe = await addPerson('Zoë', 'first');
  await addPerson('Omar', 'self', otherStore.id);
  await insertEvaluation(db, criteriaVersion, {
    periodId: period.id,
    userId: manager.id,
    evaluatorId: admin.id,
    stage: 'final',
  });
  return { ...testCompany, criteriaVersion, period, otherStore, cara, zoe, addPerson };
}

async function listNames(user: TestUser, query: string): Promise<string[]> {
  const { body } = await user.api.get(`/evaluations?${query}`);
  return body.items.map(({ userName }: { userName: string }) => userName);
}

it('lists a manager’s store with their turn first and finished ones last', async () => {
  const { manager } = await arrangeTeam();

  expect(await listNames(manager, 'own=false')).toEqual(['Cara', 'Zoë', 'Ben', 'Ana']);
});

it('lists nothing of others for staff', async () => {
  const { staff } = await arrangeTeam();

  expect(await listNames(staff, '')).toEqual([]);
});

it.each([
  ['stage=first', ['Cara', 'Zoë']],
  ['overdue=true', ['Ben']],
  ['search=zoe', ['Zoë']],
  ['search=%25', []],
  ['periodStatus=closed', []],
  ['cancelled=true', []],
])('filters by %s', async (query, names) => {
  const { admin } = await arrangeTeam();

  expect(await listNames(admin, query)).toEqual(names);
});

it('filters by store', async () => {
  const { admin, otherStore } = await arrangeTeam();

  expect(await listNames(admin, `storeId=${otherStore.id}`)).toEqual(['Omar']);
});

it('filters by evaluator', async () => {
  const { admin, manager } = await arrangeTeam();

  expect(await listNames(admin, `evaluatorId=${admin.id}`)).toEqual([manager.displayName, 'Omar']);
});

it('filters by period', async () => {
  const { db, company, admin } = await arrangeTeam();
  const emptyPeriod = await insertPeriod(db, company);

  expect(await listNames(admin, `periodId=${emptyPeriod.id}`)).toEqual([]);
});

it.each([
  ['2027-03-20T03:59:00Z', []],
  ['2027-03-20T04:00:00Z', ['Omar']],
])('at %s, counts the whole local day of the deadline', async (instant, names) => {
  const { admin } = await arrangeTeam();
  server.clock.set(instant);

  expect(await listNames(admin, 'stage=self&overdue=true')).toEqual(names);
});

it('counts over all pages', async () => {
  const { manager } = await arrangeTeam();

  const { body } = await manager.api.get('/evaluations?own=false&limit=1');

  expect(body.counts).toEqual({ total: 4, done: 1, actorTurn: 2, overdue: 1 });
});

it('continues from a cursor', async () => {
  const { manager } = await arrangeTeam();
  const { nextCursor } = (await manager.api.get('/evaluations?own=false&limit=2')).body;

  expect(await listNames(manager, `own=false&cursor=${nextCursor}`)).toEqual(['Ben', 'Ana']);
});

it.each([1, 2, 3, 5])('lists each evaluation once and in order, %i per page', async (limit) => {
  const { db, company, admin, criteriaVersion, cara, addPerson } = await arrangeTeam();
  await addPerson('Cara', 'first');
  const laterPeriod = await insertPeriod(db, company);
  const { userId, evaluatorId } = cara;
  await insertEvaluation(db, criteriaVersion, { periodId: laterPeriod.id, userId, evaluatorId });
  const { items } = (await admin.api.get('/evaluations')).body;

  const pagedItems = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await admin.api.get(`/evaluations?limit=${limit}&cursor=${cursor}`);
    pagedItems.push(...body.items);
    cursor = body.nextCursor;
  }

  expect(items).toHaveLength(8);
  expect(pagedItems).toEqual(items);
});

it('lists a cancelled evaluation after the finished ones', async () => {
  const { admin, manager, cara } = await arrangeTeam();
  await admin.api.post(`/evaluations/${cara.id}/cancel`);

  expect(await listNames(manager, 'own=false')).toEqual(['Zoë', 'Ben', 'Ana', 'Cara']);
});

it('sends as many queries for one evaluation as for six', async () => {
  const { admin } = await arrangeTeam();

  const queryCount = await countQueries(() => admin.api.get('/evaluations?limit=1'));

  expect(await countQueries(() => admin.api.get('/evaluations'))).toBe(queryCount);
});

it('continues "Submit and next" after the current name and wraps around', async () => {
  const { manager, cara, zoe, addPerson } = await arrangeTeam();
  const dario = await addPerson('Dario', 'first');

  const { body } = await manager.api.get(`/evaluations/${dario.id}`);

  expect(body.nextEvaluationIds).toEqual([zoe.id, cara.id]);
});
