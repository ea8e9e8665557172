import { describe, expect, it } from 'vitest';
import { buildCriteria } from '../../dev/factories/evaluations.js';
import { insertCourse, insertGrade, insertStore } from '../../dev/factories/organization.js';
import { countQueries } from '../support/count-queries.js';
import { startTestServer, TEST_INSTANT } from '../support/test-server.js';
import {
  buildDraftBody,
  createCompanyWithoutSet,
  createCompanyWithSet,
  insertSet,
  insertStaffEvaluation,
} from './support.js';

const server = await startTestServer();

describe('coverage', () => {
  it('summarizes the published version and the actor’s draft', async () => {
    const { admin, path } = await createCompanyWithSet(server);
    await admin.api.put(`${path}/draft`, buildDraftBody([1, 2, 3]));

    const { body } = await admin.api.get('/criteria');

    expect(body.cells).toMatchObject([
      { version: 1, criterionCount: 2, draft: { criterionCount: 3 } },
    ]);
  });

  it('counts active and invited people without criteria', async () => {
    const { admin, addUser, db, company } = await createCompanyWithSet(server);
    const course = await insertCourse(db, company);
    for (const status of ['active', 'invited', 'disabled'] as const)
      await addUser({ courseId: course.id, status });

    const { body } = await admin.api.get('/criteria');

    expect(body.uncoveredUserCount).toBe(2);
  });

  it('counts only a manager’s own store', async () => {
    const { manager, addUser, db, company } = await createCompanyWithSet(server);
    await addUser({ storeId: (await insertStore(db, company)).id });

    const { body } = await manager.api.get('/criteria');

    expect(body.cells).toMatchObject([{ userCount: 2 }]);
  });

  it('omits archived grades', async () => {
    const { admin, db, company, grade } = await createCompanyWithSet(server);
    await insertGrade(db, company, { archivedAt: new Date(TEST_INSTANT) });

    const { body } = await admin.api.get('/criteria');

    expect(body.grades).toMatchObject([{ id: grade.id }]);
  });

  it('uses the same number of queries for one set as for nine', async () => {
    const { admin } = await createCompanyWithSet(server);
    const queryCount = await countQueries(() => admin.api.get('/criteria'));
    await admin.api.post('/criteria/template/apply');

    expect(await countQueries(() => admin.api.get('/criteria'))).toBe(queryCount);
  });
});

describe('my criteria', () => {
  const scoreAll = (criteria: { id: string }[], score: number) =>
    Object.fromEntries(criteria.map(({ id }) => [id, score]));

  it('is empty for a person without a grade', async () => {
    const { admin } = await createCompanyWithSet(server);

    const { body } = await admin.api.get('/me/criteria');

    expect(body).toEqual({ gradeName: null, courseName: null, criteria: [], nextGrade: null });
  });

  it('gives the final score of the latest finished evaluation', async () => {
    const testCompany = await createCompanyWithSet(server);
    const { criteria } = testCompany.published;
    await insertStaffEvaluation(
      testCompany,
      { stage: 'done', finalScores: scoreAll(criteria, 4) },
      { name: 'Later' },
    );
    await insertStaffEvaluation(
      testCompany,
      { stage: 'done', finalScores: scoreAll(criteria, 2) },
      { end: '2026-12-31' },
    );

    const { body } = await testCompany.staff.api.get('/me/criteria');

    expect(body.criteria[0].latestScore).toEqual({ score: 4, periodName: 'Later' });
  });

  it('hides the scores of an evaluation that is not done', async () => {
    const testCompany = await createCompanyWithSet(server);
    const scores = scoreAll(testCompany.published.criteria, 4);
    await insertStaffEvaluation(testCompany, {
      stage: 'final',
      firstScores: scores,
      finalScores: scores,
    });

    const { body } = await testCompany.staff.api.get('/me/criteria');

    expect(body.criteria).toMatchObject([{ latestScore: null }, { latestScore: null }]);
  });

  it('keeps a score with a criterion that was renamed', async () => {
    const testCompany = await createCompanyWithSet(server);
    const { criteria } = testCompany.published;
    await insertStaffEvaluation(testCompany, { stage: 'done', finalScores: scoreAll(criteria, 5) });
    await insertSet(testCompany, {
      version: 2,
      criteria: criteria.map((criterion) => ({ ...criterion, title: `New ${criterion.title}` })),
    });

    const { body } = await testCompany.staff.api.get('/me/criteria');

    expect(body.criteria[0]).toMatchObject({ title: 'New Criterion 1', latestScore: { score: 5 } });
  });

  it('compares the nearest higher grade that has criteria', async () => {
    const testCompany = await createCompanyWithSet(server);
    const { db, company, staff } = testCompany;
    await insertGrade(db, company, { order: 2 });
    const senior = await insertGrade(db, company, { order: 3 });
    await insertSet(testCompany, { gradeId: senior.id, criteria: buildCriteria([70, 20, 10]) });

    const { body } = await staff.api.get('/me/criteria');

    expect(body.nextGrade).toMatchObject({
      gradeName: senior.name,
      criteria: [
        { weight: 70, currentWeight: 60 },
        { weight: 20, currentWeight: 40 },
        { weight: 10, currentWeight: null },
      ],
    });
  });

  it('offers no lower grade as the next one', async () => {
    const testCompany = await createCompanyWithoutSet(server);
    const trainee = await insertGrade(testCompany.db, testCompany.company, { order: 0 });
    await insertSet(testCompany, { gradeId: trainee.id });

    const { body } = await testCompany.staff.api.get('/me/criteria');

    expect(body.nextGrade).toBeNull();
  });
});
