import { eq } from 'drizzle-orm';
import {
  buildCriteria,
  insertCriteriaVersion,
  insertEvaluation,
  insertPeriod,
} from '../../dev/factories/evaluations.js';
import { getOnlyRow } from '../../src/db/queries.js';
import { evaluations, stageEnum, type Stage } from '../../src/modules/evaluations/tables.js';
import { createTestCompany, type TestCompany, type TestUser } from '../support/test-company.js';
import type { TestServer } from '../support/test-server.js';

interface EvaluationOptions {
  /** Reached by submitting each earlier step through the API. */
  stage?: Stage;
  weights?: number[];
  /** Defaults to the company's staff member. */
  subject?: TestUser;
  /** Defaults to the company's manager. */
  evaluator?: TestUser;
}

export const validGoals = [{ text: 'Run the grill alone', weight: 100 }];

export async function addEvaluation(testCompany: TestCompany, options: EvaluationOptions = {}) {
  const { db, company, grade, course, admin, staff, manager } = testCompany;
  const { stage = 'goals', weights = [60, 40], subject = staff, evaluator = manager } = options;
  const criteria = buildCriteria(weights);
  const criteriaVersion = await insertCriteriaVersion(db, company, {
    gradeId: grade.id,
    courseId: course.id,
    authorId: admin.id,
    criteria,
  });
  const period = await insertPeriod(db, company);
  const { id } = await insertEvaluation(db, criteriaVersion, {
    periodId: period.id,
    userId: subject.id,
    evaluatorId: evaluator.id,
  });
  const path = `/evaluations/${id}`;

  const getRow = async () =>
    getOnlyRow(await db.select().from(evaluations).where(eq(evaluations.id, id)));
  /** Maps `values` onto the criteria in order. */
  const buildScores = (...values: number[]) =>
    Object.fromEntries(values.map((value, index) => [criteria[index]?.id, value]));

  async function getExpectedState() {
    const row = await getRow();
    return { expectedStage: row.stage, expectedVersion: row.version };
  }

  /** A body that is valid for the current stage. Its comment is "<stage> comment". */
  async function buildSubmitBody(overrides: object = {}) {
    const state = await getExpectedState();
    const scores = buildScores(...weights.map(() => 3));
    const comment = `${state.expectedStage} comment`;
    return { ...state, goals: validGoals, scores, comment, ...overrides };
  }

  async function submit(user: TestUser, overrides?: object) {
    return user.api.post(`${path}/submit`, await buildSubmitBody(overrides));
  }

  async function sendBack(user: TestUser, reason = 'Please look again') {
    return user.api.post(`${path}/send-back`, { ...(await getExpectedState()), reason });
  }

  const stageActors = [subject, subject, evaluator, admin];
  for (const user of stageActors.slice(0, stageEnum.enumValues.indexOf(stage))) await submit(user);

  return {
    id,
    path,
    period,
    criteria,
    criteriaVersion,
    getRow,
    buildScores,
    getExpectedState,
    buildSubmitBody,
    submit,
    sendBack,
  };
}

/** A new company with one evaluation of its staff member. */
export async function createEvaluationFixture(server: TestServer, options?: EvaluationOptions) {
  const testCompany = await createTestCompany(server);
  return { ...testCompany, evaluation: await addEvaluation(testCompany, options) };
}

/** What the evaluated person's responses hold before `done`. */
export const hiddenFromSubject = {
  firstScores: null,
  firstWeightedScore: null,
  finalScores: null,
  weightedScore: null,
  defaultRating: null,
  finalRating: null,
  ratingNote: null,
};
