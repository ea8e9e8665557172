import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { criterionSchema } from '../criteria/schemas.js';
import { monthlyScoreSchema } from '../monthly-evaluations/monthly-scores.js';
import { interviewSchema } from '../users/record-schemas.js';
import { evaluationDraftSchema } from './draft-schemas.js';
import { evaluationSummarySchema, goalSchema, ratingSchema, stageSchema } from './schemas.js';
import { evaluationActionEnum } from './tables.js';

const eventSchema = z
  .object({
    id: z.int(),
    action: z.enum(evaluationActionEnum.enumValues),
    fromStage: stageSchema,
    toStage: stageSchema,
    actorName: z.string(),
    reason: z.string().nullable(),
    createdAt: instantSchema,
  })
  .openapi('EvaluationEvent');

/** Evidence shown beside the scores. None of it counts toward the weighted score. */
const contextSchema = z.object({
  /** The results of earlier periods, oldest first. */
  previousResults: z.array(
    z.object({ periodEnd: dateSchema, weightedScore: z.number(), finalRating: ratingSchema }),
  ),
  previousGoals: z.array(goalSchema),
  monthlyScores: z.array(monthlyScoreSchema),
  monthlyAverage: z.number().nullable(),
  interviews: z.array(interviewSchema),
  nextGradeName: z.string().nullable(),
});

export const evaluationDetailSchema = z
  .object({
    ...evaluationSummarySchema.shape,
    periodEnd: dateSchema,
    criteria: z.array(criterionSchema),
    selfNotes: z.record(idSchema, z.string()),
    /** The lowest weighted score of each rating, highest first, for a preview while offline. */
    ratingScale: z.array(z.object({ rating: ratingSchema, minScore: z.number() })),
    events: z.array(eventSchema),
    /** The reader's own drafts, one a stage at most. */
    drafts: z.array(evaluationDraftSchema),
    context: contextSchema,
    /** Other people's evaluations that wait for the reader, in the order of "Submit and next". */
    nextEvaluationIds: z.array(idSchema),
  })
  .openapi('Evaluation');

export type EvaluationDetail = z.infer<typeof evaluationDetailSchema>;
