import type { Database } from '../../src/db/client.js';
import { getOnlyRow } from '../../src/db/queries.js';
import type { CriteriaVersion } from '../../src/modules/criteria/tables.js';
import { computeWeightedScore } from '../../src/modules/evaluations/scoring.js';
import type { Scores } from '../../src/modules/evaluations/tables.js';
import { monthlyEvaluations } from '../../src/modules/monthly-evaluations/tables.js';
import { FACTORY_INSTANT } from './organization.js';

type NewMonthlyEvaluation = typeof monthlyEvaluations.$inferInsert;
type MonthlyEvaluationValues = Pick<NewMonthlyEvaluation, 'userId' | 'evaluatorId' | 'month'> &
  Partial<NewMonthlyEvaluation>;

export function buildUniformScores({ criteria }: CriteriaVersion, score: number): Scores {
  return Object.fromEntries(criteria.map(({ id }) => [id, score]));
}

export function buildMonthlyEvaluation(
  set: CriteriaVersion,
  { scores = buildUniformScores(set, 3), ...values }: MonthlyEvaluationValues,
): NewMonthlyEvaluation {
  return {
    companyId: set.companyId,
    gradeId: set.gradeId,
    courseId: set.courseId,
    gradeName: 'Staff',
    courseName: 'Kitchen',
    criteriaVersionId: set.id,
    scores,
    weightedScore: computeWeightedScore(set.criteria, scores),
    note: '',
    createdAt: FACTORY_INSTANT,
    updatedAt: values.createdAt ?? FACTORY_INSTANT,
    ...values,
  };
}

export async function insertMonthlyEvaluation(
  db: Database,
  set: CriteriaVersion,
  values: MonthlyEvaluationValues,
) {
  return getOnlyRow(
    await db.insert(monthlyEvaluations).values(buildMonthlyEvaluation(set, values)).returning(),
  );
}
