import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.js';
import { subjectTypeEnum } from './tables.js';

const notificationSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    body: z.string(),
    subjectType: z.enum(subjectTypeEnum.enumValues),
    subjectId: idSchema,
    readAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .openapi('Notification');

export const notificationPageSchema = createPageSchema(notificationSchema).extend({
  unreadCount: z.int(),
});
export const notificationQuerySchema = pageQuerySchema.extend({
  unread: booleanQuerySchema.optional(),
});

export const markAllReadSchema = z.object({
  /** The newest notification that the user saw. Later ones stay unread, even if this write was queued. */
  createdUntil: instantSchema,
});

export const notificationSettingsSchema = z.object({
  emailNotificationsEnabled: z.boolean().optional(),
  pushToken: createRequiredTextSchema(1000).optional(),
});

export type NotificationQuery = z.infer<typeof notificationQuerySchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
