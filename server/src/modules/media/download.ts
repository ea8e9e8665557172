import { and, eq } from 'drizzle-orm';
import type { Context as HttpContext } from 'hono';
import type { ActorContext } from '../../context.js';
import { createNotFoundError } from '../../errors.js';
import { canReadFile } from './file-access.js';
import { getMediaKey, getThumbnailKey } from './media-store.js';
import type { MediaSize } from './schemas.js';
import { mediaFiles } from './tables.js';

export async function serveMedia(
  context: ActorContext,
  c: HttpContext,
  storagePath: string,
  size: MediaSize,
): Promise<Response> {
  const { db, actor, dependencies } = context;
  const [file] = await db
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.companyId, actor.companyId), eq(mediaFiles.storagePath, storagePath)));
  if (!file || !(await canReadFile(context, file))) {
    throw createNotFoundError('Media file', storagePath);
  }

  const key = size === 'thumbnail' ? getThumbnailKey(file) : getMediaKey(file);
  const response = await dependencies.mediaStore.serveFile(key, c);
  if (!response) throw createNotFoundError('Media file', storagePath);

  if (storagePath.endsWith('.mov')) response.headers.set('Content-Type', 'video/quicktime');
  response.headers.set('Accept-Ranges', 'bytes');
  response.headers.set('X-Content-Type-Options', 'nosniff');
  return response;
}
