import { describe, expect, it } from 'vitest';
import { insertCriteriaVersion } from '../../dev/factories/evaluations.js';
import {
  buildUniformScores,
  insertMonthlyEvaluation,
} from '../../dev/factories/monthly-evaluations.js';
import { insertStore } from '../../dev/factories/organization.js';
import {
  insertCareerEntry,
  insertInterview,
  insertQualification,
} from '../../dev/factories/user-records.js';
import { countQueries } from '../support/count-queries.js';
import { createTestCompany, type TestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { arrangeEvaluation } from './arrange-evaluation.js';

const server = await startTestServer();

describe('access', () => {
  it('passes from the old manager to the new one at the moment of a transfer', async () => {
    const { admin, manager, staff, addUser, db, company } = await createTestCompany(server);
    const { id: storeId } = await insertStore(db, company);
    const newManager = await addUser({ role: 'manager', storeId });

    await admin.api.patch(`/users/${staff.id}`, { storeId });

    expect((await manager.api.get(`/users/${staff.id}`)).status).toBe(404);
    expect((await newManager.api.get(`/users/${staff.id}`)).status).toBe(200);
  });

  it("gives staff 404 for a colleague's profile", async () => {
    const { manager, staff } = await createTestCompany(server);

    expect((await staff.api.get(`/users/${manager.id}`)).status).toBe(404);
  });

  it.each([
    ['staff', []],
    ['manager', ['addInterview']],
    ['admin', ['addInterview', 'edit', 'disable']],
  ] as const)('allows role=%s the actions %j', async (role, expectedActions) => {
    const testCompany = await createTestCompany(server);

    const { body } = await testCompany[role].api.get(`/users/${testCompany.staff.id}`);

    expect(body.allowedActions).toEqual(expectedActions);
  });

  it('holds no password hash', async () => {
    const user = await (await createTestCompany(server)).addUser({ passwordHash: 'stored-hash' });

    const { body } = await user.api.get(`/users/${user.id}`);

    expect(JSON.stringify(body)).not.toContain('stored-hash');
  });
});

describe('evaluation results', () => {
  const result = { finalWeightedScore: 4.2, finalRating: 'A' } as const;

  it.each([
    { role: 'staff', stage: 'done', finalRating: 'A', weightedScore: 4.2 },
    { role: 'staff', stage: 'final', finalRating: null, weightedScore: null },
    { role: 'manager', stage: 'final', finalRating: null, weightedScore: null },
    { role: 'admin', stage: 'final', finalRating: 'A', weightedScore: 4.2 },
  ] as const)(
    'shows $role finalRating=$finalRating at stage=$stage',
    async ({ role, ...expected }) => {
      const testCompany = await createTestCompany(server);
      await arrangeEvaluation(testCompany, { ...result, stage: expected.stage });

      const { body } = await testCompany[role].api.get(`/users/${testCompany.staff.id}`);

      expect(body.evaluations).toMatchObject([expected]);
    },
  );

  it("hides another manager's evaluations from a manager", async () => {
    const testCompany = await createTestCompany(server);
    const colleague = await testCompany.addUser({ role: 'manager' });
    await arrangeEvaluation(testCompany, {
      userId: colleague.id,
      evaluatorId: testCompany.admin.id,
    });

    const { body } = await testCompany.manager.api.get(`/users/${colleague.id}`);

    expect(body.evaluations).toEqual([]);
  });
});

describe('monthly trend', () => {
  /** A locked 4.00 in January, none in February, and an unlocked 5.00 in March. */
  async function arrangeMonthlyScores({
    db,
    company,
    grade,
    course,
    admin,
    manager,
    staff,
  }: TestCompany) {
    const set = await insertCriteriaVersion(db, company, {
      gradeId: grade.id,
      courseId: course.id,
      authorId: admin.id,
    });
    const people = { userId: staff.id, evaluatorId: manager.id };
    await insertMonthlyEvaluation(db, set, {
      ...people,
      month: '2027-01',
      scores: buildUniformScores(set, 4),
    });
    await insertMonthlyEvaluation(db, set, {
      ...people,
      month: '2027-03',
      scores: buildUniformScores(set, 5),
      createdAt: server.clock.now(),
    });
  }

  it.each([
    { role: 'manager', scores: [null, null, null, 4, null, 5], average: 4.5 },
    { role: 'staff', scores: [null, null, null, 4, null, null], average: 4 },
  ] as const)(
    'gives $role the readable months, with average=$average',
    async ({ role, scores, average }) => {
      const testCompany = await createTestCompany(server);
      await arrangeMonthlyScores(testCompany);

      const { body } = await testCompany[role].api.get(`/users/${testCompany.staff.id}`);

      expect(body.monthlyScores.map((score: any) => score.weightedScore)).toEqual(scores);
      expect(body.monthlyAverage).toBe(average);
    },
  );
});

it('runs the same number of queries however many records there are', async () => {
  const testCompany = await createTestCompany(server);
  const { admin, manager, staff, db } = testCompany;
  const countProfileQueries = () => countQueries(() => admin.api.get(`/users/${staff.id}`));
  const emptyQueryCount = await countProfileQueries();
  for (let index = 0; index < 3; index++) {
    await insertCareerEntry(db, staff);
    await insertQualification(db, staff);
    await insertInterview(db, staff, { interviewerId: manager.id });
    await arrangeEvaluation(testCompany);
  }

  expect(await countProfileQueries()).toBe(emptyQueryCount);
});
