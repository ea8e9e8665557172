import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Context } from '../../src/context.js';
import { convertPhoto } from '../../src/modules/media/formats.js';
import { getMediaKey, getThumbnailKey } from '../../src/modules/media/media-store.js';
import { mediaFiles, type HolderId } from '../../src/modules/media/tables.js';
import type { User } from '../../src/modules/users/tables.js';

export interface NewMediaFile {
  uploader: User;
  storagePath: string;
  content: Buffer;
  /** Of a photo. The default is `content`. */
  thumbnail?: Buffer;
  /** Marks the file as a video. */
  durationSec?: number;
  holderId?: HolderId;
}

export const generatePhotoPath = () => `${randomUUID()}.jpg`;

export function createPlainImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Stores each content as it is, without the conversion of an upload. */
export async function insertMediaFiles(
  { db, now, dependencies: { mediaStore } }: Context,
  newFiles: NewMediaFile[],
): Promise<void> {
  const rows = await Promise.all(
    newFiles.map(async ({ uploader, content, thumbnail = content, ...values }) => {
      const kind = values.durationSec ? ('video' as const) : ('photo' as const);
      const row = { ...values, kind, companyId: uploader.companyId, uploaderId: uploader.id };
      await mediaStore.writeFile(getMediaKey(row), content);
      if (kind === 'photo') await mediaStore.writeFile(getThumbnailKey(row), thumbnail);
      return { ...row, unheldSince: values.holderId ? null : now };
    }),
  );
  await db.insert(mediaFiles).values(rows);
}

/** Stores a photo, by default a plain one that nothing holds, and returns its storage path. `image` may be SVG. */
export async function insertPhoto(
  context: Context,
  uploader: User,
  { image, holderId }: { image?: Buffer; holderId?: HolderId } = {},
): Promise<string> {
  const storagePath = generatePhotoPath();
  const { full, thumbnail } = await convertPhoto(
    image ?? (await createPlainImage().png().toBuffer()),
  );
  await insertMediaFiles(context, [{ uploader, storagePath, content: full, thumbnail, holderId }]);
  return storagePath;
}
