import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { buildPage } from '../../http/pagination.js';
import { requireRole, type Actor } from '../auth/actor.js';
import { stores } from '../organization/tables.js';
import { matchAfterPerson } from '../users/person-cursor.js';
import { users } from '../users/tables.js';
import type { ViewerQuery } from './schemas.js';
import { videoProgress } from './tables.js';
import { getVideo } from './videos.js';

const { completedAt } = videoProgress;

function matchManagedUsers(actor: Actor) {
  if (actor.role === 'admin') return undefined;
  return actor.storeId ? eq(users.storeId, actor.storeId) : eq(users.id, actor.id);
}

function matchUserProgress(videoId: string) {
  return and(eq(videoProgress.videoId, videoId), eq(videoProgress.userId, users.id));
}

async function getViewerPage(
  db: Database,
  videoId: string,
  isInScope: SQL | undefined,
  { completed, cursor, limit }: ViewerQuery,
) {
  const matchesCompletion = completed ? isNotNull(completedAt) : isNull(completedAt);
  const rows = await db
    .select({
      userId: users.id,
      displayName: users.displayName,
      storeName: stores.name,
      positionSec: sql<number>`coalesce(${videoProgress.positionSec}, 0)`,
      completedAt,
    })
    .from(users)
    .leftJoin(videoProgress, matchUserProgress(videoId))
    .leftJoin(stores, eq(stores.id, users.storeId))
    .where(
      and(
        isInScope,
        completed === undefined ? undefined : matchesCompletion,
        matchAfterPerson(cursor),
      ),
    )
    .orderBy(users.displayName, users.id)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.displayName, row.userId]);
}

/** Active people by name, with their progress: the manager's store, or the whole company for an admin. */
export async function listVideoViewers(context: ActorContext, videoId: string, query: ViewerQuery) {
  const { db, actor } = context;
  requireRole(actor, 'manager', 'admin');
  const isInScope = and(
    eq(users.companyId, actor.companyId),
    eq(users.status, 'active'),
    matchManagedUsers(actor),
    query.storeId ? eq(users.storeId, query.storeId) : undefined,
  );
  const hasCompleted = sql`exists (select from ${videoProgress} where ${matchUserProgress(videoId)} and ${isNotNull(completedAt)})`;
  const [page, userCount, completedCount] = await Promise.all([
    getViewerPage(db, videoId, isInScope, query),
    db.$count(users, isInScope),
    db.$count(users, and(isInScope, hasCompleted)),
    getVideo(context, videoId),
  ]);
  return { ...page, userCount, completedCount };
}
