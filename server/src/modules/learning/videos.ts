import { randomUUID } from 'node:crypto';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { matchCompanyRow } from '../../db/queries.js';
import { createNotFoundError } from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import { holdMedia, releaseMedia } from '../media/holding.js';
import type { Role } from '../users/tables.js';
import type { CreateVideoInput, UpdateVideoInput } from './schemas.js';
import { videoProgress, videos } from './tables.js';

const allowedActionsByRole: Record<Role, ('edit' | 'delete' | 'viewCompletions')[]> = {
  staff: [],
  manager: ['viewCompletions'],
  admin: ['edit', 'delete', 'viewCompletions'],
};

async function selectVideos({ db, actor }: ActorContext, condition: SQL | undefined) {
  const { id, title, category, description, storagePath, coverPath, durationSec, createdAt } =
    videos;
  const rows = await db
    .select({
      video: { id, title, category, description, storagePath, coverPath, durationSec, createdAt },
      positionSec: videoProgress.positionSec,
      watchedAt: videoProgress.watchedAt,
      completedAt: videoProgress.completedAt,
    })
    .from(videos)
    .leftJoin(videoProgress, and(eq(videoProgress.videoId, id), eq(videoProgress.userId, actor.id)))
    .where(condition)
    .orderBy(sql`fold_for_search(${category})`, category, createdAt, id);
  return rows.map(({ video, positionSec, watchedAt, completedAt }) => ({
    ...video,
    progress: { positionSec: positionSec ?? 0, completed: completedAt !== null, watchedAt },
    allowedActions: allowedActionsByRole[actor.role],
  }));
}

/** The whole library with the actor's progress, by category and then in the order of upload. */
export function listVideos(context: ActorContext) {
  return selectVideos(context, eq(videos.companyId, context.actor.companyId));
}

export async function getVideo(context: ActorContext, id: string) {
  const [video] = await selectVideos(context, matchCompanyRow(videos, context.actor, id));
  if (!video) throw createNotFoundError('Video', id);
  return video;
}

/** Reuses the spelling of another video's category, so that "food safety" joins "Food safety". */
async function resolveCategory({ db, actor }: ActorContext, videoId: string, category: string) {
  const [existing] = await db
    .select({ category: videos.category })
    .from(videos)
    .where(
      and(
        eq(videos.companyId, actor.companyId),
        sql`${videos.id} <> ${videoId}`,
        sql`fold_for_search(${videos.category}) = fold_for_search(${category})`,
      ),
    )
    .limit(1);
  return existing?.category ?? category;
}

function holdCover(context: ActorContext, videoId: string, coverPath: string | null | undefined) {
  return holdMedia(context, {
    holderId: `video:${videoId}`,
    kind: 'photo',
    storagePaths: coverPath ? [coverPath] : [],
    field: 'coverPath',
  });
}

export async function createVideo(context: ActorContext, input: CreateVideoInput) {
  const { db, actor, now } = context;
  requireRole(actor, 'admin');
  const { id = randomUUID() } = input;

  const [file] = await holdMedia(context, {
    holderId: `video:${id}`,
    kind: 'video',
    storagePaths: [input.storagePath],
    field: 'storagePath',
  });
  if (!file?.durationSec) {
    throw new Error(`Video file has no duration, storagePath=${input.storagePath}`);
  }
  await holdCover(context, id, input.coverPath);

  await db.insert(videos).values({
    ...input,
    id,
    companyId: actor.companyId,
    category: await resolveCategory(context, id, input.category),
    durationSec: file.durationSec,
    createdAt: now,
  });
  return getVideo(context, id);
}

export async function updateVideo(context: ActorContext, id: string, input: UpdateVideoInput) {
  requireRole(context.actor, 'admin');
  const video = await getVideo(context, id);

  const category = await resolveCategory(context, id, input.category ?? video.category);
  await context.db
    .update(videos)
    .set({ ...input, category })
    .where(eq(videos.id, id));
  if (input.coverPath !== undefined) await holdCover(context, id, input.coverPath);
  return getVideo(context, id);
}

export async function deleteVideo(context: ActorContext, id: string): Promise<void> {
  const { db, actor } = context;
  requireRole(actor, 'admin');
  const { rowCount } = await db.delete(videos).where(matchCompanyRow(videos, actor, id));
  if (!rowCount) throw createNotFoundError('Video', id);
  await releaseMedia(context, `video:${id}`);
}
