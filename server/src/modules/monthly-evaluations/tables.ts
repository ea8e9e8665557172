import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, referenceInCompany } from '../../db/columns.js';
import { criteriaVersions } from '../criteria/tables.js';
import { weightedScoreColumn, type Scores } from '../evaluations/tables.js';
import { courses, grades } from '../organization/tables.js';
import { users } from '../users/tables.js';

export const monthlyEvaluations = pgTable(
  'monthly_evaluations',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    evaluatorId: uuid().notNull(),
    month: text().notNull(),
    gradeId: uuid().notNull(),
    courseId: uuid().notNull(),
    gradeName: text().notNull(),
    courseName: text().notNull(),
    criteriaVersionId: uuid().notNull(),
    scores: jsonb().$type<Scores>().notNull(),
    weightedScore: weightedScoreColumn().notNull(),
    note: text().notNull(),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    unique('monthly_evaluations_user_month_unique').on(table.userId, table.month),
    check('monthly_evaluations_month_format', sql`${table.month} ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'`),
    check('monthly_evaluations_score_range', sql`${table.weightedScore} between 1 and 5`),
    check(
      'monthly_evaluations_evaluator_is_another_user',
      sql`${table.evaluatorId} <> ${table.userId}`,
    ),
    referenceInCompany(table, table.userId, users),
    referenceInCompany(table, table.evaluatorId, users),
    referenceInCompany(table, table.gradeId, grades),
    referenceInCompany(table, table.courseId, courses),
    referenceInCompany(table, table.criteriaVersionId, criteriaVersions),
    index().on(table.companyId, table.month, table.id),
    index().on(table.gradeId),
    index().on(table.courseId),
  ],
);

export type MonthlyEvaluationRow = typeof monthlyEvaluations.$inferSelect;
