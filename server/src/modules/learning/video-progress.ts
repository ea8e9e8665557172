import { sql } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import type { SaveProgressInput } from './schemas.js';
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
