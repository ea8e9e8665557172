import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { DAY_MS, HOUR_MS } from '../../dates.js';
import { definePreparedQuery } from '../../db/queries.js';
import { companies, stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import type { Actor } from './actor.js';
import { getCurrentUser } from './current-user.js';
import type { NewSession } from './schemas.js';
import { sessions } from './tables.js';
import { generateToken, hashToken } from './tokens.js';

/** A session ends after this long without a request. */
export const SESSION_IDLE_TIMEOUT_MS = 60 * DAY_MS;
/** `lastUsedAt` is written at most this often, so that reads stay reads. */
const SESSION_RENEWAL_INTERVAL_MS = HOUR_MS;

const getActorQuery = definePreparedQuery((db) =>
  db
    .select({
      id: users.id,
      sessionId: sessions.id,
      companyId: users.companyId,
      displayName: users.displayName,
      role: users.role,
      storeId: users.storeId,
      timeZone: sql<string>`coalesce(${stores.timeZone}, ${companies.timeZone})`,
      companyTimeZone: companies.timeZone,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(companies, eq(companies.id, users.companyId))
    .leftJoin(stores, eq(stores.id, users.storeId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), eq(users.status, 'active')))
    .prepare('select_actor'),
);

export async function authenticateSession(
  { db, now }: Context,
  token: string,
): Promise<Actor | undefined> {
  const [row] = await getActorQuery(db).execute({ tokenHash: hashToken(token) });
  if (!row) return undefined;
  const { lastUsedAt, ...actor } = row;
  const idleMs = now.getTime() - lastUsedAt.getTime();
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return undefined;
  if (idleMs >= SESSION_RENEWAL_INTERVAL_MS) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, actor.sessionId));
  }
  return actor;
}

/** Returns the session's bearer token. Only its hash is stored. */
export async function createSession(
  { db, now }: Context,
  user: { id: string; companyId: string },
  deviceName?: string,
): Promise<string> {
  const token = generateToken();
  await db.insert(sessions).values({
    companyId: user.companyId,
    userId: user.id,
    tokenHash: hashToken(token),
    deviceName,
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

export async function startSession(
  context: Context,
  user: { id: string; companyId: string },
  deviceName: string | undefined,
): Promise<NewSession> {
  return {
    token: await createSession(context, user, deviceName),
    user: await getCurrentUser(context, user.id),
  };
}
