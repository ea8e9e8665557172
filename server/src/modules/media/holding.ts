import { and, eq, inArray, isNull, notInArray, or } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { createFieldError } from '../../errors.js';
import { mediaFiles, type HolderId, type MediaFile, type MediaKind } from './tables.js';

interface MediaHold {
  holderId: HolderId;
  kind: MediaKind;
  storagePaths: string[];
  /** The body field that an error names. */
  field: string;
}

/**
 * Makes `storagePaths` the record's files of one kind: its readers may read them, and the cleanup job keeps them.
 * Those that it held before and no longer names are released. A new file must be the actor's own, unheld upload.
 */
export async function holdMedia(
  { db, actor, now }: ActorContext,
  { holderId, kind, storagePaths, field }: MediaHold,
): Promise<MediaFile[]> {
  const isOfKind = and(eq(mediaFiles.companyId, actor.companyId), eq(mediaFiles.kind, kind));
  const isHeld = eq(mediaFiles.holderId, holderId);
  const isOwnUpload = and(isNull(mediaFiles.holderId), eq(mediaFiles.uploaderId, actor.id));

  const files = await db
    .update(mediaFiles)
    .set({ holderId, unheldSince: null })
    .where(and(isOfKind, inArray(mediaFiles.storagePath, storagePaths), or(isHeld, isOwnUpload)))
    .returning();
  const missingPath = storagePaths.find((path) => !files.some((file) => file.storagePath === path));
  if (missingPath) {
    throw createFieldError(
      field,
      'media_missing',
      `${field} must name the actor's own uploads, received storagePath=${missingPath}`,
    );
  }

  await db
    .update(mediaFiles)
    .set({ holderId: null, unheldSince: now })
    .where(and(isOfKind, isHeld, notInArray(mediaFiles.storagePath, storagePaths)));
  return files;
}

/** For a deleted record. Its files become private to their uploaders until the cleanup job removes them. */
export async function releaseMedia(
  { db, actor, now }: ActorContext,
  holderId: HolderId,
): Promise<void> {
  await db
    .update(mediaFiles)
    .set({ holderId: null, unheldSince: now })
    .where(and(eq(mediaFiles.companyId, actor.companyId), eq(mediaFiles.holderId, holderId)));
}
