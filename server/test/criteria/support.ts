import {
  buildCriteria,
  insertCriteriaVersion,
  insertEvaluation,
  insertPeriod,
} from '../../dev/factories/evaluations.js';
import type { CriteriaVersion } from '../../src/modules/criteria/tables.js';
import type { evaluations } from '../../src/modules/evaluations/tables.js';
import { createTestCompany, type TestCompany } from '../support/test-company.js';
import type { TestServer } from '../support/test-server.js';

export function getSetPath({ grade, course }: Record<'grade' | 'course', { id: string }>): string {
  return `/grades/${grade.id}/courses/${course.id}/criteria`;
}

export function insertSet(
  { db, company, grade, course, admin }: TestCompany,
  values: Partial<CriteriaVersion> = {},
) {
  return insertCriteriaVersion(db, company, {
    gradeId: grade.id,
    courseId: course.id,
    authorId: admin.id,
    ...values,
  });
}

export async function createCompanyWithoutSet(server: TestServer) {
  const testCompany = await createTestCompany(server);
  return { ...testCompany, path: getSetPath(testCompany) };
}

/** A company whose only set is at version 1, weighted 60/40. */
export async function createCompanyWithSet(server: TestServer) {
  const testCompany = await createCompanyWithoutSet(server);
  return { ...testCompany, published: await insertSet(testCompany) };
}

/** Inserts an evaluation of `staff` in a period of its own. */
export async function insertStaffEvaluation(
  { db, company, staff, manager, published }: TestCompany & { published: CriteriaVersion },
  values: Partial<typeof evaluations.$inferInsert> = {},
  periodValues: Parameters<typeof insertPeriod>[2] = {},
) {
  const period = await insertPeriod(db, company, periodValues);
  return insertEvaluation(db, published, {
    periodId: period.id,
    userId: staff.id,
    evaluatorId: manager.id,
    ...values,
  });
}

export function buildPublishBody(expectedVersion: number, weights = [70, 30]) {
  return { expectedVersion, criteria: buildCriteria(weights) };
}

export function buildDraftBody(weights = [10, 20]) {
  return { baseVersion: 1, criteria: buildCriteria(weights) };
}
