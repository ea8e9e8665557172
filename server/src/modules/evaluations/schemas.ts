import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  searchSchema,
  versionSchema,
} from '../../http/schemas.js';
import { periodStatusEnum } from '../periods/tables.js';
import { ratingEnum, stageEnum } from './tables.js';

export const MAX_GOAL_COUNT = 5;
export const MAX_GOAL_LENGTH = 500;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_COMMENT_LENGTH = 4000;

export const stageSchema = z.enum(stageEnum.enumValues).openapi('Stage');
export const ratingSchema = z.enum(ratingEnum.enumValues).openapi('Rating');
export const nullableRatingSchema = z.union([ratingSchema, z.null()]);
export const scoresSchema = z.record(idSchema, z.int().min(1).max(5));
export const goalSchema = z
  .object({ text: createRequiredTextSchema(MAX_GOAL_LENGTH), weight: z.int().min(1).max(100) })
  .openapi('Goal');

const periodStatusSchema = z.enum(periodStatusEnum.enumValues);

/** A score, rating or reason is null until it is submitted, and while the reader may not see it. */
export const evaluationSummarySchema = z
  .object({
    id: idSchema,
    periodId: idSchema,
    periodName: z.string(),
    periodStatus: periodStatusSchema,
    userId: idSchema,
    userName: z.string(),
    storeId: idSchema.nullable(),
    storeName: z.string().nullable(),
    evaluatorId: idSchema,
    evaluatorName: z.string(),
    gradeId: idSchema,
    gradeName: z.string(),
    courseId: idSchema,
    courseName: z.string(),
    criteria: z.array(z.object({ id: idSchema, title: z.string(), weight: z.int() })),
    stage: stageSchema,
    version: z.int(),
    dueDate: dateSchema.nullable(),
    isOverdue: z.boolean(),
    isCancelled: z.boolean(),
    allowedActions: z.array(z.enum(['submit', 'sendBack'])),
    goals: z.array(goalSchema),
    selfScores: scoresSchema.nullable(),
    selfWeightedScore: z.number().nullable(),
    firstScores: scoresSchema.nullable(),
    firstWeightedScore: z.number().nullable(),
    finalScores: scoresSchema.nullable(),
    weightedScore: z.number().nullable(),
    defaultRating: nullableRatingSchema,
    finalRating: nullableRatingSchema,
    ratingNote: z.string().nullable(),
    returnReason: z.string().nullable(),
    comments: z
      .object({ goals: z.string(), self: z.string(), first: z.string(), final: z.string() })
      .partial(),
    updatedAt: instantSchema,
  })
  .openapi('EvaluationSummary');

export const evaluationQuerySchema = pageQuerySchema.extend({
  periodId: idSchema.optional(),
  periodStatus: periodStatusSchema.optional(),
  userId: idSchema.optional(),
  storeId: idSchema.optional(),
  evaluatorId: idSchema.optional(),
  stage: stageSchema.optional(),
  overdue: booleanQuerySchema.optional(),
  cancelled: booleanQuerySchema.optional(),
  /** False leaves out the reader's own evaluations. */
  own: booleanQuerySchema.optional(),
  search: searchSchema,
});

export const evaluationPageSchema = createPageSchema(evaluationSummarySchema).extend({
  /** Over all pages of the filtered list. */
  counts: z.object({ total: z.int(), done: z.int(), actorTurn: z.int(), overdue: z.int() }),
  /** The company's periods, newest first, whatever the filters. */
  periods: z.array(z.object({ id: idSchema, name: z.string(), status: periodStatusSchema })),
});

const transitionSchema = z.object({ expectedStage: stageSchema, expectedVersion: versionSchema });

export const submitEvaluationSchema = transitionSchema.extend({
  goals: z.array(goalSchema).min(1).max(MAX_GOAL_COUNT).optional(),
  scores: scoresSchema.optional(),
  /** The evaluated person's notes by criterion id. */
  notes: z.record(idSchema, createTextSchema(MAX_NOTE_LENGTH)).optional(),
  comment: createTextSchema(MAX_COMMENT_LENGTH).optional(),
  finalRating: ratingSchema.optional(),
  ratingNote: createTextSchema(MAX_NOTE_LENGTH).optional(),
});

export const sendBackEvaluationSchema = transitionSchema.extend({
  reason: createRequiredTextSchema(MAX_NOTE_LENGTH),
});

export type EvaluationSummary = z.infer<typeof evaluationSummarySchema>;
export type EvaluationQuery = z.infer<typeof evaluationQuerySchema>;
export type EvaluationPage = z.infer<typeof evaluationPageSchema>;
export type SubmitEvaluationInput = z.infer<typeof submitEvaluationSchema>;
export type SendBackEvaluationInput = z.infer<typeof sendBackEvaluationSchema>;
