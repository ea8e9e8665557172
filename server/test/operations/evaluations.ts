import { buildDraftContent } from '../../dev/factories/evaluations.js';
import { addEvaluation, validGoals } from '../evaluations/evaluation-fixture.js';
import { everyRole, type OperationCases } from '../support/operations.js';

export const cases: OperationCases = {
  listEvaluations: {
    allowedRoles: everyRole,
    async arrange(testCompany) {
      await addEvaluation(testCompany);
      return { path: '/evaluations' };
    },
  },
  getEvaluation: {
    allowedRoles: everyRole,
    otherCompany: 404,
    arrange: async (testCompany) => ({ path: (await addEvaluation(testCompany)).path }),
  },
  saveEvaluationDraft: {
    allowedRoles: ['staff'],
    otherCompany: 404,
    arrange: async (testCompany) => ({
      path: `${(await addEvaluation(testCompany)).path}/draft`,
      body: {
        stage: 'goals',
        content: buildDraftContent({ goals: validGoals }),
        versionVector: { phone: 1 },
      },
    }),
  },
  submitEvaluation: {
    allowedRoles: ['staff'],
    otherCompany: 404,
    async arrange(testCompany) {
      const evaluation = await addEvaluation(testCompany);
      return { path: `${evaluation.path}/submit`, body: await evaluation.buildSubmitBody() };
    },
  },
  sendBackEvaluation: {
    allowedRoles: ['manager', 'admin'],
    otherCompany: 404,
    async arrange(testCompany) {
      const evaluation = await addEvaluation(testCompany, { stage: 'self' });
      const body = { ...(await evaluation.getExpectedState()), reason: 'Add a second goal' };
      return { path: `${evaluation.path}/send-back`, body };
    },
  },
};
