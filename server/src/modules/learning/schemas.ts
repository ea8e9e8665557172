import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  searchSchema,
} from '../../http/schemas.js';
import { photoPathSchema, videoPathSchema } from '../media/schemas.js';

const MAX_POST_PHOTO_COUNT = 10;
const titleSchema = createRequiredTextSchema(120);

export const videoProgressSchema = z
  .object({
    positionSec: z.int(),
    completed: z.boolean(),
    /** Null until the person has started the video. */
    watchedAt: instantSchema.nullable(),
  })
  .openapi('VideoProgress');

export const videoSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    category: z.string(),
    description: z.string(),
    storagePath: z.string(),
    coverPath: z.string().nullable(),
    durationSec: z.int(),
    createdAt: instantSchema,
    progress: videoProgressSchema,
    allowedActions: z.array(z.enum(['edit', 'delete', 'viewCompletions'])),
  })
  .openapi('Video');

export const videoPageSchema = createPageSchema(videoSchema);

const videoFieldsSchema = z.object({
  title: titleSchema,
  category: createRequiredTextSchema(40),
  description: createTextSchema(2000).optional(),
  coverPath: photoPathSchema.nullable().optional(),
});

export const createVideoSchema = videoFieldsSchema.extend({
  id: idSchema.optional(),
  storagePath: videoPathSchema,
});
export const updateVideoSchema = videoFieldsSchema.partial();

export const saveProgressSchema = z.object({
  positionSec: z.int32().min(0),
  /** The furthest position of this viewing, so that rewinding before the write is sent loses no completion. */
  furthestPositionSec: z.int32().min(0).optional(),
  /** When the person was at `positionSec`. The default is now. */
  watchedAt: instantSchema.optional(),
});

export const viewerQuerySchema = pageQuerySchema.extend({
  storeId: idSchema.optional(),
  completed: booleanQuerySchema.optional(),
});

const viewerSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    storeName: z.string().nullable(),
    positionSec: z.int(),
    completedAt: instantSchema.nullable(),
  })
  .openapi('VideoViewer');

export const viewerPageSchema = createPageSchema(viewerSchema).extend({
  /** Both counts follow `storeId` and ignore `completed`. */
  userCount: z.int(),
  completedCount: z.int(),
});

export const postSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    body: z.string(),
    photoPaths: z.array(z.string()),
    authorId: idSchema,
    authorName: z.string(),
    storeId: idSchema.nullable(),
    storeName: z.string().nullable(),
    createdAt: instantSchema,
    editedAt: instantSchema.nullable(),
    allowedActions: z.array(z.enum(['edit', 'delete'])),
  })
  .openapi('KnowledgePost');

export const postPageSchema = createPageSchema(postSchema);
export const postQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  storeId: idSchema.optional(),
});

const postFieldsSchema = z.object({
  title: titleSchema,
  body: createRequiredTextSchema(10_000),
  photoPaths: z
    .array(photoPathSchema)
    .max(MAX_POST_PHOTO_COUNT)
    .refine((paths) => new Set(paths).size === paths.length, {
      error: 'photoPaths must not repeat a path',
    })
    .optional(),
  storeId: idSchema.nullable().optional(),
});

export const createPostSchema = postFieldsSchema.extend({ id: idSchema.optional() });
export const updatePostSchema = postFieldsSchema.partial();

export type CreateVideoInput = z.infer<typeof createVideoSchema>;
export type UpdateVideoInput = z.infer<typeof updateVideoSchema>;
export type SaveProgressInput = z.infer<typeof saveProgressSchema>;
export type ViewerQuery = z.infer<typeof viewerQuerySchema>;
export type PostQuery = z.infer<typeof postQuerySchema>;
export type CreatePostInput = z.infer<typeof createPostSchema>;
export type UpdatePostInput = z.infer<typeof updatePostSchema>;
