import { eq } from 'drizzle-orm';
import {
  insertCriteriaVersion,
  insertEvaluation,
  insertPeriod,
} from '../../dev/factories/evaluations.js';
import { buildUniformScores } from '../../dev/factories/monthly-evaluations.js';
import { getOnlyRow } from '../../src/db/queries.js';
import { evaluations, type Evaluation } from '../../src/modules/evaluations/tables.js';
import { notifications } from '../../src/modules/notifications/tables.js';
import { createTestCompany, type TestCompany } from '../support/test-company.js';
import type { TestServer } from '../support/test-server.js';

/** Adds published criteria and an open period, in which only the goal deadline has passed. */
export async function addPeriod(testCompany: TestCompany) {
  const { db, company, grade, course, admin, manager } = testCompany;
  const set = await insertCriteriaVersion(db, company, {
    gradeId: grade.id,
    courseId: course.id,
    authorId: admin.id,
  });
  const period = await insertPeriod(db, company);

  return {
    ...testCompany,
    set,
    period,
    periodPath: `/periods/${period.id}`,
    addEvaluation: (user: { id: string }, values: Partial<Evaluation> = {}) =>
      insertEvaluation(db, set, {
        periodId: period.id,
        userId: user.id,
        evaluatorId: manager.id,
        ...values,
      }),
    /** The values of an evaluation that waits for the admin, with `score` on every criterion. */
    buildFinalStage: (score: number) =>
      ({
        stage: 'final',
        selfScores: buildUniformScores(set, 3),
        selfWeightedScore: 3,
        firstScores: buildUniformScores(set, score),
        firstWeightedScore: score,
      }) as const,
    getEvaluation: async ({ id }: { id: string }) =>
      getOnlyRow(await db.select().from(evaluations).where(eq(evaluations.id, id))),
    async listNotificationTitles(user: { id: string }) {
      const rows = await db.select().from(notifications).where(eq(notifications.userId, user.id));
      return rows.map(({ title }) => title);
    },
  };
}

export async function createPeriodCompany(server: TestServer) {
  return addPeriod(await createTestCompany(server));
}

export type PeriodCompany = Awaited<ReturnType<typeof addPeriod>>;

export const periodInput = {
  name: 'Spring',
  start: '2027-04-01',
  end: '2027-09-30',
  goalDeadline: '2027-04-15',
  selfDeadline: '2027-09-16',
  firstDeadline: '2027-09-30',
};
