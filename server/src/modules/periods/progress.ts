import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { requireRole, type Actor } from '../auth/actor.js';
import { matchOverdue } from '../evaluations/conditions.js';
import { evaluations, stageEnum } from '../evaluations/tables.js';
import { stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { countCandidates } from './enrollment.js';
import { getPeriod } from './period-lookup.js';
import type { PeriodDetail, PeriodSummary, StageCount } from './schemas.js';
import { periods, type Period } from './tables.js';
import { matchTeamEvaluations } from './team.js';

function countEvaluations(context: ActorContext) {
  return {
    count: sql<number>`count(*) filter (where ${isNull(evaluations.cancelledAt)})::int`,
    overdueCount: sql<number>`count(*) filter (where ${matchOverdue(context)})::int`,
  };
}

function sumBy<Row>(rows: Row[], getValue: (row: Row) => number): number {
  return rows.reduce((sum, row) => sum + getValue(row), 0);
}

function summarizePeriod(period: Period, rows: StageCount[]): PeriodSummary {
  const { companyId, createdAt, ...fields } = period;
  return {
    ...fields,
    evaluationCount: sumBy(rows, (row) => row.count),
    doneCount: sumBy(rows, (row) => (row.stage === 'done' ? row.count : 0)),
    overdueCount: sumBy(rows, (row) => row.overdueCount),
  };
}

function summarizeStages(rows: StageCount[]): StageCount[] {
  return stageEnum.enumValues.map((stage) => {
    const stageRows = rows.filter((row) => row.stage === stage);
    return {
      stage,
      count: sumBy(stageRows, (row) => row.count),
      overdueCount: sumBy(stageRows, (row) => row.overdueCount),
    };
  });
}

/** Open periods first, then the latest first. */
export async function listPeriods(context: ActorContext): Promise<PeriodSummary[]> {
  const { db, actor } = context;
  const periodRows = await db
    .select()
    .from(periods)
    .where(eq(periods.companyId, actor.companyId))
    .orderBy(periods.status, desc(periods.start), desc(periods.createdAt));
  const counts = await db
    .select({ periodId: periods.id, stage: evaluations.stage, ...countEvaluations(context) })
    .from(evaluations)
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    // A left join, which PostgreSQL drops when no condition reads `users`.
    .leftJoin(users, eq(users.id, evaluations.userId))
    .where(matchTeamEvaluations(actor))
    .groupBy(periods.id, evaluations.stage);
  return periodRows.map((period) =>
    summarizePeriod(
      period,
      counts.filter((row) => row.periodId === period.id),
    ),
  );
}

function listAllowedActions(
  actor: Actor,
  { status }: Period,
  hasEvaluations: boolean,
): PeriodDetail['allowedActions'] {
  if (actor.role !== 'admin') return status === 'open' ? ['remind'] : [];
  const actions: PeriodDetail['allowedActions'] = hasEvaluations
    ? ['calibrate', 'export']
    : ['delete'];
  if (status === 'closed') return ['reopen', ...actions];
  return ['edit', 'enroll', 'remind', 'reassign', 'finalize', 'close', ...actions];
}

/** Evaluations count under the person's current store. */
export async function getPeriodDetail(context: ActorContext, id: string): Promise<PeriodDetail> {
  const { db, actor } = context;
  requireRole(actor, 'manager', 'admin');
  const period = await getPeriod(context, id);
  const rows = await db
    .select({
      store: { id: stores.id, name: stores.name },
      stage: evaluations.stage,
      cancelledCount: sql<number>`count(${evaluations.cancelledAt})::int`,
      ...countEvaluations(context),
    })
    .from(evaluations)
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    .innerJoin(users, eq(users.id, evaluations.userId))
    .leftJoin(stores, eq(stores.id, users.storeId))
    .where(and(eq(evaluations.periodId, id), matchTeamEvaluations(actor)))
    .groupBy(stores.id, evaluations.stage)
    .orderBy(stores.order, stores.name);

  const allowedActions = listAllowedActions(actor, period, rows.length > 0);
  const candidateCounts = allowedActions.includes('enroll')
    ? await countCandidates(context, id)
    : { missingCount: 0, excludedCount: 0 };
  const storesById = new Map(
    rows.filter(({ count }) => count > 0).map(({ store }) => [store?.id, store]),
  );
  return {
    ...summarizePeriod(period, rows),
    ...candidateCounts,
    stages: summarizeStages(rows),
    stores: [...storesById.values()].map((store) => ({
      store,
      stages: summarizeStages(rows.filter((row) => row.store?.id === store?.id)),
    })),
    cancelledCount: sumBy(rows, (row) => row.cancelledCount),
    allowedActions,
  };
}
