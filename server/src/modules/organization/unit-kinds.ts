import { evaluations } from '../evaluations/tables.js';
import { hygieneChecks } from '../hygiene/tables.js';
import { knowledgePosts } from '../learning/tables.js';
import { monthlyEvaluations } from '../monthly-evaluations/tables.js';
import { shiftMonths } from '../shifts/tables.js';
import { careerEntries, users } from '../users/tables.js';
import { courses, grades, stores } from './tables.js';

/** What differs between stores, grades and courses in the code that they share. */
export const unitKinds = {
  store: {
    table: stores,
    userColumn: users.storeId,
    recordColumns: [
      shiftMonths.storeId,
      hygieneChecks.storeId,
      knowledgePosts.storeId,
      careerEntries.storeId,
    ],
  },
  grade: {
    table: grades,
    userColumn: users.gradeId,
    recordColumns: [evaluations.gradeId, monthlyEvaluations.gradeId],
  },
  course: {
    table: courses,
    userColumn: users.courseId,
    recordColumns: [evaluations.courseId, monthlyEvaluations.courseId],
  },
};

export type UnitKind = keyof typeof unitKinds;
