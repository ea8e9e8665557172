import { z } from '@hono/zod-openapi';
import { and, between, eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { addMonths } from '../../dates.js';
import { monthSchema } from '../../http/schemas.js';
import { computeAverageScore } from '../evaluations/scoring.js';
import { users } from '../users/tables.js';
import { matchReadableMonthlyEvaluations } from './access.js';
import { monthlyEvaluations } from './tables.js';

export const monthlyScoreSchema = z
  .object({ month: monthSchema, weightedScore: z.number().nullable() })
  .openapi('MonthlyScore');

export type MonthlyScore = z.infer<typeof monthlyScoreSchema>;

/** One entry per month, oldest first. Its score is null without an evaluation that the actor may read. */
export async function listMonthlyScores(
  context: ActorContext,
  user: { id: string },
  { fromMonth, toMonth }: { fromMonth: string; toMonth: string },
): Promise<MonthlyScore[]> {
  const rows = await context.db
    .select({ month: monthlyEvaluations.month, weightedScore: monthlyEvaluations.weightedScore })
    .from(monthlyEvaluations)
    .innerJoin(users, eq(users.id, monthlyEvaluations.userId))
    .where(
      and(
        eq(monthlyEvaluations.userId, user.id),
        between(monthlyEvaluations.month, fromMonth, toMonth),
        matchReadableMonthlyEvaluations(context),
      ),
    );

  const scores: MonthlyScore[] = [];
  for (let month = fromMonth; month <= toMonth; month = addMonths(month, 1)) {
    scores.push(rows.find((row) => row.month === month) ?? { month, weightedScore: null });
  }
  return scores;
}

/** Leaves out months without a score. */
export function computeMonthlyAverage(scores: MonthlyScore[]): number | null {
  return computeAverageScore(scores.flatMap(({ weightedScore }) => weightedScore ?? []));
}
