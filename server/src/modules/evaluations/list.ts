import { and, count, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { getOnlyRow, matchAnyId, matchSearch } from '../../db/queries.js';
import { buildPage, parseCursor } from '../../http/pagination.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { periods } from '../periods/tables.js';
import { users } from '../users/tables.js';
import { matchActorTurn, matchOverdue } from './conditions.js';
import { buildSummary, selectEvaluationRecords } from './records.js';
import type { EvaluationPage, EvaluationQuery } from './schemas.js';
import { evaluations } from './tables.js';
import { matchReadableEvaluations } from './visibility.js';

const cursorSchema = z.tuple([z.int32(), z.int32(), createTextSchema(200), idSchema]);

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

/** Sorts narrow rows, so that only the evaluations of the page are loaded whole. */
async function getSortKeyPage(context: ActorContext, query: EvaluationQuery) {
  const cursor = parseCursor(query.cursor, cursorSchema);
  const priority = sql<number>`case
    when ${matchActorTurn(context.actor)} then 0
    when ${evaluations.cancelledAt} is not null then 3
    when ${evaluations.stage} = 'done' or ${periods.status} = 'closed' then 2
    else 1 end`;
  // Ascends as the start descends, because a row comparison needs one direction for all its columns.
  const periodOrder = sql<number>`(date '2200-01-01' - ${periods.start})`;
  const rows = await context.db
    .select({ priority, periodOrder, userName: users.displayName, id: evaluations.id })
    .from(evaluations)
    .innerJoin(users, eq(users.id, evaluations.userId))
    .innerJoin(periods, eq(periods.id, evaluations.periodId))
    .where(
      and(
        matchFilters(context, query),
        cursor &&
          sql`(${priority}, ${periodOrder}, ${users.displayName}, ${evaluations.id}) > ${cursor}`,
      ),
    )
    .orderBy(priority, periodOrder, users.displayName, evaluations.id)
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, (row) => [
    row.priority,
    row.periodOrder,
    row.userName,
    row.id,
  ]);
}

async function countEvaluations(context: ActorContext, query: EvaluationQuery) {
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
    .where(matchFilters(context, query));
  return getOnlyRow(rows);
}

function listPeriodOptions({ db, actor }: ActorContext) {
  return db
    .select({ id: periods.id, name: periods.name, status: periods.status })
    .from(periods)
    .where(eq(periods.companyId, actor.companyId))
    .orderBy(desc(periods.start), periods.name);
}

/** Orders by the reader's turn, in progress, finished and cancelled; then by newest period and by name. */
export async function listEvaluations(
  context: ActorContext,
  query: EvaluationQuery,
): Promise<EvaluationPage> {
  const [page, counts, periodOptions] = await Promise.all([
    getSortKeyPage(context, query),
    countEvaluations(context, query),
    listPeriodOptions(context),
  ]);
  const ids = page.items.map(({ id }) => id);
  const records = await selectEvaluationRecords(context).where(matchAnyId(evaluations.id, ids));
  const items = records
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((record) => buildSummary(context.actor, record));
  return { items, nextCursor: page.nextCursor, counts, periods: periodOptions };
}
