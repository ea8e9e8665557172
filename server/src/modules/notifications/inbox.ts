import { and, desc, eq, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { createNotFoundError } from '../../errors.js';
import { buildPage, parseCursor } from '../../http/pagination.js';
import { idSchema, instantSchema } from '../../http/schemas.js';
import type { NotificationQuery } from './schemas.js';
import { notifications } from './tables.js';

const cursorSchema = z.tuple([instantSchema, idSchema]);

export async function listNotifications({ db, actor }: ActorContext, query: NotificationQuery) {
  const cursor = parseCursor(query.cursor, cursorSchema);
  const isOwn = eq(notifications.userId, actor.id);
  const isUnread = isNull(notifications.readAt);
  const { id, title, body, subjectType, subjectId, readAt, createdAt } = notifications;
  const rows = await db
    .select({ id, title, body, subjectType, subjectId, readAt, createdAt })
    .from(notifications)
    .where(
      and(
        isOwn,
        query.unread ? isUnread : undefined,
        cursor && sql`(${createdAt}, ${id}) < (${cursor[0]}, ${cursor[1]})`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(query.limit + 1);
  const unreadCount = await db.$count(notifications, and(isOwn, isUnread));
  return { ...buildPage(rows, query.limit, (row) => [row.createdAt, row.id]), unreadCount };
}

export async function markNotificationRead(
  { db, actor, now }: ActorContext,
  id: string,
): Promise<void> {
  const { rowCount } = await db
    .update(notifications)
    .set({ readAt: sql`coalesce(${notifications.readAt}, ${now})` })
    .where(and(eq(notifications.userId, actor.id), eq(notifications.id, id)));
  if (!rowCount) throw createNotFoundError('Notification', id);
}

async function markMatchingRead({ db, actor, now }: ActorContext, condition: SQL): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: now })
    .where(and(eq(notifications.userId, actor.id), isNull(notifications.readAt), condition));
}

export function markAllNotificationsRead(context: ActorContext, createdUntil: Date): Promise<void> {
  return markMatchingRead(context, lte(notifications.createdAt, createdUntil));
}

/** For an actor who has just done what the notifications about `subjectId` asked for. */
export function markSubjectRead(context: ActorContext, subjectId: string): Promise<void> {
  return markMatchingRead(context, eq(notifications.subjectId, subjectId));
}
