import { z } from '@hono/zod-openapi';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  emailSchema,
  idSchema,
  nameSchema,
  searchSchema,
} from '../../http/schemas.js';
import { expirySchema } from './record-schemas.js';
import { roleEnum, userStatusEnum } from './tables.js';

export const roleSchema = z.enum(roleEnum.enumValues).openapi('Role');
export const userStatusSchema = z.enum(userStatusEnum.enumValues).openapi('UserStatus');

export const userFields = {
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  status: userStatusSchema,
  storeId: idSchema.nullable(),
  gradeId: idSchema.nullable(),
  courseId: idSchema.nullable(),
};

export const userSchema = z.object(userFields).openapi('User');

export const userSummarySchema = z
  .object({
    ...userFields,
    /** The warning of the qualification that expires first. */
    expiry: z.union([expirySchema, z.null()]),
  })
  .openapi('UserSummary');

export const userFilterSchema = z.object({
  search: searchSchema,
  storeId: idSchema.optional(),
  gradeId: idSchema.optional(),
  courseId: idSchema.optional(),
  role: roleSchema.optional(),
  status: userStatusSchema.optional(),
  /** Keeps only users with a qualification that has expired or is about to. */
  expiring: booleanQuerySchema.optional(),
});

export const userQuerySchema = userFilterSchema.extend(pageQuerySchema.shape);

export const updateUserSchema = z
  .object({
    displayName: nameSchema,
    email: emailSchema,
    role: roleSchema,
    storeId: idSchema.nullable(),
    gradeId: idSchema.nullable(),
    courseId: idSchema.nullable(),
    /** `active` gives `invited` for a user who never accepted an invite. */
    status: z.enum(['active', 'disabled']),
  })
  .partial();

export const userChangePreviewSchema = z
  .object({
    /** The status that the user would have. */
    status: userStatusSchema,
    endedSessionCount: z.int(),
    revokesInvite: z.boolean(),
    resendsInvite: z.boolean(),
    cancelledEvaluationCount: z.int(),
    /** The evaluations that would get another evaluator, by that evaluator. */
    reassignments: z.array(z.object({ evaluatorName: z.string(), evaluationCount: z.int() })),
    /** The stores whose chosen evaluator the user would stop being. */
    clearedStoreNames: z.array(z.string()),
    flaggedShiftCount: z.int(),
    careerTexts: z.array(z.string()),
  })
  .openapi('UserChangePreview');

export type UserChangePreview = z.infer<typeof userChangePreviewSchema>;
export type UserFields = z.infer<typeof userSchema>;
export type UserSummary = z.infer<typeof userSummarySchema>;
export type UserFilter = z.infer<typeof userFilterSchema>;
export type UserQuery = z.infer<typeof userQuerySchema>;
export type UpdateUserInput = z.infer<typeof updateUserSchema>;
