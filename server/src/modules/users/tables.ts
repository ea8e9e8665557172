import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import {
  declareCompanyKey,
  idColumn,
  instantColumn,
  referenceInCompany,
} from '../../db/columns.js';
import { companies, courses, grades, stores } from '../organization/tables.js';

export const roleEnum = pgEnum('role', ['staff', 'manager', 'admin']);
export const userStatusEnum = pgEnum('user_status', ['invited', 'active', 'disabled']);

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    email: text().notNull(),
    displayName: text().notNull(),
    role: roleEnum().notNull(),
    status: userStatusEnum().notNull(),
    storeId: uuid(),
    gradeId: uuid(),
    courseId: uuid(),
    /** Null until the invite is accepted. */
    passwordHash: text(),
    joinedAt: instantColumn(),
    pushToken: text(),
    emailNotificationsEnabled: boolean().notNull().default(true),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_for_search(display_name || ' ' || email)`),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    declareCompanyKey(table),
    unique('users_email_unique').on(table.email, table.companyId),
    referenceInCompany(table, table.storeId, stores),
    referenceInCompany(table, table.gradeId, grades),
    referenceInCompany(table, table.courseId, courses),
    index().on(table.storeId),
  ],
);

export type User = typeof users.$inferSelect;
export type Role = User['role'];
