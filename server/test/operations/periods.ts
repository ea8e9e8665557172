import type { Role } from '../../src/modules/users/tables.js';
import { addPeriod, periodInput, type PeriodCompany } from '../periods/period-company.js';
import {
  everyRole,
  type OperationCase,
  type OperationCases,
  type OperationRequest,
} from '../support/operations.js';

function buildCase(
  allowedRoles: Role[],
  arrange: (company: PeriodCompany) => OperationRequest | Promise<OperationRequest>,
): OperationCase {
  return {
    allowedRoles,
    otherCompany: 404,
    arrange: async (testCompany) => arrange(await addPeriod(testCompany)),
  };
}

function buildPeriodCase(allowedRoles: Role[], pathSuffix: string, body?: unknown): OperationCase {
  return buildCase(allowedRoles, ({ periodPath }) => ({ path: periodPath + pathSuffix, body }));
}

function buildEvaluationCase(action: string): OperationCase {
  return buildCase(['admin'], async ({ addEvaluation, staff }) => ({
    path: `/evaluations/${(await addEvaluation(staff)).id}/${action}`,
  }));
}

export const cases: OperationCases = {
  listPeriods: { allowedRoles: everyRole, arrange: () => ({ path: '/periods' }) },
  createPeriod: {
    allowedRoles: ['admin'],
    arrange: () => ({ path: '/periods', body: periodInput }),
  },
  getPeriod: buildPeriodCase(['manager', 'admin'], ''),
  updatePeriod: buildPeriodCase(['admin'], '', { name: 'Renamed' }),
  deletePeriod: buildPeriodCase(['admin'], ''),
  closePeriod: buildPeriodCase(['admin'], '/close'),
  reopenPeriod: buildPeriodCase(['admin'], '/reopen'),
  listPeriodCandidates: buildPeriodCase(['admin'], '/candidates?group=included'),
  enrollPeriodPeople: buildPeriodCase(['admin'], '/evaluations'),
  listPeriodParticipants: buildPeriodCase(['manager', 'admin'], '/participants'),
  listPeriodEvaluators: buildPeriodCase(['admin'], '/evaluators'),
  sendPeriodReminders: buildPeriodCase(['manager', 'admin'], '/reminders', {}),
  reassignEvaluations: buildCase(
    ['admin'],
    async ({ periodPath, addEvaluation, staff, admin }) => ({
      path: `${periodPath}/reassign`,
      body: { evaluationIds: [(await addEvaluation(staff)).id], evaluatorId: admin.id },
    }),
  ),
  getPeriodCalibration: buildPeriodCase(['admin'], '/calibration'),
  previewPeriodFinalization: buildPeriodCase(['admin'], '/finalization'),
  finalizePeriodEvaluations: buildCase(['admin'], async (company) => {
    const { id, version } = await company.addEvaluation(company.staff, company.buildFinalStage(4));
    return {
      path: `${company.periodPath}/finalization`,
      body: { evaluations: [{ id, expectedVersion: version }] },
    };
  }),
  exportPeriod: buildPeriodCase(['admin'], '/export'),
  cancelEvaluation: buildEvaluationCase('cancel'),
  restoreEvaluation: buildEvaluationCase('restore'),
};
