import {
  insertCriteriaVersion,
  insertEvaluation,
  insertPeriod,
} from '../../dev/factories/evaluations.js';
import { insertGrade } from '../../dev/factories/organization.js';
import type { evaluations } from '../../src/modules/evaluations/tables.js';
import type { TestCompany } from '../support/test-company.js';

/** An evaluation in an open period of its own: by default of the company's staff user, by its manager. */
export async function arrangeEvaluation(
  { db, company, course, admin, manager, staff }: TestCompany,
  values: Partial<typeof evaluations.$inferInsert> = {},
) {
  const criteriaVersion = await insertCriteriaVersion(db, company, {
    gradeId: (await insertGrade(db, company)).id,
    courseId: course.id,
    authorId: admin.id,
  });
  return insertEvaluation(db, criteriaVersion, {
    periodId: (await insertPeriod(db, company)).id,
    userId: staff.id,
    evaluatorId: manager.id,
    ...values,
  });
}
