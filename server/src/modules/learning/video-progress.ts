import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ActorContext } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { buildPage, parseCursor } from '../../http/pagination.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { requireRole, type Actor } from '../auth/actor.js';
import { stores } from '../organization/tables.js';
import { users } from '../users/tables.js';
import type { SaveProgressInput, ViewerQuery } from './schemas.js';
import { videoProgress } from './tables.js';
import { getVideo } from './videos.js';

const COMPLETION_PERCENT = 90;

/** The latest viewing sets the position, in whatever order devices report. Completion never reverts. */
export async function saveVideoProgress(
  context: ActorContext,
  videoId: string,
  input: SaveProgressInput,
) {
  const { db, actor, now } = context;
  const { durationSec } = await getVideo(context, videoId);
  const furthestPositionSec = Math.max(input.positionSec, input.furthestPositionSec ?? 0);
  // A device whose clock runs ahead must not outrank later viewings.
  const watchedAt = new Date(
    Math.min(now.getTime(), Date.parse(input.watchedAt ?? now.toISOString())),
  );

  const { positionSec, completedAt } = videoProgress;
  const progress = getOnlyRow(
    await db
      .insert(videoProgress)
      .values({
        companyId: actor.companyId,
        videoId,
        userId: actor.id,
        positionSec: Math.min(input.positionSec, durationSec),
        watchedAt,
        completedAt: furthestPositionSec * 100 >= durationSec * COMPLETION_PERCENT ? now : null,
      })
      .onConflictDoUpdate({
        target: [videoProgress.videoId, videoProgress.userId],
        set: {
          positionSec: sql`case when excluded.watched_at >= ${videoProgress.watchedAt}
            then excluded.position_sec else ${positionSec} end`,
          watchedAt: sql`greatest(excluded.watched_at, ${videoProgress.watchedAt})`,
          completedAt: sql`coalesce(${completedAt}, excluded.completed_at)`,
        },
      })
      .returning(),
  );
  return {
    positionSec: progress.positionSec,
    completed: progress.completedAt !== null,
    watchedAt: progress.watchedAt,
  };
}

const viewerCursorSchema = z.tuple([createTextSchema(1000), idSchema]);

function matchManagedUsers(actor: Actor) {
  if (actor.role === 'admin') return undefined;
  return actor.storeId ? eq(users.storeId, actor.storeId) : eq(users.id, actor.id);
}

/** Active people by name, with their progress: the manager's store, or the whole company for an admin. */
export async function listVideoViewers(context: ActorContext, videoId: string, query: ViewerQuery) {
  const { db, actor } = context;
  requireRole(actor, 'manager', 'admin');
  await getVideo(context, videoId);
  const cursor = parseCursor(query.cursor, viewerCursorSchema);

  const { completedAt } = videoProgress;
  const isOwnProgress = and(eq(videoProgress.videoId, videoId), eq(videoProgress.userId, users.id));
  const isInScope = and(
    eq(users.companyId, actor.companyId),
    eq(users.status, 'active'),
    matchManagedUsers(actor),
    query.storeId ? eq(users.storeId, query.storeId) : undefined,
  );
  const matchesCompletion = query.completed ? isNotNull(completedAt) : isNull(completedAt);

  const rows = await db
    .select({
      userId: users.id,
      displayName: users.displayName,
      storeName: stores.name,
      positionSec: sql<number>`coalesce(${videoProgress.positionSec}, 0)`,
      completedAt,
    })
    .from(users)
    .leftJoin(videoProgress, isOwnProgress)
    .leftJoin(stores, eq(stores.id, users.storeId))
    .where(
      and(
        isInScope,
        query.completed === undefined ? undefined : matchesCompletion,
        cursor && sql`(${users.displayName}, ${users.id}) > (${cursor[0]}, ${cursor[1]})`,
      ),
    )
    .orderBy(users.displayName, users.id)
    .limit(query.limit + 1);
  const counts = await db
    .select({
      userCount: sql<number>`count(*)::int`,
      completedCount: sql<number>`count(${completedAt})::int`,
    })
    .from(users)
    .leftJoin(videoProgress, isOwnProgress)
    .where(isInScope);

  return {
    ...buildPage(rows, query.limit, (row) => [row.displayName, row.userId]),
    ...getOnlyRow(counts),
  };
}
