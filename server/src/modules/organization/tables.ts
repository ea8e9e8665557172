import { sql } from 'drizzle-orm';
import {
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import {
  declareCompanyKey,
  idColumn,
  instantColumn,
  referenceInCompany,
} from '../../db/columns.js';
import { users } from '../users/tables.js';

export const companies = pgTable('companies', {
  id: idColumn(),
  name: text().notNull(),
  timeZone: text().notNull(),
  createdAt: instantColumn().notNull(),
});

/** Stores, grades and courses are the company's units: named, ordered and archivable. */
const unitColumns = () => ({
  id: idColumn(),
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
  name: text().notNull(),
  order: integer().notNull(),
  archivedAt: instantColumn(),
});

export const stores = pgTable(
  'stores',
  { ...unitColumns(), timeZone: text().notNull(), evaluatorId: uuid() },
  // The annotation breaks the type cycle between stores and users.
  (table): PgTableExtraConfigValue[] => [
    declareCompanyKey(table),
    uniqueIndex('stores_name_unique').on(table.companyId, sql`lower(${table.name})`),
    referenceInCompany(table, table.evaluatorId, users),
  ],
);

export const grades = pgTable('grades', unitColumns(), (table) => [
  declareCompanyKey(table),
  uniqueIndex('grades_name_unique').on(table.companyId, sql`lower(${table.name})`),
]);

export const courses = pgTable('courses', unitColumns(), (table) => [
  declareCompanyKey(table),
  uniqueIndex('courses_name_unique').on(table.companyId, sql`lower(${table.name})`),
]);

export type Company = typeof companies.$inferSelect;
export type Store = typeof stores.$inferSelect;
export type Grade = typeof grades.$inferSelect;
export type Course = typeof courses.$inferSelect;
