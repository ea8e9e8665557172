import { z } from 'zod';
import { i18n } from '@/i18n';
import type { Evaluation, Step } from '@/utils/evaluationSteps';
import { countUnscored, MAX_SCORE } from '@/utils/scores';
import { sumWeights, TOTAL_WEIGHT } from '@/utils/weights';
import { createRequiredTextSchema, createTextSchema } from './fields';

export const MAX_GOAL_COUNT = 5;
export const MAX_GOAL_LENGTH = 500;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_COMMENT_LENGTH = 4000;

const goalSchema = z.object({
  text: createRequiredTextSchema(MAX_GOAL_LENGTH),
  weight: z
    .int()
    .min(1, { error: () => i18n.t('evaluations.goals.weightRequired') })
    .max(TOTAL_WEIGHT),
});

const stepSchema = z.object({
  goals: z.array(goalSchema).max(MAX_GOAL_COUNT),
  scores: z.record(z.string(), z.int().min(1).max(MAX_SCORE)),
  notes: z.record(z.string(), createTextSchema(MAX_NOTE_LENGTH)),
  comment: createTextSchema(MAX_COMMENT_LENGTH),
  finalRating: z.enum(['S', 'A', 'B', 'C', 'D']).nullable(),
  ratingNote: createTextSchema(MAX_NOTE_LENGTH),
});

export function createStepSchema({ criteria }: Evaluation, step: Step) {
  if (step === 'goals') {
    return stepSchema.refine(({ goals }) => sumWeights(goals) === TOTAL_WEIGHT, {
      path: ['goals'],
    });
  }
  return stepSchema.refine(({ scores }) => countUnscored(criteria, scores) === 0, {
    path: ['scores'],
  });
}

export const sendBackSchema = z.object({
  reason: createTextSchema(MAX_NOTE_LENGTH).min(1, {
    error: () => i18n.t('evaluations.sendBack.reasonRequired'),
  }),
});
