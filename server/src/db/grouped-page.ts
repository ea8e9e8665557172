import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { buildPage } from '../http/pagination.js';
import type { Database } from './client.js';

/** The index of a row's group, then the row's values of `sortColumns`. */
type SortKey = [groupIndex: number, ...values: unknown[]];

type GroupedRow = { id: string; sortKey: SortKey };

interface GroupedList {
  id: SQLWrapper;
  /** The tables and joins of the `from` clause. */
  source: SQL;
  condition: SQL | undefined;
  /** Mutually exclusive conditions, in the order of the list. */
  groups: (SQL | undefined)[];
  /** Ascending, and unique together. */
  sortColumns: [SQLWrapper, ...SQLWrapper[]];
  cursor: SortKey | undefined;
  limit: number;
}

function matchAfterCursor({ sortColumns, cursor }: GroupedList, groupIndex: number) {
  if (!cursor) return undefined;
  const [cursorGroupIndex, ...values] = cursor;
  if (groupIndex !== cursorGroupIndex) return sql`${groupIndex > cursorGroupIndex}`;
  // The first bound is redundant, but no index can serve a row comparison that spans tables.
  return sql`${sortColumns[0]} >= ${values[0]} and ${sortColumns} > ${values}`;
}

function selectGroup(list: GroupedList, group: SQL | undefined, groupIndex: number): SQL {
  const sortColumns = sql.join(list.sortColumns, sql`, `);
  return sql`(
    select ${list.id} as id, json_build_array(${groupIndex}::int, ${sortColumns}) as "sortKey"
    from ${list.source}
    where ${and(list.condition, group, matchAfterCursor(list, groupIndex))}
    order by ${sortColumns} limit ${list.limit + 1})`;
}

/**
 * Returns one page of ids of a list that is ordered by group and then by `sortColumns`. Ordering by a computed group
 * would sort every row. Here each group can follow an index, and PostgreSQL, which runs limited branches of a
 * `union all` one after another, stops when the page is full.
 */
export async function getGroupedPage(db: Database, list: GroupedList) {
  const branches = list.groups.map((group, groupIndex) => selectGroup(list, group, groupIndex));
  const { rows } = await db.execute<GroupedRow>(
    sql`${sql.join(branches, sql` union all `)} limit ${list.limit + 1}`,
  );
  const { items, nextCursor } = buildPage(rows, list.limit, (row) => row.sortKey);
  return { ids: items.map(({ id }) => id), nextCursor };
}
