import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { definePreparedQuery, matchSearch } from '../../db/queries.js';
import { buildPage, buildSinglePage, parseCursor, type Page } from '../../http/pagination.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { canManageStore, requireRole } from '../auth/actor.js';
import { EXPIRY_WARNING_DAYS, getExpiry } from './expiry.js';
import type { UserFilter, UserQuery, UserSummary } from './schemas.js';
import { users } from './tables.js';

const cursorSchema = z.tuple([createTextSchema(2000), idSchema]);

const { placeholder } = sql;

/** Days until the user's first qualification expires, in their store's zone. Null for a disabled user. */
const selectDaysLeft = sql<number | null>`(
  select min(qualifications.expires) - (${placeholder('now')}::timestamptz at time zone coalesce(
    (select stores.time_zone from stores where stores.id = users.store_id),
    ${placeholder('companyTimeZone')}
  ))::date
  from qualifications
  where qualifications.user_id = users.id and users.status <> 'disabled'
)`;

function matchOptionalFilter(column: AnyPgColumn, name: string): SQL {
  return sql`(${column} = ${placeholder(name)} or ${placeholder(name)}::text is null)`;
}

const getSearchQuery = definePreparedQuery((db) =>
  db
    .select({
      id: users.id,
      email: users.email,
      displayName: users.displayName,
      role: users.role,
      status: users.status,
      storeId: users.storeId,
      gradeId: users.gradeId,
      courseId: users.courseId,
      searchText: users.searchText,
      daysLeft: selectDaysLeft,
    })
    .from(users)
    .where(
      and(
        eq(users.companyId, placeholder('companyId')),
        matchSearch(users.searchText, placeholder('search')),
        matchOptionalFilter(users.storeId, 'storeId'),
        matchOptionalFilter(users.gradeId, 'gradeId'),
        matchOptionalFilter(users.courseId, 'courseId'),
        matchOptionalFilter(users.role, 'role'),
        matchOptionalFilter(users.status, 'status'),
        sql`(not ${placeholder('expiring')} or ${selectDaysLeft} <= ${EXPIRY_WARNING_DAYS})`,
        sql`(${placeholder('afterId')}::uuid is null or (${users.searchText}, ${users.id}) > (${placeholder('afterText')}, ${placeholder('afterId')}))`,
      ),
    )
    .orderBy(users.searchText, users.id)
    .limit(placeholder('rowLimit'))
    .prepare('search_users'),
);

interface RowRange {
  after?: z.infer<typeof cursorSchema>;
  rowLimit?: number;
}

/** The company's users that match `filter`, in name order. The caller has checked the actor's access. */
export function selectUsers(
  { db, actor, now }: ActorContext,
  filter: UserFilter,
  { after, rowLimit }: RowRange = {},
) {
  return getSearchQuery(db).execute({
    companyId: actor.companyId,
    companyTimeZone: actor.companyTimeZone,
    now,
    search: filter.search ?? '',
    storeId: filter.storeId ?? null,
    gradeId: filter.gradeId ?? null,
    courseId: filter.courseId ?? null,
    role: filter.role ?? null,
    status: filter.status ?? null,
    expiring: filter.expiring ?? false,
    afterText: after?.[0] ?? null,
    afterId: after?.[1] ?? null,
    rowLimit: rowLimit ?? null,
  });
}

/** An admin searches the company, and a manager their own store. */
export async function searchUsers(
  context: ActorContext,
  query: UserQuery,
): Promise<Page<UserSummary>> {
  const { actor } = context;
  requireRole(actor, 'manager', 'admin');
  const storeId = query.storeId ?? (actor.role === 'admin' ? null : actor.storeId);
  if (!canManageStore(actor, storeId)) return buildSinglePage([]);

  const rows = await selectUsers(
    context,
    { ...query, storeId: storeId ?? undefined },
    { after: parseCursor(query.cursor, cursorSchema), rowLimit: query.limit + 1 },
  );
  const { items, nextCursor } = buildPage(rows, query.limit, (row) => [row.searchText, row.id]);
  return {
    items: items.map(({ searchText, daysLeft, ...user }) => ({
      ...user,
      expiry: getExpiry(daysLeft),
    })),
    nextCursor,
  };
}
