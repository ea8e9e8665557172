import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { companies, stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import type { CurrentUser } from './schemas.js';

export async function getCurrentUser({ db }: Context, userId: string): Promise<CurrentUser> {
  return getOnlyRow(
    await db
      .select({
        id: users.id,
        email: users.email,
        displayName: users.displayName,
        role: users.role,
        status: users.status,
        companyId: users.companyId,
        companyName: companies.name,
        companyTimeZone: companies.timeZone,
        storeId: users.storeId,
        storeName: stores.name,
        timeZone: sql<string>`coalesce(${stores.timeZone}, ${companies.timeZone})`,
        gradeId: users.gradeId,
        courseId: users.courseId,
        emailNotificationsEnabled: users.emailNotificationsEnabled,
      })
      .from(users)
      .innerJoin(companies, eq(companies.id, users.companyId))
      .leftJoin(stores, eq(stores.id, users.storeId))
      .where(eq(users.id, userId)),
  );
}
