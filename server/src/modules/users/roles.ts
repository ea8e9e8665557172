import { and, eq, or, type SQL } from 'drizzle-orm';
import { users, type Role } from './tables.js';

/** As spreadsheets show them. */
export const roleLabels: Record<Role, string> = {
  staff: 'Staff',
  manager: 'Manager',
  admin: 'Administrator',
};

export function isStoreRequired(role: Role): boolean {
  return role !== 'admin';
}

/** The active users who manage the store: its managers and the company's admins. */
export function matchStoreManagers(companyId: string, storeId: string): SQL | undefined {
  return and(
    eq(users.companyId, companyId),
    eq(users.status, 'active'),
    or(eq(users.role, 'admin'), and(eq(users.role, 'manager'), eq(users.storeId, storeId))),
  );
}
