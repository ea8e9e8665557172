import { z } from '@hono/zod-openapi';
import { createTextSchema, emailSchema, idSchema } from '../../http/schemas.js';
import { roleSchema, userStatusSchema } from '../users/schemas.js';

export const currentUserSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    status: userStatusSchema,
    companyId: idSchema,
    companyName: z.string(),
    companyTimeZone: z.string(),
    storeId: idSchema.nullable(),
    storeName: z.string().nullable(),
    timeZone: z.string(),
    gradeId: idSchema.nullable(),
    courseId: idSchema.nullable(),
    emailNotificationsEnabled: z.boolean(),
  })
  .openapi('CurrentUser');

export const newSessionSchema = z
  .object({ token: z.string(), user: currentUserSchema })
  .openapi('NewSession');

export const loginSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(1000),
  companyId: idSchema.optional(),
  deviceName: createTextSchema(100).optional(),
});

export type CurrentUser = z.infer<typeof currentUserSchema>;
export type NewSession = z.infer<typeof newSessionSchema>;
export type LoginInput = z.infer<typeof loginSchema>;
