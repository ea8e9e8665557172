import { sql } from 'drizzle-orm';
import { check, date, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import {
  declareCompanyKey,
  idColumn,
  instantColumn,
  referenceInCompany,
} from '../../db/columns.js';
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

export const deadlineStageEnum = pgEnum('deadline_stage', ['goals', 'self', 'first']);
export const reminderTimingEnum = pgEnum('reminder_timing', ['before', 'after']);

export type DeadlineStage = (typeof deadlineStageEnum.enumValues)[number];
export type ReminderTiming = (typeof reminderTimingEnum.enumValues)[number];

/** The automatic reminders that have gone out. The key holds the date, so a moved deadline gets its own. */
export const deadlineReminders = pgTable(
  'deadline_reminders',
  {
    companyId: uuid().notNull(),
    periodId: uuid().notNull(),
    stage: deadlineStageEnum().notNull(),
    timing: reminderTimingEnum().notNull(),
    deadline: date().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.periodId, table.stage, table.timing, table.deadline] }),
    referenceInCompany(table, table.periodId, periods).onDelete('cascade'),
  ],
);
