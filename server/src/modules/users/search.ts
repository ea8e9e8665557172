import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { addDays } from '../../dates.js';
import { findSparseIds, matchAnyId, matchSearch } from '../../db/queries.js';
import { buildPage, buildSinglePage, parseCursor, type Page } from '../../http/pagination.js';
import { idSchema, storableTextCheck } from '../../http/schemas.js';
import { canManageStore, requireRole } from '../auth/actor.js';
import { EXPIRY_WARNING_DAYS, getExpiry } from './expiry.js';
import type { UserFields, UserFilter, UserQuery, UserSummary } from './schemas.js';
import { users } from './tables.js';
import { selectUserTimeZone } from './time-zone.js';

/** Not trimmed, because folding turns a spacing accent such as ´ into a space. */
const cursorSchema = z.tuple([z.string().check(storableTextCheck), idSchema]);

/**
 * Planned for one page, a search walks the name order and expects its matches early, although every Zoe is at the
 * end. Planned for this many rows, it walks only when many users match. Rows beyond the page are never read.
 */
const SEARCH_PLAN_ROW_COUNT = 500;

type UserRow = UserFields & { searchText: string; daysLeft: number | null };

/** Keeps every qualification that may have a warning in some store: no zone is more than a day ahead of UTC. */
function matchNearExpiry(now: Date): SQL {
  return sql`qualifications.expires <= ${addDays(now.toISOString().slice(0, 10), EXPIRY_WARNING_DAYS + 1)}`;
}

/** Days until the first near expiry of a qualification of `users`, in their store's zone. A leaver has none. */
function selectDaysLeft({ actor, now }: ActorContext): SQL {
  return sql`(
    select expires - (${now}::timestamptz at time zone ${selectUserTimeZone(actor)})::date
    from qualifications
    where user_id = users.id and users.status <> 'disabled' and ${matchNearExpiry(now)}
    order by expires limit 1)`;
}

/** A redundant condition that spares a walk through every name when few qualifications are near expiry. */
async function matchExpiryCandidates({ db, actor, now }: ActorContext): Promise<SQL | undefined> {
  const userIds = await findSparseIds(
    db,
    sql`select user_id as id from qualifications where company_id = ${actor.companyId} and ${matchNearExpiry(now)}`,
  );
  return userIds && matchAnyId(users.id, userIds);
}

/** A search too short for the trigram index gets a redundant condition that the character index can serve. */
function matchSearchText(search: string): SQL | undefined {
  const hasEachCharacter = sql`string_to_array(users.search_text, null) @> string_to_array(fold_for_search(${search}), null)`;
  const hasTrigram = /[\p{L}\p{N}]{3}/u.test(search);
  return and(matchSearch(users.searchText, search), hasTrigram ? undefined : hasEachCharacter);
}

/** The caller has checked that the actor may see the users of `filter.storeId`, or of every store without it. */
export function matchUserFilter(context: ActorContext, filter: UserFilter): SQL | undefined {
  return and(
    eq(users.companyId, context.actor.companyId),
    filter.search ? matchSearchText(filter.search) : undefined,
    filter.storeId ? eq(users.storeId, filter.storeId) : undefined,
    filter.gradeId ? eq(users.gradeId, filter.gradeId) : undefined,
    filter.courseId ? eq(users.courseId, filter.courseId) : undefined,
    filter.role && eq(users.role, filter.role),
    filter.status && eq(users.status, filter.status),
    filter.expiring ? sql`${selectDaysLeft(context)} <= ${EXPIRY_WARNING_DAYS}` : undefined,
  );
}

/** Not a named statement: the right index depends on how rare the search text is, which a cached plan cannot know. */
async function selectUserRows(context: ActorContext, query: UserQuery): Promise<UserRow[]> {
  const cursor = parseCursor(query.cursor, cursorSchema);
  const isAfterCursor = cursor && sql`(search_text, id) > (${cursor[0]}, ${cursor[1]})`;
  const isCandidate = query.expiring ? await matchExpiryCandidates(context) : undefined;
  const { rows } = await context.db.execute<UserRow>(sql`
    with matches as materialized (
      select id, email, display_name, role, status, store_id, grade_id, course_id, search_text
      from users
      where ${and(matchUserFilter(context, query), isCandidate, isAfterCursor)}
      order by search_text, id
      limit ${query.search ? SEARCH_PLAN_ROW_COUNT : query.limit + 1}
    )
    select id, email, display_name as "displayName", role, status, store_id as "storeId", grade_id as "gradeId",
      course_id as "courseId", search_text as "searchText", ${selectDaysLeft(context)} as "daysLeft"
    from (select * from matches limit ${query.limit + 1}) as users
    order by search_text, id`);
  return rows;
}

/** In name order. An admin searches the company, and a manager their own store. */
export async function searchUsers(
  context: ActorContext,
  query: UserQuery,
): Promise<Page<UserSummary>> {
  const { actor } = context;
  requireRole(actor, 'manager', 'admin');
  const storeId = query.storeId ?? (actor.role === 'admin' ? null : actor.storeId);
  if (!canManageStore(actor, storeId)) return buildSinglePage([]);

  const rows = await selectUserRows(context, { ...query, storeId: storeId ?? undefined });
  const { items, nextCursor } = buildPage(rows, query.limit, (row) => [row.searchText, row.id]);
  return {
    items: items.map(({ searchText, daysLeft, ...user }) => ({
      ...user,
      expiry: getExpiry(daysLeft),
    })),
    nextCursor,
  };
}
