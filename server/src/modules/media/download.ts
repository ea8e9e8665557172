import { and, eq } from 'drizzle-orm';
import type { Context as HttpContext } from 'hono';
import type { ActorContext } from '../../context.js';
import { createNotFoundError } from '../../errors.js';
import type { Actor } from '../auth/actor.js';
import { getMediaKey, getThumbnailKey } from './media-store.js';
import type { MediaSize } from './schemas.js';
import { mediaFiles, type MediaFile } from './tables.js';

function canReadFile(actor: Actor, file: MediaFile): boolean {
  if (file.uploaderId === actor.id) return true;
  if (file.holderId === null) return false;
  return file.storeId === null || file.storeId === actor.storeId || actor.role === 'admin';
}

export async function serveMedia(
  { db, actor, dependencies }: ActorContext,
  c: HttpContext,
  storagePath: string,
  size: MediaSize,
): Promise<Response> {
  const [file] = await db
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.companyId, actor.companyId), eq(mediaFiles.storagePath, storagePath)));
  if (!file || !canReadFile(actor, file)) throw createNotFoundError('Media file', storagePath);

  const key = size === 'thumbnail' ? getThumbnailKey(file) : getMediaKey(file);
  const response = await dependencies.mediaStore.serveFile(key, c);
  if (!response) throw createNotFoundError('Media file', storagePath);

  if (storagePath.endsWith('.mov')) response.headers.set('Content-Type', 'video/quicktime');
  response.headers.set('Accept-Ranges', 'bytes');
  response.headers.set('X-Content-Type-Options', 'nosniff');
  // An HTTP cache would outlast the user's access. The app's image cache is cleared at sign-out.
  response.headers.set('Cache-Control', 'private, no-store');
  return response;
}
