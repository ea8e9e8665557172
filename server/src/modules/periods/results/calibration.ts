import { and, eq, inArray, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ActorContext } from '../../../context.js';
import { requireRole } from '../../auth/actor.js';
import { getDefaultRating } from '../../evaluations/scoring.js';
import { evaluations } from '../../evaluations/tables.js';
import { canReadFirstLevel } from '../../evaluations/visibility.js';
import { stores } from '../../organization/tables.js';
import { users } from '../../users/tables.js';
import { groupRows } from '../group-rows.js';
import { getPeriod } from '../period-lookup.js';
import { firstLevelAuthorId } from './first-level-author.js';
import type { Calibration } from './schemas.js';
import {
  buildDistribution,
  buildSample,
  compareWithRest,
  MIN_SAMPLE_SIZE,
  OUTLIER_DIFFERENCE,
} from './statistics.js';

const evaluators = alias(users, 'evaluators');

/** The period's evaluations whose first-level scores are in, and that the admin may read. */
export async function loadScoredEvaluations(context: ActorContext, periodId: string) {
  const { db, actor } = context;
  requireRole(actor, 'admin');
  await getPeriod(context, periodId);
  const rows = await db
    .select({
      id: evaluations.id,
      version: evaluations.version,
      stage: evaluations.stage,
      userId: evaluations.userId,
      userName: users.displayName,
      storeId: stores.id,
      storeName: stores.name,
      evaluatorId: evaluators.id,
      evaluatorName: evaluators.displayName,
      selfScore: evaluations.selfWeightedScore,
      firstScore: evaluations.firstWeightedScore,
      finalScore: evaluations.finalWeightedScore,
      finalRating: evaluations.finalRating,
    })
    .from(evaluations)
    .innerJoin(users, eq(users.id, evaluations.userId))
    .innerJoin(evaluators, eq(evaluators.id, firstLevelAuthorId))
    .leftJoin(stores, eq(stores.id, users.storeId))
    .where(
      and(
        eq(evaluations.periodId, periodId),
        isNull(evaluations.cancelledAt),
        inArray(evaluations.stage, ['final', 'done']),
      ),
    )
    .orderBy(stores.order, stores.name, users.displayName);
  return rows.flatMap(({ firstScore, ...row }) =>
    firstScore !== null && canReadFirstLevel(actor, row) ? { ...row, firstScore } : [],
  );
}

type ScoredEvaluation = Awaited<ReturnType<typeof loadScoredEvaluations>>[number];

function getFirstLevelResult({ firstScore }: ScoredEvaluation) {
  return { score: firstScore, rating: getDefaultRating(firstScore) };
}

/** An evaluation that was sent back from `done` keeps its old final values, which no longer count. */
function getCurrentResult(row: ScoredEvaluation) {
  return row.stage === 'done' && row.finalScore !== null && row.finalRating !== null
    ? { score: row.finalScore, rating: row.finalRating }
    : getFirstLevelResult(row);
}

export function compareEvaluators(rows: ScoredEvaluation[]): Calibration['evaluators'] {
  const companySample = buildSample(rows.map((row) => row.firstScore));
  return groupRows(rows, (row) => row.evaluatorId)
    .map((group) => ({
      id: group[0].evaluatorId,
      name: group[0].evaluatorName,
      ...buildDistribution(group.map(getFirstLevelResult)),
      ...compareWithRest(buildSample(group.map((row) => row.firstScore)), companySample),
    }))
    .sort((a, b) => Math.abs(b.difference ?? 0) - Math.abs(a.difference ?? 0) || b.count - a.count);
}

export async function getCalibration(
  context: ActorContext,
  periodId: string,
): Promise<Calibration> {
  const rows = await loadScoredEvaluations(context, periodId);
  return {
    company: buildDistribution(rows.map(getCurrentResult)),
    finalizedCount: rows.filter(({ stage }) => stage === 'done').length,
    stores: groupRows(rows, (row) => row.storeId).map((group) => ({
      id: group[0].storeId,
      name: group[0].storeName,
      ...buildDistribution(group.map(getCurrentResult)),
    })),
    evaluators: compareEvaluators(rows),
    minSampleSize: MIN_SAMPLE_SIZE,
    outlierDifference: OUTLIER_DIFFERENCE,
  };
}
