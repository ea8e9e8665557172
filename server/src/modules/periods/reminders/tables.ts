import { date, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instantColumn, referenceInCompany } from '../../../db/columns.js';
import { evaluations, stageEnum } from '../../evaluations/tables.js';
import { periods } from '../tables.js';

export const reminderTimingEnum = pgEnum('reminder_timing', ['before', 'after']);

/** The automatic reminders that have gone out. The key holds the date, so a moved deadline gets its own. */
export const deadlineReminders = pgTable(
  'deadline_reminders',
  {
    companyId: uuid().notNull(),
    periodId: uuid().notNull(),
    stage: stageEnum().notNull(),
    timing: reminderTimingEnum().notNull(),
    deadline: date().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.periodId, table.stage, table.timing, table.deadline] }),
    referenceInCompany(table, table.periodId, periods).onDelete('cascade'),
  ],
);

/** The latest reminder, manual or automatic, about each stage of an evaluation. */
export const evaluationReminders = pgTable(
  'evaluation_reminders',
  {
    companyId: uuid().notNull(),
    evaluationId: uuid().notNull(),
    stage: stageEnum().notNull(),
    sentAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.evaluationId, table.stage] }),
    referenceInCompany(table, table.evaluationId, evaluations),
  ],
);
