import { describe, expect, it } from 'vitest';
import {
  insertCriteriaVersion,
  insertEvaluation,
  insertPeriod,
} from '../../dev/factories/evaluations.js';
import { insertCompany, insertStore, insertUser } from '../../dev/factories/organization.js';
import { createContext } from '../../src/context.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { homeSchema } from '../../src/modules/home/schemas.js';
import { createApiClient } from '../support/api-client.js';
import { countQueries } from '../support/count-queries.js';
import { createTestCompany, type TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function getHome(user: Pick<TestUser, 'api'>) {
  return homeSchema.parse((await user.api.get('/home')).body);
}

async function findTask(user: TestUser, kind: string) {
  return (await getHome(user)).tasks.find((task) => task.kind === kind);
}

async function createCompanyWithPeriod(periodValues = {}) {
  const testCompany = await createTestCompany(server);
  const { db, company, grade, course, admin, manager, staff } = testCompany;
  const period = await insertPeriod(db, company, periodValues);
  const criteriaVersion = await insertCriteriaVersion(db, company, {
    gradeId: grade.id,
    courseId: course.id,
    authorId: admin.id,
  });
  const addEvaluation = (values: Partial<Parameters<typeof insertEvaluation>[2]>) =>
    insertEvaluation(db, criteriaVersion, {
      periodId: period.id,
      userId: staff.id,
      evaluatorId: manager.id,
      ...values,
    });
  return { ...testCompany, period, criteriaVersion, addEvaluation };
}

describe('evaluation tasks', () => {
  it.each([
    ['goals', ['staff']],
    ['self', ['staff']],
    ['first', ['manager']],
    ['final', ['admin']],
    ['done', []],
  ] as const)('shows stage=%s to %j only', async (stage, expectedRoles) => {
    const testCompany = await createCompanyWithPeriod();
    const evaluation = await testCompany.addEvaluation({ stage });

    const roles = [];
    for (const role of ['staff', 'manager', 'admin'] as const) {
      if ((await findTask(testCompany[role], stage))?.subjectId === evaluation.id) roles.push(role);
    }

    expect(roles).toEqual(expectedRoles);
  });

  it('counts the evaluations that wait on an evaluator as the evaluation list does', async () => {
    const { manager, addUser, addEvaluation } = await createCompanyWithPeriod();
    await addEvaluation({ stage: 'first' });
    await addEvaluation({ stage: 'first', userId: (await addUser()).id });
    await addEvaluation({
      stage: 'first',
      userId: (await addUser()).id,
      cancelledAt: server.clock.now(),
    });

    const task = await findTask(manager, 'first');

    expect(task?.totalCount).toBe(2);
    expect((await manager.api.get('/evaluations')).body.counts.actorTurn).toBe(2);
  });

  it('shows nothing from a closed period', async () => {
    const { staff, addEvaluation } = await createCompanyWithPeriod({ status: 'closed' });
    await addEvaluation({ stage: 'self' });

    expect((await getHome(staff)).tasks).toEqual([]);
  });

  it('does not ask an admin to finalize their own evaluation', async () => {
    const { admin, addEvaluation } = await createCompanyWithPeriod();
    await addEvaluation({ stage: 'final', userId: admin.id });

    expect(await findTask(admin, 'final')).toBeUndefined();
  });

  it('tells an admin about people with criteria who are missing from the running period', async () => {
    const { admin, period, addUser, addEvaluation } = await createCompanyWithPeriod();
    await addEvaluation({});
    await addUser({ gradeId: null });
    await addUser({ status: 'invited' });

    expect(await findTask(admin, 'missing_participants')).toMatchObject({
      subjectId: period.id,
      totalCount: 1,
    });
  });

  it("counts a manager's monthly evaluations as the roster does", async () => {
    const { manager, staff, addUser, criteriaVersion } = await createCompanyWithPeriod();
    await addUser();
    await addUser({ gradeId: null });
    const scores = Object.fromEntries(criteriaVersion.criteria.map(({ id }) => [id, 3]));
    await manager.api.post('/monthly-evaluations', {
      userId: staff.id,
      month: '2027-03',
      scores,
      note: '',
    });

    const task = await findTask(manager, 'monthly_evaluations');

    expect(task).toMatchObject({
      name: '2027-03',
      dueDate: '2027-03-31',
      doneCount: 1,
      totalCount: 2,
    });
    expect((await manager.api.get('/monthly-evaluations/roster?month=2027-03')).body).toMatchObject(
      { doneCount: 1, toDoCount: 1 },
    );
  });
});

describe('shifts', () => {
  async function createCompanyWithShift(prefDeadline: string) {
    const testCompany = await createTestCompany(server);
    const { manager, staff, store } = testCompany;
    const { body: month } = await manager.api.post('/shift-months', {
      storeId: store.id,
      month: '2027-03',
      prefDeadline,
    });
    const shift = {
      shiftMonthId: month.id,
      userId: staff.id,
      date: '2027-03-10',
      start: '09:00',
      end: '15:00',
      position: 'Grill',
    };
    await manager.api.post('/shifts', shift);
    return { ...testCompany, month };
  }

  it.each([
    ['2027-03-11T04:59:00Z', true],
    ['2027-03-11T05:00:00Z', false],
  ])(
    "at %s, asks for preferences due March 10 in the store's zone: %s",
    async (instant, isExpected) => {
      const { staff } = await createCompanyWithShift('2027-03-10');
      server.clock.set(instant);

      expect((await findTask(staff, 'shift_preferences')) !== undefined).toBe(isExpected);
    },
  );

  it('asks the manager to confirm a month once its deadline has passed', async () => {
    const { manager, month } = await createCompanyWithShift('2027-02-20');

    expect(await findTask(manager, 'shift_board')).toMatchObject({ subjectId: month.id });
  });

  it('asks the manager of a store with a shift set-up to open next month', async () => {
    const { manager, store } = await createCompanyWithShift('2027-02-20');
    await manager.api.put(`/stores/${store.id}/shift-setup`, { slots: [], positions: ['Grill'] });

    expect(await findTask(manager, 'open_shift_month')).toMatchObject({ name: '2027-04' });
  });

  it('hides the shifts of an unconfirmed month', async () => {
    const { staff } = await createCompanyWithShift('2027-02-20');

    expect((await getHome(staff)).shifts).toEqual([]);
  });

  it('shows a running shift of a confirmed month', async () => {
    const { manager, staff, month } = await createCompanyWithShift('2027-02-20');

    await manager.api.post(`/shift-months/${month.id}/confirm`);

    expect((await getHome(staff)).shifts).toMatchObject([{ start: '09:00', minuteCount: 360 }]);
  });
});

describe('hygiene', () => {
  async function createCompanyWithFlaggedCheck() {
    const testCompany = await createCompanyWithPeriod();
    const { admin, staff, store } = testCompany;
    const { body: template } = await admin.api.put(`/stores/${store.id}/hygiene-template`, {
      items: [{ label: 'Sinks' }],
    });
    const results = { [template.items[0].id]: { ok: false, note: 'No soap' } };
    await staff.api.post('/hygiene-checks', { storeId: store.id, date: '2027-03-10', results });
    return testCompany;
  }

  it.each([
    ['2027-03-11T09:59:00Z', false],
    ['2027-03-11T10:00:00Z', true],
  ])('at %s, with the cutoff at 05:00, asks for a new check: %s', async (instant, isExpected) => {
    const { staff } = await createCompanyWithFlaggedCheck();
    server.clock.set(instant);

    expect((await findTask(staff, 'hygiene_check')) !== undefined).toBe(isExpected);
  });

  it('orders unresolved flags first, then by due date', async () => {
    const { manager, addEvaluation } = await createCompanyWithFlaggedCheck();
    await addEvaluation({ stage: 'first' });

    const { tasks } = await getHome(manager);

    expect(tasks.map(({ kind }) => kind)).toEqual([
      'hygiene_flags',
      'first',
      'monthly_evaluations',
    ]);
  });
});

describe('qualifications', () => {
  it.each([
    ['2027-04-10', false],
    ['2027-04-09', true],
    ['2027-03-09', true],
  ])(
    'for expires=%s, tells the person, their manager and the admin: %s',
    async (expires, isExpected) => {
      const { admin, manager, staff } = await createTestCompany(server);
      await admin.api.post(`/users/${staff.id}/qualifications`, {
        name: 'First aid',
        obtained: '2025-01-01',
        expires,
      });

      const tasks = [
        await findTask(staff, 'own_qualification'),
        await findTask(manager, 'team_qualifications'),
        await findTask(admin, 'team_qualifications'),
      ];

      expect(tasks.map(Boolean)).toEqual([isExpected, isExpected, isExpected]);
    },
  );
});

describe('overview', () => {
  it('covers one store for a manager and the company for an admin', async () => {
    const { db, company, admin, manager, addUser, addEvaluation } = await createCompanyWithPeriod();
    const otherStoreUser = await addUser({ storeId: (await insertStore(db, company)).id });
    await addEvaluation({ stage: 'goals' });
    await addEvaluation({ stage: 'done', userId: otherStoreUser.id, evaluatorId: admin.id });

    expect((await getHome(manager)).overview?.periods).toMatchObject([
      { stageCounts: { goals: 1, done: 0 }, overdueCount: 1 },
    ]);
    expect((await getHome(admin)).overview?.periods).toMatchObject([
      { stageCounts: { goals: 1, done: 1 } },
    ]);
  });

  it('is left out for staff', async () => {
    const { staff } = await createTestCompany(server);

    expect(Object.keys(await getHome(staff))).toEqual(['tasks', 'shifts', 'posts', 'unreadCount']);
  });
});

it("lists every set-up step as open for a new company's admin", async () => {
  const admin = await insertUser(server.db, await insertCompany(server.db), { role: 'admin' });
  const api = createApiClient(
    server.url,
    await createSession(createContext(server.dependencies), admin),
  );

  const { setup } = await getHome({ api });

  expect(setup).toEqual({
    stores: false,
    grades: false,
    criteria: false,
    invites: false,
    period: false,
  });
});

it('takes one query besides the session lookup', async () => {
  const { admin } = await createCompanyWithPeriod();

  expect(await countQueries(() => admin.api.get('/home'))).toBe(2);
});
