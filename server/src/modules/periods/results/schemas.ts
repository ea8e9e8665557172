import { z } from '@hono/zod-openapi';
import { idSchema, versionSchema } from '../../../http/schemas.js';
import { ratingSchema } from '../../evaluations/schemas.js';

export const MAX_FINALIZATION_SIZE = 1000;

const distributionFields = {
  count: z.int(),
  averageScore: z.number().nullable(),
  /** Every rating, from S to D. */
  ratings: z.array(z.object({ rating: ratingSchema, count: z.int() })),
};

const distributionSchema = z.object(distributionFields).openapi('RatingDistribution');

const tendencySchema = z.enum(['high', 'low', 'typical', 'unknown']).openapi('ScoringTendency');

export const calibrationSchema = z
  .object({
    company: distributionSchema,
    /** How many of the company's ratings are final. The others are those of the first-level scores. */
    finalizedCount: z.int(),
    stores: z.array(
      z.object({ id: idSchema.nullable(), name: z.string().nullable(), ...distributionFields }),
    ),
    /** First-level scores only, since those are what an evaluator gave. The largest differences come first. */
    evaluators: z.array(
      z.object({
        id: idSchema,
        name: z.string(),
        ...distributionFields,
        /** The evaluator's average minus that of everyone else's evaluations. Null while `tendency` is unknown. */
        difference: z.number().nullable(),
        tendency: tendencySchema,
      }),
    ),
    minSampleSize: z.int(),
    outlierDifference: z.number(),
  })
  .openapi('Calibration');

const finalizationCandidateSchema = z
  .object({
    id: idSchema,
    version: z.int(),
    userName: z.string(),
    storeName: z.string().nullable(),
    evaluatorName: z.string(),
    evaluatorTendency: tendencySchema,
    selfScore: z.number().nullable(),
    firstScore: z.number(),
    rating: ratingSchema,
  })
  .openapi('FinalizationCandidate');

export const finalizationPreviewSchema = z.object({
  items: z.array(finalizationCandidateSchema),
  /** Greater than the number of items when more are waiting than one request can finalize. */
  totalCount: z.int(),
});

export const finalizeSchema = z.object({
  evaluations: z
    .array(z.object({ id: idSchema, expectedVersion: versionSchema }))
    .min(1)
    .max(MAX_FINALIZATION_SIZE),
});

const finalizationOutcomeSchema = z
  .object({
    id: idSchema,
    userName: z.string(),
    outcome: z.enum(['finalized', 'own', 'cancelled', 'already_done', 'changed']),
    rating: z.union([ratingSchema, z.null()]),
  })
  .openapi('FinalizationOutcome');

export const finalizationResultSchema = z.object({ items: z.array(finalizationOutcomeSchema) });

export type Distribution = z.infer<typeof distributionSchema>;
export type Tendency = z.infer<typeof tendencySchema>;
export type Calibration = z.infer<typeof calibrationSchema>;
export type FinalizationPreview = z.infer<typeof finalizationPreviewSchema>;
export type FinalizationOutcome = z.infer<typeof finalizationOutcomeSchema>;
export type FinalizeInput = z.infer<typeof finalizeSchema>;
