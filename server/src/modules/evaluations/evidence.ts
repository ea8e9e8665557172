/** What the evaluation screens show beside the scores. */
import { and, desc, eq, gt, isNull, lt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ActorContext } from '../../context.js';
import { getMonth } from '../../dates.js';
import { getOnlyRow } from '../../db/queries.js';
import { computeMonthlyAverage, listMonthlyScores } from '../monthly-evaluations/monthly-scores.js';
import { grades } from '../organization/tables.js';
import { periods } from '../periods/tables.js';
import { listRecentInterviews } from '../users/interviews.js';
import { users, type User } from '../users/tables.js';
import type { EvaluationDetail } from './detail-schemas.js';
import type { EvaluationRecord } from './records.js';
import { evaluations } from './tables.js';
import { matchReadableEvaluations } from './visibility.js';

/** With the current result, these make the six points that a trend chart fits. */
const MAX_PREVIOUS_PERIOD_COUNT = 5;

/** Newest first. */
function listPreviousEvaluations({ db, actor }: ActorContext, record: EvaluationRecord) {
  return db
    .select({
      periodEnd: periods.end,
      stage: evaluations.stage,
      goals: evaluations.goals,
      weightedScore: evaluations.finalWeightedScore,
      finalRating: evaluations.finalRating,
    })
    .from(evaluations)
    .innerJoin(users, eq(users.id, evaluations.userId))
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    .where(
      and(
        matchReadableEvaluations(actor),
        eq(evaluations.userId, record.userId),
        isNull(evaluations.cancelledAt),
        lt(periods.start, record.periodStart),
      ),
    )
    .orderBy(desc(periods.start))
    .limit(MAX_PREVIOUS_PERIOD_COUNT);
}

async function findNextGradeName({ db }: ActorContext, user: User): Promise<string | null> {
  if (user.gradeId === null) return null;
  const currentGrades = alias(grades, 'current_grades');
  const [nextGrade] = await db
    .select({ name: grades.name })
    .from(grades)
    .innerJoin(currentGrades, eq(currentGrades.id, user.gradeId))
    .where(
      and(
        eq(grades.companyId, user.companyId),
        gt(grades.order, currentGrades.order),
        isNull(grades.archivedAt),
      ),
    )
    .orderBy(grades.order, grades.name)
    .limit(1);
  return nextGrade?.name ?? null;
}

export async function getEvidence(
  context: ActorContext,
  record: EvaluationRecord,
): Promise<EvaluationDetail['context']> {
  const user = getOnlyRow(await context.db.select().from(users).where(eq(users.id, record.userId)));
  const previousEvaluations = await listPreviousEvaluations(context, record);
  const monthlyScores = await listMonthlyScores(context, user, {
    fromMonth: getMonth(record.periodStart),
    toMonth: getMonth(record.periodEnd),
  });
  return {
    // A result that was sent back keeps its columns, so the stage decides whether it is visible.
    previousResults: previousEvaluations
      .flatMap(({ stage, periodEnd, weightedScore, finalRating }) =>
        stage === 'done' && weightedScore !== null && finalRating !== null
          ? { periodEnd, weightedScore, finalRating }
          : [],
      )
      .reverse(),
    previousGoals: previousEvaluations[0]?.goals ?? [],
    monthlyScores,
    monthlyAverage: computeMonthlyAverage(monthlyScores),
    interviews: await listRecentInterviews(context, user),
    nextGradeName: await findNextGradeName(context, user),
  };
}
