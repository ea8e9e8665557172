import { and, desc, eq, lt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { formatDate, formatMonth } from '../../dates.js';
import { selectIsoInstant } from '../../db/json-sql.js';
import { buildPage, parseCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { sendNotifications } from '../notifications/send-notifications.js';
import { users } from '../users/tables.js';
import { getManagedMonth, type MonthBasics } from './month-queries.js';
import type { ShiftChange } from './schemas.js';
import { shiftChanges, type ShiftDetails } from './tables.js';

type Assignment = ShiftDetails & { userId: string };

interface Change {
  before?: Assignment;
  after?: Assignment;
}

function pickDetails({ date, start, end, position }: ShiftDetails): ShiftDetails {
  return { date, start, end, position };
}

function describeShift({ date, start, end, position }: ShiftDetails): string {
  return `${formatDate(date)}, ${start}–${end}${position && ` (${position})`}`;
}

/** Describes one user's side of a change: a reassignment removes a shift for one user and adds it for another. */
function describeChange({ before, after }: Change, userId: string): string[] {
  const [from, to] = [before, after].map((side) => side?.userId === userId && describeShift(side));
  if (from && to) return [`Changed: ${from} is now ${to}.`];
  if (from) return [`Removed: ${from}.`];
  return to ? [`Added: ${to}.`] : [];
}

/** In a confirmed month, stores one notice per change and sends one notification per affected user. */
export async function recordShiftChanges(
  context: ActorContext,
  month: MonthBasics,
  changes: Change[],
): Promise<void> {
  if (month.status !== 'confirmed') return;
  const { db, actor, now } = context;
  const rows = changes.map(({ before, after }) => ({
    companyId: actor.companyId,
    shiftMonthId: month.id,
    actorId: actor.id,
    beforeUserId: before?.userId,
    before: before && pickDetails(before),
    afterUserId: after?.userId,
    after: after && pickDetails(after),
    createdAt: now,
  }));
  await db.insert(shiftChanges).values(rows);

  const userIds = new Set(
    changes.flatMap(({ before, after }) => [before?.userId ?? [], after?.userId ?? []].flat()),
  );
  userIds.delete(actor.id);
  await sendNotifications(
    context,
    [...userIds].map((userId) => ({
      userId,
      title: `Your shifts for ${formatMonth(month.month)} changed`,
      body: changes.flatMap((change) => describeChange(change, userId)).join('\n'),
      subjectType: 'my_shifts',
      subjectId: month.id,
    })),
  );
}

export async function listShiftChanges(
  context: ActorContext,
  shiftMonthId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ShiftChange>> {
  await getManagedMonth(context, shiftMonthId, 'read');
  const sortKey = parseCursor(cursor, z.tuple([z.int()]));
  const beforeUsers = alias(users, 'before_users');
  const afterUsers = alias(users, 'after_users');
  const rows = await context.db
    .select({
      id: shiftChanges.id,
      before: shiftChanges.before,
      after: shiftChanges.after,
      createdAt: selectIsoInstant<string>(shiftChanges.createdAt),
      actorName: users.displayName,
      beforeUserName: beforeUsers.displayName,
      afterUserName: afterUsers.displayName,
    })
    .from(shiftChanges)
    .innerJoin(users, eq(users.id, shiftChanges.actorId))
    .leftJoin(beforeUsers, eq(beforeUsers.id, shiftChanges.beforeUserId))
    .leftJoin(afterUsers, eq(afterUsers.id, shiftChanges.afterUserId))
    .where(
      and(eq(shiftChanges.shiftMonthId, shiftMonthId), sortKey && lt(shiftChanges.id, sortKey[0])),
    )
    .orderBy(desc(shiftChanges.id))
    .limit(limit + 1);
  return buildPage(rows, limit, ({ id }) => [id]);
}
