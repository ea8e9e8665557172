import { evaluations } from '../evaluations/tables.js';
import { users } from '../users/tables.js';
import { courses, grades, stores } from './tables.js';

/** What differs between stores, grades and courses in the code that they share. */
export const unitKinds = {
  store: {
    table: stores,
    userColumn: users.storeId,
    recordColumns: [],
  },
  grade: {
    table: grades,
    userColumn: users.gradeId,
    recordColumns: [evaluations.gradeId],
  },
  course: {
    table: courses,
    userColumn: users.courseId,
    recordColumns: [evaluations.courseId],
  },
};

export type UnitKind = keyof typeof unitKinds;
