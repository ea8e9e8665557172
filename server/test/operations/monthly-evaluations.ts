import {
  buildUniformScores,
  insertMonthlyEvaluation,
} from '../../dev/factories/monthly-evaluations.js';
import { addPeriod } from '../periods/period-company.js';
import { everyRole, type OperationCases } from '../support/operations.js';
import type { TestCompany } from '../support/test-company.js';

async function arrangeEvaluation(testCompany: TestCompany, createdAt: Date): Promise<string> {
  const { db, set, staff, manager } = await addPeriod(testCompany);
  const values = { userId: staff.id, evaluatorId: manager.id, month: '2027-02', createdAt };
  return `/monthly-evaluations/${(await insertMonthlyEvaluation(db, set, values)).id}`;
}

const lockedCreatedAt = new Date('2027-02-25T00:00:00Z');

export const cases: OperationCases = {
  listMonthlyEvaluations: {
    allowedRoles: everyRole,
    async arrange(testCompany) {
      await arrangeEvaluation(testCompany, lockedCreatedAt);
      return { path: '/monthly-evaluations' };
    },
  },
  getMonthlyRoster: {
    allowedRoles: ['manager', 'admin'],
    arrange: () => ({ path: '/monthly-evaluations/roster?month=2027-03' }),
  },
  createMonthlyEvaluation: {
    allowedRoles: ['manager', 'admin'],
    otherCompany: 422,
    async arrange(testCompany) {
      const { set, staff } = await addPeriod(testCompany);
      const body = { userId: staff.id, month: '2027-03', scores: buildUniformScores(set, 4) };
      return { path: '/monthly-evaluations', body };
    },
  },
  getMonthlyEvaluation: {
    allowedRoles: everyRole,
    otherCompany: 404,
    arrange: async (testCompany) => ({
      path: await arrangeEvaluation(testCompany, lockedCreatedAt),
    }),
  },
  updateMonthlyEvaluation: {
    allowedRoles: ['manager'],
    otherCompany: 404,
    arrange: async (testCompany) => ({
      path: await arrangeEvaluation(testCompany, testCompany.server.clock.now()),
      body: { note: 'Edited' },
    }),
  },
};
