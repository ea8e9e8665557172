import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Database } from './client.js';

/** The condition that selects one row of the actor's company. */
export function matchCompanyRow(
  table: { id: AnyPgColumn; companyId: AnyPgColumn },
  actor: { companyId: string },
  id: string,
): SQL | undefined {
  return and(eq(table.companyId, actor.companyId), eq(table.id, id));
}

/** `column = any($1)`: one bound parameter, however long `ids` is. */
export function matchAnyId(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

export const MAX_SPARSE_ID_COUNT = 300;

/**
 * Returns the `id` values of `query` if they are few, and undefined otherwise. A sorted page walks an index and expects
 * its matches early. Given a sparse filter as a list of ids, the planner looks those rows up instead.
 */
export async function findSparseIds(
  db: Database,
  query: SQLWrapper,
): Promise<string[] | undefined> {
  const { rows } = await db.execute<{ id: string }>(
    sql`select id from (${query}) as matches limit ${MAX_SPARSE_ID_COUNT + 1}`,
  );
  return rows.length > MAX_SPARSE_ID_COUNT ? undefined : rows.map(({ id }) => id);
}

/**
 * Matches `search` literally, ignoring case, accents and character width.
 * `foldedText` must be the result of the SQL function `fold_for_search`.
 */
export function matchSearch(foldedText: SQLWrapper, search: string | SQLWrapper): SQL {
  return sql`${foldedText} like build_search_pattern(${search})`;
}

/** For statements that always return one row, such as `insert … returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly one row, received rowCount=${rows.length}`);
  }
  return row;
}

/** Serializes the transactions that name the same `key`. The lock is released at commit or rollback. */
export async function acquireTransactionLock(db: Database, key: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Builds a prepared statement once per pool, so that a hot read skips SQL generation and planning. */
export function definePreparedQuery<Query>(
  prepare: (db: Database) => Query,
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}
