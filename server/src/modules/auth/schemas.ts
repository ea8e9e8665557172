import { z } from '@hono/zod-openapi';
import { createTextSchema, emailSchema, idSchema, instantSchema } from '../../http/schemas.js';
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

const deviceNameSchema = createTextSchema(100).optional();
const enteredPasswordSchema = z.string().min(1).max(1000);
const newPasswordSchema = z.string().min(10).max(128);

export const loginSchema = z.object({
  email: emailSchema,
  password: enteredPasswordSchema,
  companyId: idSchema.optional(),
  deviceName: deviceNameSchema,
});

/** The token of an invite or reset link. */
export const linkTokenSchema = z.object({ token: z.string().min(1).max(200) });

export const setPasswordSchema = linkTokenSchema.extend({
  password: newPasswordSchema,
  deviceName: deviceNameSchema,
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetPreviewSchema = z
  .object({ email: z.string(), companyName: z.string() })
  .openapi('PasswordResetPreview');

export const changePasswordSchema = z.object({
  currentPassword: enteredPasswordSchema,
  password: newPasswordSchema,
});

export const deviceSchema = z
  .object({
    id: idSchema,
    deviceName: z.string().nullable(),
    isCurrent: z.boolean(),
    createdAt: instantSchema,
    /** Accurate to an hour. */
    lastUsedAt: instantSchema,
  })
  .openapi('Device');

export type CurrentUser = z.infer<typeof currentUserSchema>;
export type NewSession = z.infer<typeof newSessionSchema>;
export type LoginInput = z.infer<typeof loginSchema>;
export type SetPasswordInput = z.infer<typeof setPasswordSchema>;
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;
