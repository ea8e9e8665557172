import { z } from 'zod';
import { countUnscored, MAX_SCORE } from '@/utils/scores';
import { createTextSchema } from './fields';

export const MAX_MONTHLY_NOTE_LENGTH = 4000;

export function createMonthlyEvaluationSchema(criteria: { id: string }[]) {
  return z.object({
    scores: z
      .record(z.string(), z.int().min(1).max(MAX_SCORE))
      .refine((scores) => countUnscored(criteria, scores) === 0)
      // A draft can hold scores for criteria that have since been removed.
      .transform((scores) =>
        Object.fromEntries(
          Object.entries(scores).filter(([key]) => criteria.some(({ id }) => id === key)),
        ),
      ),
    note: createTextSchema(MAX_MONTHLY_NOTE_LENGTH),
  });
}

export type MonthlyEvaluationValues = z.infer<ReturnType<typeof createMonthlyEvaluationSchema>>;
