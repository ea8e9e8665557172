import { everyRole, type OperationCases } from '../support/operations.js';

export const cases: OperationCases = {
  getHome: { allowedRoles: everyRole, arrange: () => ({ path: '/home' }) },
};
