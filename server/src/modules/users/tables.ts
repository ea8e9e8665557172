import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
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
    index().on(table.gradeId),
    index().on(table.courseId),
    index().on(table.companyId, table.role),
    index().on(table.companyId, table.status, table.id),
    // Gives the order of evaluations, the monthly roster, a period's participants and a video's viewers.
    index().on(table.companyId, table.displayName, table.id),
    // Two indexes give the list's order, and two find a rare name without scanning the company.
    index().on(table.companyId, table.searchText, table.id),
    index().on(table.storeId, table.searchText, table.id),
    // A short pending list lets an import merge its entries in bulk, and costs a search little to scan.
    index('users_search_trigram_index')
      .using('gin', table.searchText.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: 256 }),
    // Serves searches too short for a trigram, as most Japanese and Chinese names are.
    index('users_search_character_index')
      .using('gin', sql`string_to_array(${table.searchText}, null)`)
      .with({ gin_pending_list_limit: 256 }),
  ],
);

const userRecordColumns = () => ({
  id: idColumn(),
  companyId: uuid().notNull(),
  userId: uuid().notNull(),
  createdAt: instantColumn().notNull(),
});

/** Every kind but `manual` is written by the server. */
export const careerEntryKindEnum = pgEnum('career_entry_kind', [
  'joined',
  'transfer',
  'promotion',
  'grade_change',
  'course_change',
  'manual',
]);

export const careerEntries = pgTable(
  'career_entries',
  {
    ...userRecordColumns(),
    kind: careerEntryKindEnum().notNull(),
    from: date().notNull(),
    to: date(),
    storeId: uuid(),
    text: text().notNull(),
  },
  (table) => [
    check('career_entries_dates_in_order', sql`${table.from} <= ${table.to}`),
    referenceInCompany(table, table.userId, users),
    referenceInCompany(table, table.storeId, stores),
    index().on(table.userId),
    index().on(table.storeId),
  ],
);

export const qualifications = pgTable(
  'qualifications',
  { ...userRecordColumns(), name: text().notNull(), obtained: date().notNull(), expires: date() },
  (table) => [
    check('qualifications_dates_in_order', sql`${table.obtained} <= ${table.expires}`),
    referenceInCompany(table, table.userId, users),
    index().on(table.userId, table.expires),
    index().on(table.companyId, table.expires),
  ],
);

export const interviews = pgTable(
  'interviews',
  {
    ...userRecordColumns(),
    interviewerId: uuid().notNull(),
    /** Who edited the interview last. Null until the first edit. */
    editorId: uuid(),
    date: date().notNull(),
    topic: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    referenceInCompany(table, table.userId, users),
    referenceInCompany(table, table.interviewerId, users),
    referenceInCompany(table, table.editorId, users),
    index().on(table.userId, table.date),
  ],
);

export type User = typeof users.$inferSelect;
export type Role = User['role'];
