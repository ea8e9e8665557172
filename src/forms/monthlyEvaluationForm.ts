import { z } from 'zod';
import { countScored } from '@/utils/scores';
import { createTextSchema } from './fields';

export function createMonthlyEvaluationSchema(criteria: { id: string }[]) {
  return z.object({
    scores: z
      .record(z.string(), z.int().min(1).max(5))
      .refine((scores) => countScored(criteria, scores) === criteria.length)
      // A draft can hold scores for criteria that have since been removed.
      .transform((scores) =>
        Object.fromEntries(
          Object.entries(scores).filter(([key]) => criteria.some(({ id }) => id === key)),
        ),
      ),
    note: createTextSchema(4000),
  });
}

export type MonthlyEvaluationValues = z.infer<ReturnType<typeof createMonthlyEvaluationSchema>>;
