import { getOnlyRow } from '../../src/db/queries.js';
import { notifications } from '../../src/modules/notifications/tables.js';
import { everyRole, type OperationCases } from '../support/operations.js';
import type { TestCompany } from '../support/test-company.js';
import { TEST_INSTANT } from '../support/test-server.js';

async function insertStaffNotification({ db, staff }: TestCompany) {
  const values = {
    companyId: staff.companyId,
    userId: staff.id,
    title: 'Title',
    body: 'Body',
    subjectId: staff.id,
  };
  return getOnlyRow(
    await db
      .insert(notifications)
      .values({ ...values, subjectType: 'user', createdAt: new Date(TEST_INSTANT) })
      .returning(),
  );
}

export const cases: OperationCases = {
  listNotifications: {
    allowedRoles: everyRole,
    async arrange(testCompany) {
      await insertStaffNotification(testCompany);
      return { path: '/notifications' };
    },
  },
  markNotificationRead: {
    allowedRoles: ['staff'],
    otherCompany: 404,
    arrange: async (testCompany) => ({
      path: `/notifications/${(await insertStaffNotification(testCompany)).id}/read`,
    }),
  },
  markAllNotificationsRead: {
    allowedRoles: everyRole,
    arrange: () => ({ path: '/notifications/read', body: { createdUntil: TEST_INSTANT } }),
  },
  updateNotificationSettings: {
    allowedRoles: everyRole,
    arrange: () => ({ path: '/me/notification-settings', body: { pushToken: 'device-token' } }),
  },
};
