import { integer, jsonb, pgTable, primaryKey, unique, uuid } from 'drizzle-orm/pg-core';
import {
  declareCompanyKey,
  idColumn,
  instantColumn,
  referenceInCompany,
} from '../../db/columns.js';
import { courses, grades } from '../organization/tables.js';
import { users } from '../users/tables.js';
import type { Criterion } from './schemas.js';

/** Append-only. An evaluation's reference to a row is therefore its snapshot of the set. */
export const criteriaVersions = pgTable(
  'criteria_versions',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    gradeId: uuid().notNull(),
    courseId: uuid().notNull(),
    /** Counts from 1 within a grade and course. The highest is the published one. */
    version: integer().notNull(),
    criteria: jsonb().$type<Criterion[]>().notNull(),
    authorId: uuid().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    declareCompanyKey(table),
    unique('criteria_versions_version_unique').on(table.gradeId, table.courseId, table.version),
    referenceInCompany(table, table.gradeId, grades).onDelete('cascade'),
    referenceInCompany(table, table.courseId, courses).onDelete('cascade'),
    referenceInCompany(table, table.authorId, users),
  ],
);

/** One per set and author. A draft may be incomplete, and only its author reads it. */
export const criteriaDrafts = pgTable(
  'criteria_drafts',
  {
    companyId: uuid().notNull(),
    authorId: uuid().notNull(),
    gradeId: uuid().notNull(),
    courseId: uuid().notNull(),
    baseVersion: integer().notNull(),
    criteria: jsonb().$type<Criterion[]>().notNull(),
    /** Regenerated at each save. */
    revision: uuid().notNull(),
    /** Identifies the device that saved last. Not a foreign key: the draft outlives the session. */
    sessionId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.authorId, table.gradeId, table.courseId] }),
    referenceInCompany(table, table.gradeId, grades).onDelete('cascade'),
    referenceInCompany(table, table.courseId, courses).onDelete('cascade'),
    referenceInCompany(table, table.authorId, users),
  ],
);

export type CriteriaVersion = typeof criteriaVersions.$inferSelect;
export type CriteriaDraft = typeof criteriaDrafts.$inferSelect;
