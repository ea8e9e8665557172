import { sql } from 'drizzle-orm';
import { check, date, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { declareCompanyKey, idColumn, instantColumn } from '../../db/columns.js';
import { companies } from '../organization/tables.js';

export const periodStatusEnum = pgEnum('period_status', ['open', 'closed']);

export const periods = pgTable(
  'periods',
  {
    id: idColumn(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    start: date().notNull(),
    end: date().notNull(),
    goalDeadline: date().notNull(),
    selfDeadline: date().notNull(),
    firstDeadline: date().notNull(),
    status: periodStatusEnum().notNull().default('open'),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    declareCompanyKey(table),
    check(
      'periods_dates_in_order',
      sql`${table.start} <= ${table.end} and ${table.goalDeadline} <= ${table.selfDeadline} and ${table.selfDeadline} <= ${table.firstDeadline}`,
    ),
  ],
);

export type Period = typeof periods.$inferSelect;
