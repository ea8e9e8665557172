import { and, desc, eq, gt, ne, sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { createNotFoundError } from '../../errors.js';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions.js';
import { sessions } from './tables.js';

export function listDevices({ db, actor, now }: ActorContext) {
  const { id, deviceName, createdAt, lastUsedAt } = sessions;
  const isCurrent = sql<boolean>`${id} = ${actor.sessionId}`;
  const idleCutoff = new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
  return db
    .select({ id, deviceName, isCurrent, createdAt, lastUsedAt })
    .from(sessions)
    .where(and(eq(sessions.userId, actor.id), gt(lastUsedAt, idleCutoff)))
    .orderBy(desc(isCurrent), desc(lastUsedAt));
}

export async function endSession({ db, actor }: ActorContext, id: string): Promise<void> {
  const { rowCount } = await db
    .delete(sessions)
    .where(and(eq(sessions.userId, actor.id), eq(sessions.id, id)));
  if (!rowCount) throw createNotFoundError('Session', id);
}

export async function endOtherSessions({ db, actor }: ActorContext): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, actor.id), ne(sessions.id, actor.sessionId)));
}
