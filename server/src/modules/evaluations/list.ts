import { and, count, desc, eq, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { getGroupedPage } from '../../db/grouped-page.js';
import { findSparseIds, getOnlyRow, matchAnyId, matchSearch } from '../../db/queries.js';
import { parseCursor } from '../../http/pagination.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import type { Actor } from '../auth/actor.js';
import { periods } from '../periods/tables.js';
import { users } from '../users/tables.js';
import { matchActorTurn, matchOverdue } from './conditions.js';
import { buildSummary, selectEvaluationRecords } from './records.js';
import type { EvaluationPage, EvaluationQuery } from './schemas.js';
import { evaluations } from './tables.js';
import { matchReadableEvaluations } from './visibility.js';

const cursorSchema = z.tuple([z.int32(), createTextSchema(200), z.int32(), idSchema]);

function matchFlag(condition: SQL, value: boolean | undefined): SQL | undefined {
  return value === undefined ? undefined : sql`(${condition}) = ${value}`;
}

function matchFilters(context: ActorContext, query: EvaluationQuery): SQL | undefined {
  return and(
    matchReadableEvaluations(context.actor),
    query.periodId ? eq(evaluations.periodId, query.periodId) : undefined,
    query.periodStatus && eq(periods.status, query.periodStatus),
    query.userId ? eq(evaluations.userId, query.userId) : undefined,
    query.storeId ? eq(users.storeId, query.storeId) : undefined,
    query.evaluatorId ? eq(evaluations.evaluatorId, query.evaluatorId) : undefined,
    query.stage && eq(evaluations.stage, query.stage),
    query.search ? matchSearch(users.searchText, query.search) : undefined,
    matchFlag(matchOverdue(context), query.overdue),
    matchFlag(isNotNull(evaluations.cancelledAt), query.cancelled),
    matchFlag(eq(evaluations.userId, context.actor.id), query.own),
  );
}

const source = sql`${evaluations}
  join ${users} on ${users.id} = ${evaluations.userId} and ${users.companyId} = ${evaluations.companyId}
  join ${periods} on ${periods.id} = ${evaluations.periodId}`;

/** The planner cannot estimate how many rows are overdue, or where in the name order a search matches. */
async function buildCondition(context: ActorContext, query: EvaluationQuery) {
  const condition = matchFilters(context, query);
  if (!query.overdue && !query.search) return condition;
  const matches = sql`select ${evaluations.id} from ${source} where ${condition}`;
  const ids = await findSparseIds(context.db, matches);
  return ids ? matchAnyId(evaluations.id, ids) : condition;
}

/** The reader's turn, then those in progress, finished and cancelled. */
function buildGroups(actor: Actor) {
  const isActorTurn = matchActorTurn(actor);
  const isFinished = sql`(${evaluations.stage} = 'done' or ${periods.status} = 'closed')`;
  const isCancelled = isNotNull(evaluations.cancelledAt);
  return [
    isActorTurn,
    and(not(isCancelled), not(isFinished), not(isActorTurn)),
    and(not(isCancelled), isFinished),
    isCancelled,
  ];
}

/** Orders each group by name, then by newest period. */
async function loadPage(context: ActorContext, query: EvaluationQuery, condition: SQL | undefined) {
  // Ascends as the start descends, because a row comparison needs one direction for all its columns.
  const periodOrder = sql`(date '2200-01-01' - ${periods.start})`;
  const { ids, nextCursor } = await getGroupedPage(context.db, {
    id: evaluations.id,
    source,
    condition,
    groups: buildGroups(context.actor),
    sortColumns: [users.displayName, periodOrder, evaluations.id],
    cursor: parseCursor(query.cursor, cursorSchema),
    limit: query.limit,
  });
  const records = await selectEvaluationRecords(context).where(matchAnyId(evaluations.id, ids));
  const items = records
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((record) => buildSummary(context.actor, record));
  return { items, nextCursor };
}

async function countEvaluations(context: ActorContext, condition: SQL | undefined) {
  const countWhere = (condition: SQL) => sql`count(*) filter (where ${condition})`.mapWith(Number);
  const rows = await context.db
    .select({
      total: count(),
      done: countWhere(eq(evaluations.stage, 'done')),
      actorTurn: countWhere(matchActorTurn(context.actor)),
      overdue: countWhere(matchOverdue(context)),
    })
    .from(evaluations)
    // A left join, which PostgreSQL drops when no condition reads `users`.
    .leftJoin(users, eq(users.id, evaluations.userId))
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    .where(condition);
  return getOnlyRow(rows);
}

function listPeriodOptions({ db, actor }: ActorContext) {
  return db
    .select({ id: periods.id, name: periods.name, status: periods.status })
    .from(periods)
    .where(eq(periods.companyId, actor.companyId))
    .orderBy(desc(periods.start), periods.name);
}

export async function listEvaluations(
  context: ActorContext,
  query: EvaluationQuery,
): Promise<EvaluationPage> {
  const condition = await buildCondition(context, query);
  const [page, counts, periodOptions] = await Promise.all([
    loadPage(context, query, condition),
    countEvaluations(context, condition),
    listPeriodOptions(context),
  ]);
  return { ...page, counts, periods: periodOptions };
}
