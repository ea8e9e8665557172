import { buildDraftBody, buildPublishBody, getSetPath } from '../criteria/support.js';
import { buildFileForm } from '../support/api-client.js';
import { everyRole, type OperationCase, type OperationCases } from '../support/operations.js';

function buildSetCase(pathSuffix: string, body?: unknown): OperationCase {
  return {
    allowedRoles: ['admin'],
    otherCompany: 404,
    arrange: (testCompany) => ({ path: getSetPath(testCompany) + pathSuffix, body }),
  };
}

export const cases: OperationCases = {
  getCriteriaCoverage: {
    allowedRoles: ['manager', 'admin'],
    arrange: () => ({ path: '/criteria' }),
  },
  getMyCriteria: { allowedRoles: everyRole, arrange: () => ({ path: '/me/criteria' }) },
  getCriteriaTemplate: { allowedRoles: ['admin'], arrange: () => ({ path: '/criteria/template' }) },
  applyCriteriaTemplate: {
    allowedRoles: ['admin'],
    arrange: () => ({ path: '/criteria/template/apply' }),
  },
  exportCriteria: { allowedRoles: ['admin'], arrange: () => ({ path: '/criteria/export' }) },
  importCriteria: {
    allowedRoles: ['admin'],
    otherCompany: 422,
    arrange: ({ grade, course }) => ({
      path: '/criteria/import',
      body: buildFileForm(
        `Grade,Course,Title,Weight\n${grade.name},${course.name},Speed,100`,
        'criteria.csv',
      ),
    }),
  },
  getCriteriaSet: { ...buildSetCase(''), allowedRoles: ['manager', 'admin'] },
  publishCriteria: buildSetCase('', buildPublishBody(0)),
  listCriteriaHistory: buildSetCase('/versions'),
  saveCriteriaDraft: buildSetCase('/draft', buildDraftBody()),
  discardCriteriaDraft: buildSetCase('/draft'),
};
