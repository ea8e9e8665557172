import { hashPassword } from '../../src/modules/auth/passwords.js';
import { everyRole, type OperationCases } from '../support/operations.js';

export const cases: OperationCases = {
  logIn: {
    allowedRoles: 'public',
    async arrange({ addUser }) {
      const password = 'tomato-ladle-27';
      const { email } = await addUser({ passwordHash: await hashPassword(password) });
      return { path: '/auth/login', body: { email, password } };
    },
  },
  logOut: { allowedRoles: everyRole, arrange: () => ({ path: '/auth/logout' }) },
  getCurrentUser: { allowedRoles: everyRole, arrange: () => ({ path: '/me' }) },
};
