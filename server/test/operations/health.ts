import type { OperationCases } from '../support/operations.js';

export const cases: OperationCases = {
  getHealth: { allowedRoles: 'public', arrange: () => ({ path: '/health' }) },
};
