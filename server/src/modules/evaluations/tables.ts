import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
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
import { criteriaVersions } from '../criteria/tables.js';
import { courses, grades } from '../organization/tables.js';
import { periods } from '../periods/tables.js';
import { users } from '../users/tables.js';

export const stageEnum = pgEnum('evaluation_stage', ['goals', 'self', 'first', 'final', 'done']);
export const ratingEnum = pgEnum('rating', ['S', 'A', 'B', 'C', 'D']);
export const evaluationActionEnum = pgEnum('evaluation_action', [
  'submitted',
  'sent_back',
  'reassigned',
  'cancelled',
  'restored',
]);

export type Stage = (typeof stageEnum.enumValues)[number];
export type Rating = (typeof ratingEnum.enumValues)[number];
/** Scores from 1 to 5 by criterion id. */
export type Scores = Record<string, number>;

export interface Goal {
  text: string;
  weight: number;
}

/** The unvalidated input of one step. Each step uses some of the fields. */
export interface DraftContent {
  goals: Goal[];
  scores: Scores;
  notes: Record<string, string>;
  comment: string;
  /** Null keeps the default rating. */
  finalRating: Rating | null;
  ratingNote: string;
}

/** The number of edits that a draft contains, by the id of the writer that made them. */
export type VersionVector = Record<string, number>;

export const weightedScoreColumn = () => numeric({ precision: 3, scale: 2, mode: 'number' });

export const evaluations = pgTable(
  'evaluations',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    periodId: uuid().notNull(),
    userId: uuid().notNull(),
    evaluatorId: uuid().notNull(),
    gradeId: uuid().notNull(),
    courseId: uuid().notNull(),
    gradeName: text().notNull(),
    courseName: text().notNull(),
    criteriaVersionId: uuid().notNull(),
    stage: stageEnum().notNull().default('goals'),
    version: integer().notNull().default(1),
    goals: jsonb().$type<Goal[]>().notNull().default([]),
    selfScores: jsonb().$type<Scores>(),
    firstScores: jsonb().$type<Scores>(),
    finalScores: jsonb().$type<Scores>(),
    selfWeightedScore: weightedScoreColumn(),
    firstWeightedScore: weightedScoreColumn(),
    finalWeightedScore: weightedScoreColumn(),
    /** The evaluated person's notes by criterion id. */
    selfNotes: jsonb().$type<Record<string, string>>().notNull().default({}),
    comments: jsonb().$type<Partial<Record<Stage, string>>>().notNull().default({}),
    defaultRating: ratingEnum(),
    finalRating: ratingEnum(),
    ratingNote: text(),
    returnReason: text(),
    cancelledAt: instantColumn(),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    declareCompanyKey(table),
    unique('evaluations_user_period_unique').on(table.userId, table.periodId),
    check('evaluations_evaluator_is_another_user', sql`${table.evaluatorId} <> ${table.userId}`),
    referenceInCompany(table, table.periodId, periods),
    referenceInCompany(table, table.userId, users),
    referenceInCompany(table, table.evaluatorId, users),
    referenceInCompany(table, table.gradeId, grades),
    referenceInCompany(table, table.courseId, courses),
    referenceInCompany(table, table.criteriaVersionId, criteriaVersions),
    index().on(table.periodId, table.stage),
    index().on(table.evaluatorId, table.stage),
    index().on(table.gradeId, table.courseId, table.periodId),
    index().on(table.courseId),
  ],
);

/** Append-only history. `id` gives the order. */
export const evaluationEvents = pgTable(
  'evaluation_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    companyId: uuid().notNull(),
    evaluationId: uuid().notNull(),
    actorId: uuid().notNull(),
    action: evaluationActionEnum().notNull(),
    fromStage: stageEnum().notNull(),
    toStage: stageEnum().notNull(),
    reason: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    referenceInCompany(table, table.evaluationId, evaluations),
    referenceInCompany(table, table.actorId, users),
    index().on(table.evaluationId),
  ],
);

/** One author's input for one step. Only that author reads it. */
export const evaluationDrafts = pgTable(
  'evaluation_drafts',
  {
    companyId: uuid().notNull(),
    evaluationId: uuid().notNull(),
    authorId: uuid().notNull(),
    stage: stageEnum().notNull(),
    content: jsonb().$type<DraftContent>().notNull(),
    versionVector: jsonb().$type<VersionVector>().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.evaluationId, table.authorId, table.stage] }),
    referenceInCompany(table, table.evaluationId, evaluations),
    referenceInCompany(table, table.authorId, users),
  ],
);

export type Evaluation = typeof evaluations.$inferSelect;
