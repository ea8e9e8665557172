import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { and, eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { createUnavailableError, DomainError } from '../../errors.js';
import { requireRole } from '../auth/actor.js';
import { convertPhoto, readVideoDurationSec } from './formats.js';
import { getMediaKey, getThumbnailKey } from './media-store.js';
import { receiveFile } from './receive-file.js';
import type { UploadedMedia } from './schemas.js';
import { mediaFiles, type MediaFile } from './tables.js';

type NewFile = Pick<MediaFile, 'companyId' | 'storagePath' | 'kind' | 'durationSec'>;

export async function uploadMedia(
  context: ActorContext,
  request: IncomingMessage,
  id: string = randomUUID(),
): Promise<UploadedMedia> {
  try {
    return await storeUpload(context, request, id);
  } catch (error) {
    // Database and request failures arrive wrapped, so a bare system error comes from the media store.
    if (!(error instanceof Error && 'syscall' in error)) throw error;
    throw createUnavailableError('media_unavailable', 'The media store is not writable', error);
  }
}

function storeUpload(
  context: ActorContext,
  request: IncomingMessage,
  id: string,
): Promise<UploadedMedia> {
  const { actor } = context;
  const { mediaStore } = context.dependencies;
  return mediaStore.withStagingFile(async (stagingPath) => {
    const { kind, extension } = await receiveFile(request, stagingPath, (format) => {
      if (format.kind === 'video') requireRole(actor, 'admin');
    });
    const file = { companyId: actor.companyId, storagePath: `${id}.${extension}`, kind };

    if (kind === 'video') {
      const durationSec = await readVideoDurationSec(stagingPath);
      return recordFile(context, { ...file, durationSec }, () =>
        mediaStore.moveFile(getMediaKey(file), stagingPath),
      );
    }
    const { full, thumbnail } = await convertPhoto(stagingPath);
    return recordFile(context, { ...file, durationSec: null }, async () => {
      await mediaStore.writeFile(getMediaKey(file), full);
      try {
        await mediaStore.writeFile(getThumbnailKey(file), thumbnail);
      } catch (error) {
        await mediaStore.deleteFile(getMediaKey(file));
        throw error;
      }
    });
  });
}

/** The row commits only after `storeContent` succeeds. A repeated upload keeps the first content. */
function recordFile(
  { actor, now, dependencies }: ActorContext,
  file: NewFile,
  storeContent: () => Promise<void>,
): Promise<UploadedMedia> {
  const { storagePath, durationSec } = file;
  return runInTransaction(dependencies.database, async (db) => {
    const { rowCount } = await db
      .insert(mediaFiles)
      .values({ ...file, uploaderId: actor.id, unheldSince: now })
      .onConflictDoNothing();
    if (rowCount) {
      await storeContent();
      return { storagePath, durationSec };
    }

    const [earlierUpload] = await db
      .select({ storagePath: mediaFiles.storagePath, durationSec: mediaFiles.durationSec })
      .from(mediaFiles)
      .where(
        and(
          eq(mediaFiles.companyId, actor.companyId),
          eq(mediaFiles.storagePath, storagePath),
          eq(mediaFiles.uploaderId, actor.id),
        ),
      );
    if (!earlierUpload) {
      throw new DomainError(
        'conflict',
        'conflict',
        `Another user uploaded this id, storagePath=${storagePath}`,
      );
    }
    return earlierUpload;
  });
}
