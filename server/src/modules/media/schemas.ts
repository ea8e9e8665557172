import { z } from '@hono/zod-openapi';
import { idSchema } from '../../http/schemas.js';

/** A storage path is a UUID and an extension, so it cannot name anything outside the media directory. */
export const photoPathSchema = z.string().regex(/^[0-9a-f-]{36}\.jpg$/);
export const videoPathSchema = z.string().regex(/^[0-9a-f-]{36}\.(mp4|mov)$/);

export const mediaParamsSchema = z.object({ path: z.union([photoPathSchema, videoPathSchema]) });
export const mediaQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });

export const uploadQuerySchema = z.object({
  /** A client-generated id makes a photo's path `<id>.jpg` known in advance, and the upload idempotent. */
  id: idSchema.optional(),
});

export const uploadedMediaSchema = z
  .object({ storagePath: z.string(), durationSec: z.int().nullable() })
  .openapi('UploadedMedia');

export type MediaSize = z.infer<typeof mediaQuerySchema>['size'];
export type UploadedMedia = z.infer<typeof uploadedMediaSchema>;
