import { describe, expect, it } from 'vitest';
import { insertCriteriaVersion } from '../../dev/factories/evaluations.js';
import { insertGrade, insertStore, insertUser } from '../../dev/factories/organization.js';
import { countQueries } from '../support/count-queries.js';
import { startTestServer } from '../support/test-server.js';
import { createPeriodCompany, periodInput, type PeriodCompany } from './period-company.js';

const server = await startTestServer();

async function addStaff({ db, company, store, grade, course }: PeriodCompany, userCount: number) {
  const values = { storeId: store.id, gradeId: grade.id, courseId: course.id };
  await Promise.all(Array.from({ length: userCount }, () => insertUser(db, company, values)));
}

describe('dates', () => {
  it.each([
    ['end', '2027-03-31'],
    ['goalDeadline', '2027-03-31'],
    ['selfDeadline', '2027-04-14'],
    ['firstDeadline', '2027-09-15'],
  ])('rejects %s=%s as out of order', async (field, date) => {
    const { admin } = await createPeriodCompany(server);

    const response = await admin.api.post('/periods', { ...periodInput, [field]: date });

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('checks an edited date against the stored ones', async () => {
    const { admin, periodPath } = await createPeriodCompany(server);

    const response = await admin.api.patch(periodPath, { selfDeadline: '2027-03-27' });

    expect(response.body.code).toBe('period_deadline_out_of_order');
  });

  it('allows two open periods', async () => {
    const { admin } = await createPeriodCompany(server);

    await admin.api.post('/periods', periodInput);

    const { body } = await admin.api.get('/periods');
    expect(body.items).toMatchObject([{ name: 'Spring', status: 'open' }, { status: 'open' }]);
  });
});

describe('closing', () => {
  it('refuses changes to a closed period', async () => {
    const { admin, periodPath } = await createPeriodCompany(server);
    await admin.api.post(`${periodPath}/close`);

    const response = await admin.api.post(`${periodPath}/evaluations`);

    expect(response).toMatchObject({ status: 409, body: { code: 'period_closed' } });
  });

  it('accepts changes again after reopening', async () => {
    const { admin, periodPath } = await createPeriodCompany(server);
    await admin.api.post(`${periodPath}/close`);
    await admin.api.post(`${periodPath}/reopen`);

    const response = await admin.api.patch(periodPath, { name: 'Renamed' });

    expect(response.body.name).toBe('Renamed');
  });

  it('refuses to delete a period that has evaluations', async () => {
    const { admin, staff, periodPath, addEvaluation } = await createPeriodCompany(server);
    await addEvaluation(staff);

    const response = await admin.api.delete(periodPath);

    expect(response.body.code).toBe('period_in_use');
  });
});

describe('enrollment', () => {
  it('creates 8 evaluations for 10 people and lists the 2 without criteria', async () => {
    const testCompany = await createPeriodCompany(server);
    const { admin, db, company, addUser, periodPath } = testCompany;
    await addStaff(testCompany, 6);
    const gradeId = (await insertGrade(db, company)).id;
    await addUser({ gradeId, displayName: 'Ana' });
    await addUser({ gradeId, displayName: 'Ben' });

    const { body } = await admin.api.post(`${periodPath}/evaluations`);

    expect(body.createdCount).toBe(8);
    expect(body.excluded.filter(({ userId }: any) => userId !== admin.id)).toMatchObject([
      { userName: 'Ana', reason: 'no_criteria' },
      { userName: 'Ben', reason: 'no_criteria' },
    ]);
  });

  it.each([
    ['not_joined', { status: 'invited' }],
    ['no_grade', { gradeId: null }],
    ['no_course', { courseId: null }],
  ] as const)('previews the reason %s', async (reason, values) => {
    const { admin, addUser, periodPath } = await createPeriodCompany(server);
    const user = await addUser(values);

    const { body } = await admin.api.get(`${periodPath}/candidates?group=excluded`);

    expect(body.items).toContainEqual(expect.objectContaining({ userId: user.id, reason }));
  });

  it('leaves out a sole admin for lack of an evaluator', async () => {
    const { admin, periodPath } = await createPeriodCompany(server);

    const { body } = await admin.api.post(`${periodPath}/evaluations`);

    expect(body.excluded).toMatchObject([{ userId: admin.id, reason: 'no_evaluator' }]);
  });

  it('previews each included person with their evaluator', async () => {
    const { admin, manager, staff, periodPath } = await createPeriodCompany(server);

    const { body } = await admin.api.get(`${periodPath}/candidates?group=included`);

    expect(
      Object.fromEntries(body.items.map((item: any) => [item.userId, item.evaluatorName])),
    ).toEqual({ [staff.id]: manager.displayName, [manager.id]: admin.displayName });
  });

  it('adds only the joiner when it is repeated', async () => {
    const { admin, addUser, periodPath } = await createPeriodCompany(server);
    await admin.api.post(`${periodPath}/evaluations`);
    await addUser();

    const { body } = await admin.api.post(`${periodPath}/evaluations`);

    expect(body.createdCount).toBe(1);
  });

  it('creates each evaluation once when two requests race', async () => {
    const { admin, periodPath } = await createPeriodCompany(server);

    const responses = await Promise.all(
      [1, 2].map(() => admin.api.post(`${periodPath}/evaluations`)),
    );

    expect(responses.map(({ body }) => body.createdCount).sort()).toEqual([0, 2]);
  });

  it('snapshots the latest published criteria', async () => {
    const { admin, staff, db, company, set, periodPath } = await createPeriodCompany(server);
    const { gradeId, courseId, authorId } = set;
    const values = { gradeId, courseId, authorId, version: 2 };
    const latest = await insertCriteriaVersion(db, company, values);

    await admin.api.post(`${periodPath}/evaluations`);

    const { body } = await staff.api.get('/evaluations');
    expect(body.items[0].criteria[0].id).toBe(latest.criteria[0]?.id);
  });

  it('tells each person to set their goals', async () => {
    const { admin, staff, periodPath, listNotificationTitles } = await createPeriodCompany(server);

    await admin.api.post(`${periodPath}/evaluations`);

    expect(await listNotificationTitles(staff)).toEqual(['Set your goals']);
  });
});

describe('progress', () => {
  it('counts each store by stage, with the overdue ones', async () => {
    const { admin, staff, store, addUser, addEvaluation, periodPath } =
      await createPeriodCompany(server);
    await addEvaluation(staff);
    await addEvaluation(await addUser(), { stage: 'self' });
    await addEvaluation(await addUser(), { cancelledAt: server.clock.now() });

    const { body } = await admin.api.get(periodPath);

    expect(body).toMatchObject({ evaluationCount: 2, overdueCount: 1, cancelledCount: 1 });
    expect(body.stores[0].store.id).toBe(store.id);
    expect(body.stores[0].stages.slice(0, 2)).toEqual([
      { stage: 'goals', count: 1, overdueCount: 1 },
      { stage: 'self', count: 1, overdueCount: 0 },
    ]);
  });

  it.each([
    ['2027-03-20T03:59:59Z', 0],
    ['2027-03-20T04:00:00Z', 1],
  ])("at %s counts %i overdue, by the company's day", async (instant, overdueCount) => {
    const { admin, staff, addEvaluation, periodPath } = await createPeriodCompany(server);
    await addEvaluation(staff, { stage: 'self' });
    server.clock.set(instant);

    const { body } = await admin.api.get(periodPath);

    expect(body.overdueCount).toBe(overdueCount);
  });

  it('shows a manager neither other stores nor other managers', async () => {
    const { admin, manager, staff, db, company, addUser, addEvaluation, periodPath } =
      await createPeriodCompany(server);
    const otherStore = await insertStore(db, company);
    await addEvaluation(staff);
    await addEvaluation(await addUser({ storeId: otherStore.id }), { evaluatorId: admin.id });
    await addEvaluation(await addUser({ role: 'manager' }), { evaluatorId: admin.id });

    const progress = await manager.api.get(periodPath);
    const participants = await manager.api.get(`${periodPath}/participants`);

    expect(progress.body.evaluationCount).toBe(1);
    expect(participants.body.items).toMatchObject([{ userId: staff.id }]);
  });

  it('lists the people behind an overdue count', async () => {
    const { admin, staff, store, addUser, addEvaluation, periodPath } =
      await createPeriodCompany(server);
    await addEvaluation(staff);
    await addEvaluation(await addUser(), { stage: 'self' });

    const { body } = await admin.api.get(
      `${periodPath}/participants?storeId=${store.id}&status=overdue`,
    );

    expect(body.items).toMatchObject([{ userId: staff.id, dueDate: '2026-10-15' }]);
  });

  it('pages through people who share a name', async () => {
    const { admin, addUser, addEvaluation, periodPath } = await createPeriodCompany(server);
    await addEvaluation(await addUser({ displayName: 'Kei' }));
    await addEvaluation(await addUser({ displayName: 'Kei' }));
    const path = `${periodPath}/participants?limit=1`;

    const first = await admin.api.get(path);
    const second = await admin.api.get(`${path}&cursor=${first.body.nextCursor}`);

    expect(second.body.items[0].id).not.toBe(first.body.items[0].id);
  });

  it('starts and shows a period in the same number of queries for any headcount', async () => {
    async function countPeriodQueries(staffCount: number) {
      const testCompany = await createPeriodCompany(server);
      const { admin, periodPath } = testCompany;
      await addStaff(testCompany, staffCount);
      return countQueries(async () => {
        await admin.api.post(`${periodPath}/evaluations`);
        await admin.api.get(periodPath);
      });
    }

    expect(await countPeriodQueries(60)).toBe(await countPeriodQueries(1));
  });
});
