import { z } from '@hono/zod-openapi';
import { idSchema, instantSchema, storableTextCheck } from '../../http/schemas.js';
import {
  MAX_COMMENT_LENGTH,
  MAX_GOAL_COUNT,
  MAX_GOAL_LENGTH,
  MAX_NOTE_LENGTH,
  nullableRatingSchema,
  scoresSchema,
  stageSchema,
} from './schemas.js';

const MAX_WRITER_COUNT = 200;

/** Not trimmed, because the author may be in the middle of a sentence. */
function createDraftTextSchema(maxLength: number) {
  return z.string().max(maxLength).check(storableTextCheck);
}

const draftContentSchema = z
  .object({
    goals: z
      .array(
        z.object({ text: createDraftTextSchema(MAX_GOAL_LENGTH), weight: z.int().min(0).max(100) }),
      )
      .max(MAX_GOAL_COUNT),
    scores: scoresSchema,
    notes: z.record(idSchema, createDraftTextSchema(MAX_NOTE_LENGTH)),
    comment: createDraftTextSchema(MAX_COMMENT_LENGTH),
    finalRating: nullableRatingSchema,
    ratingNote: createDraftTextSchema(MAX_NOTE_LENGTH),
  })
  .openapi('EvaluationDraftContent');

export const saveDraftSchema = z.object({
  stage: stageSchema,
  content: draftContentSchema,
  versionVector: z
    .record(z.string().regex(/^[0-9a-z-]{1,36}$/), z.int32().min(1))
    .refine((vector) => Object.keys(vector).length <= MAX_WRITER_COUNT, {
      error: `versionVector must have at most ${MAX_WRITER_COUNT} writers`,
    }),
});

export const evaluationDraftSchema = saveDraftSchema
  .extend({ updatedAt: instantSchema })
  .openapi('EvaluationDraft');

export type SaveDraftInput = z.infer<typeof saveDraftSchema>;
export type EvaluationDraft = z.infer<typeof evaluationDraftSchema>;
