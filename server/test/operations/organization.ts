import { insertCourse, insertGrade, insertStore } from '../../dev/factories/organization.js';
import { everyRole, type OperationCases } from '../support/operations.js';

const insertUnit = { store: insertStore, grade: insertGrade, course: insertCourse };

function buildUnitCases(kind: keyof typeof insertUnit, noun: string): OperationCases {
  const path = `/${kind}s`;
  return {
    [`list${noun}s`]: { allowedRoles: everyRole, arrange: () => ({ path }) },
    [`create${noun}`]: {
      allowedRoles: ['admin'],
      arrange: () => ({ path, body: { name: 'New' } }),
    },
    [`get${noun}`]: {
      allowedRoles: ['admin'],
      otherCompany: 404,
      arrange: (testCompany) => ({ path: `${path}/${testCompany[kind].id}` }),
    },
    [`update${noun}`]: {
      allowedRoles: ['admin'],
      otherCompany: 404,
      arrange: (testCompany) => ({
        path: `${path}/${testCompany[kind].id}`,
        body: { name: 'Renamed' },
      }),
    },
    [`reorder${noun}s`]: {
      allowedRoles: ['admin'],
      otherCompany: 422,
      arrange: (testCompany) => ({ path: `${path}/order`, body: { ids: [testCompany[kind].id] } }),
    },
    [`delete${noun}`]: {
      allowedRoles: ['admin'],
      otherCompany: 404,
      arrange: async ({ db, company }) => ({
        path: `${path}/${(await insertUnit[kind](db, company)).id}`,
      }),
    },
  };
}

export const cases: OperationCases = {
  getOrganization: { allowedRoles: everyRole, arrange: () => ({ path: '/organization' }) },
  listTimeZones: { allowedRoles: everyRole, arrange: () => ({ path: '/time-zones' }) },
  ...buildUnitCases('store', 'Store'),
  ...buildUnitCases('grade', 'Grade'),
  ...buildUnitCases('course', 'Course'),
};
