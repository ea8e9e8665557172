import { and, desc, eq, gt, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { matchCompanyRow, matchSearch } from '../../db/queries.js';
import { createNotFoundError } from '../../errors.js';
import { buildPage, parseCursor } from '../../http/pagination.js';
import { emailSchema, instantSchema } from '../../http/schemas.js';
import { requireRole } from '../auth/actor.js';
import { courses, grades, stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import { inviters } from './invite-details.js';
import { listAllowedActions, NOT_JOINED_STATUSES } from './rules.js';
import type { InviteFilter, InviteQuery, InviteStatus } from './schemas.js';
import { invites } from './tables.js';

const cursorSchema = z.tuple([instantSchema, emailSchema]);

function selectStatus(now: Date) {
  return sql<InviteStatus>`case
    when ${invites.usedAt} is not null then 'accepted'
    when ${invites.revokedAt} is not null then 'revoked'
    when ${invites.expiresAt} <= ${now} then 'expired'
    when ${invites.mailStatus} in ('retrying', 'rejected') then 'mail_failed'
    else ${invites.mailStatus}::text end`;
}

/** A condition on `invites` joined to `users`. */
export function matchInviteFilter(
  { actor, now }: ActorContext,
  filter: InviteFilter,
): SQL | undefined {
  const { status, storeId, importId, search } = filter;
  return and(
    eq(invites.companyId, actor.companyId),
    status && inArray(selectStatus(now), status === 'not_joined' ? NOT_JOINED_STATUSES : [status]),
    storeId ? eq(users.storeId, storeId) : undefined,
    importId ? eq(invites.importId, importId) : undefined,
    search ? matchSearch(users.searchText, search) : undefined,
  );
}

async function selectInvites({ db, now }: ActorContext, condition: SQL | undefined, limit: number) {
  const { id, userId, createdAt, sentAt, expiresAt, usedAt, revokedAt } = invites;
  const rows = await db
    .select({
      id,
      userId,
      email: users.email,
      displayName: users.displayName,
      role: users.role,
      userStatus: users.status,
      storeId: users.storeId,
      storeName: stores.name,
      gradeName: grades.name,
      courseName: courses.name,
      status: selectStatus(now),
      isAddressRejected: sql<boolean>`${invites.mailStatus} = 'rejected'`,
      invitedByName: inviters.displayName,
      createdAt,
      sentAt,
      expiresAt,
      usedAt,
      revokedAt,
    })
    .from(invites)
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(stores, eq(stores.id, users.storeId))
    .leftJoin(grades, eq(grades.id, users.gradeId))
    .leftJoin(courses, eq(courses.id, users.courseId))
    .leftJoin(inviters, eq(inviters.id, invites.invitedById))
    .where(condition)
    .orderBy(desc(createdAt), users.email)
    .limit(limit);
  return rows.map(({ userStatus, ...invite }) => ({
    ...invite,
    allowedActions: listAllowedActions(invite.status, userStatus),
  }));
}

async function countInvitesByStatus(context: ActorContext, filter: InviteFilter) {
  const rows = await context.db
    .select({ status: selectStatus(context.now), count: sql<number>`count(*)::int` })
    .from(invites)
    // A left join, which PostgreSQL drops when no condition reads `users`.
    .leftJoin(users, eq(users.id, invites.userId))
    .where(matchInviteFilter(context, { ...filter, status: undefined }))
    .groupBy(sql`1`);
  const counts = {
    not_joined: 0,
    sending: 0,
    sent: 0,
    mail_failed: 0,
    accepted: 0,
    expired: 0,
    revoked: 0,
  };
  for (const { status, count } of rows) {
    counts[status] = count;
    if (NOT_JOINED_STATUSES.includes(status)) counts.not_joined += count;
  }
  return counts;
}

/** Newest first, and by address within one import. */
export async function listInvites(context: ActorContext, query: InviteQuery) {
  requireRole(context.actor, 'admin');
  const cursor = parseCursor(query.cursor, cursorSchema);
  const isAfterCursor =
    cursor &&
    or(
      lt(invites.createdAt, new Date(cursor[0])),
      and(eq(invites.createdAt, new Date(cursor[0])), gt(users.email, cursor[1])),
    );
  const [rows, counts] = await Promise.all([
    selectInvites(context, and(matchInviteFilter(context, query), isAfterCursor), query.limit + 1),
    countInvitesByStatus(context, query),
  ]);
  return { ...buildPage(rows, query.limit, (row) => [row.createdAt, row.email]), counts };
}

export async function getInvite(context: ActorContext, id: string) {
  requireRole(context.actor, 'admin');
  const [invite] = await selectInvites(context, matchCompanyRow(invites, context.actor, id), 1);
  if (!invite) throw createNotFoundError('Invite', id);
  return invite;
}
