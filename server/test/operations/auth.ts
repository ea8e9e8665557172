import { eq } from 'drizzle-orm';
import { HOUR_MS } from '../../src/dates.js';
import { matchAnyId } from '../../src/db/queries.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { passwordResets, sessions } from '../../src/modules/auth/tables.js';
import { generateToken, hashToken } from '../../src/modules/auth/tokens.js';
import { users } from '../../src/modules/users/tables.js';
import { addUserWithPassword, NEW_PASSWORD, PASSWORD } from '../support/access.js';
import { everyRole, type OperationCases } from '../support/operations.js';
import type { TestCompany } from '../support/test-company.js';

async function insertResetToken({ db, server, company, staff }: TestCompany): Promise<string> {
  const token = generateToken();
  await db.insert(passwordResets).values({
    companyId: company.id,
    userId: staff.id,
    tokenHash: hashToken(token),
    expiresAt: new Date(server.clock.now().getTime() + HOUR_MS),
  });
  return token;
}

export const cases: OperationCases = {
  logIn: {
    allowedRoles: 'public',
    async arrange(testCompany) {
      const { email } = await addUserWithPassword(testCompany);
      return { path: '/auth/login', body: { email, password: PASSWORD } };
    },
  },
  requestPasswordReset: {
    allowedRoles: 'public',
    arrange: ({ staff }) => ({ path: '/auth/forgot-password', body: { email: staff.email } }),
  },
  previewPasswordReset: {
    allowedRoles: 'public',
    arrange: async (testCompany) => ({
      path: '/auth/reset-password/preview',
      body: { token: await insertResetToken(testCompany) },
    }),
  },
  resetPassword: {
    allowedRoles: 'public',
    arrange: async (testCompany) => ({
      path: '/auth/reset-password',
      body: { token: await insertResetToken(testCompany), password: NEW_PASSWORD },
    }),
  },
  changePassword: {
    allowedRoles: everyRole,
    // The body holds this company's password, which is wrong for anyone else.
    otherCompany: 422,
    async arrange({ db, admin, manager, staff }) {
      await db
        .update(users)
        .set({ passwordHash: await hashPassword(PASSWORD) })
        .where(matchAnyId(users.id, [admin.id, manager.id, staff.id]));
      return {
        path: '/auth/change-password',
        body: { currentPassword: PASSWORD, password: NEW_PASSWORD },
      };
    },
  },
  logOut: { allowedRoles: everyRole, arrange: () => ({ path: '/auth/logout' }) },
  getCurrentUser: { allowedRoles: everyRole, arrange: () => ({ path: '/me' }) },
  listDevices: { allowedRoles: everyRole, arrange: () => ({ path: '/me/devices' }) },
  signOutOtherDevices: {
    allowedRoles: everyRole,
    arrange: () => ({ path: '/auth/logout-others' }),
  },
  signOutDevice: {
    // The session is the staff member's, so nobody else may end it.
    allowedRoles: ['staff'],
    otherCompany: 404,
    async arrange({ db, staff }) {
      const [session] = await db.select().from(sessions).where(eq(sessions.userId, staff.id));
      return { path: `/me/devices/${session?.id}` };
    },
  },
};
