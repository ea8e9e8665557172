import { generateEmail, inviteStaff, PASSWORD } from '../support/access.js';
import { buildFileForm } from '../support/api-client.js';
import type { OperationCase, OperationCases } from '../support/operations.js';

function buildInviteCase(pathSuffix: string): OperationCase {
  return {
    allowedRoles: ['admin'],
    otherCompany: 404,
    arrange: async (testCompany) => ({
      path: `/invites/${(await inviteStaff(testCompany)).id}${pathSuffix}`,
    }),
  };
}

export const cases: OperationCases = {
  getInvite: buildInviteCase(''),
  resendInvite: buildInviteCase('/resend'),
  revokeInvite: buildInviteCase('/revoke'),
  createInviteLink: buildInviteCase('/link'),
  listInvites: {
    allowedRoles: ['admin'],
    async arrange(testCompany) {
      await inviteStaff(testCompany);
      return { path: `/invites?status=not_joined&search=example&storeId=${testCompany.store.id}` };
    },
  },
  createInvite: {
    allowedRoles: ['admin'],
    otherCompany: 422,
    arrange: ({ store, grade, course }) => ({
      path: '/invites',
      body: {
        email: generateEmail(),
        displayName: 'Mina Sato',
        role: 'staff',
        storeId: store.id,
        gradeId: grade.id,
        courseId: course.id,
      },
    }),
  },
  resendInvites: {
    allowedRoles: ['admin'],
    otherCompany: 422,
    arrange: ({ store }) => ({
      path: '/invites/resend',
      body: { status: 'expired', storeId: store.id, search: 'example' },
    }),
  },
  downloadInviteTemplate: {
    allowedRoles: ['admin'],
    arrange: () => ({ path: '/invites/import-template' }),
  },
  importInvites: {
    allowedRoles: ['admin'],
    otherCompany: 422,
    arrange: ({ store }) => ({
      path: `/invites/import?dryRun=false&defaultStoreId=${store.id}`,
      body: buildFileForm(`E-mail\n${generateEmail()}`, 'people.csv'),
    }),
  },
  previewInvite: {
    allowedRoles: 'public',
    arrange: async (testCompany) => ({
      path: '/invites/preview',
      body: { token: (await inviteStaff(testCompany)).token },
    }),
  },
  acceptInvite: {
    allowedRoles: 'public',
    arrange: async (testCompany) => ({
      path: '/invites/accept',
      body: {
        token: (await inviteStaff(testCompany)).token,
        password: PASSWORD,
        displayName: 'Mina Sato',
      },
    }),
  },
};
