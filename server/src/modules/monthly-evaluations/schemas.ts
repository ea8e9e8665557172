import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  monthSchema,
  searchSchema,
  versionSchema,
} from '../../http/schemas.js';
import { criterionSchema } from '../criteria/schemas.js';
import { scoresSchema } from '../evaluations/schemas.js';

export const monthlyEvaluationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    userName: z.string(),
    evaluatorId: idSchema,
    evaluatorName: z.string(),
    month: monthSchema,
    gradeName: z.string(),
    courseName: z.string(),
    criteriaVersionId: idSchema,
    criteria: z.array(z.object({ id: idSchema, title: z.string(), weight: z.int() })),
    scores: scoresSchema,
    weightedScore: z.number(),
    note: z.string(),
    createdAt: instantSchema,
    locksAt: instantSchema,
    locked: z.boolean(),
    allowedActions: z.array(z.enum(['edit'])),
  })
  .openapi('MonthlyEvaluation');

const rosterEntrySchema = z
  .object({
    userId: idSchema,
    userName: z.string(),
    storeName: z.string().nullable(),
    gradeName: z.string().nullable(),
    courseName: z.string().nullable(),
    /** The set that the person is scored on this month. Null if their grade and course have none. */
    criteriaVersionId: idSchema.nullable(),
    evaluation: z.union([monthlyEvaluationSchema, z.null()]),
    previous: z
      .object({ scores: scoresSchema, weightedScore: z.number(), note: z.string() })
      .nullable(),
    allowedActions: z.array(z.enum(['create'])),
  })
  .openapi('MonthlyRosterEntry');

const rosterCriteriaSchema = z
  .object({ id: idSchema, version: z.int(), criteria: z.array(criterionSchema) })
  .openapi('MonthlyRosterCriteria');

export const rosterPageSchema = createPageSchema(rosterEntrySchema)
  .extend({
    /** The sets that this page's entries name, so that their forms open without a connection. */
    criteriaSets: z.array(rosterCriteriaSchema),
    toDoCount: z.int(),
    doneCount: z.int(),
  })
  .openapi('MonthlyRoster');

export const rosterQuerySchema = pageQuerySchema.extend({
  month: monthSchema,
  storeId: idSchema.optional(),
  userId: idSchema.optional(),
  search: searchSchema,
});

export const monthlyEvaluationQuerySchema = pageQuerySchema.extend({
  userId: idSchema.optional(),
  month: monthSchema.optional(),
});

const noteSchema = createTextSchema(4000);

export const createMonthlyEvaluationSchema = z.object({
  id: idSchema.optional(),
  userId: idSchema,
  month: monthSchema,
  scores: scoresSchema,
  note: noteSchema.optional(),
  criteriaVersion: versionSchema.optional(),
});

export const updateMonthlyEvaluationSchema = z
  .object({ scores: scoresSchema, note: noteSchema })
  .partial();

export type MonthlyEvaluation = z.infer<typeof monthlyEvaluationSchema>;
export type MonthlyEvaluationQuery = z.infer<typeof monthlyEvaluationQuerySchema>;
export type RosterPage = z.infer<typeof rosterPageSchema>;
export type RosterQuery = z.infer<typeof rosterQuerySchema>;
export type CreateMonthlyEvaluationInput = z.infer<typeof createMonthlyEvaluationSchema>;
export type UpdateMonthlyEvaluationInput = z.infer<typeof updateMonthlyEvaluationSchema>;
