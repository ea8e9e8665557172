import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  searchSchema,
} from '../../http/schemas.js';
import { setPasswordSchema } from '../auth/schemas.js';
import { roleSchema } from '../users/schemas.js';

const inviteStatusSchema = z
  .enum(['sending', 'sent', 'mail_failed', 'accepted', 'expired', 'revoked'])
  .openapi('InviteStatus');

/** `not_joined` is every status except `accepted` and `revoked`. */
const statusFilterSchema = z
  .enum(['not_joined', ...inviteStatusSchema.options])
  .openapi('InviteStatusFilter');

const assignmentNames = {
  storeName: z.string().nullable(),
  gradeName: z.string().nullable(),
  courseName: z.string().nullable(),
};

export const inviteSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    storeId: idSchema.nullable(),
    ...assignmentNames,
    status: inviteStatusSchema,
    /** The mail server refused the address, so the mail is not retried. */
    isAddressRejected: z.boolean(),
    invitedByName: z.string().nullable(),
    createdAt: instantSchema,
    sentAt: instantSchema.nullable(),
    expiresAt: instantSchema,
    usedAt: instantSchema.nullable(),
    revokedAt: instantSchema.nullable(),
    allowedActions: z.array(z.enum(['resend', 'showLink', 'correctAddress', 'revoke'])),
  })
  .openapi('Invite');

export const inviteLinkSchema = z.object({ inviteUrl: z.string() });
export const createdInviteSchema = z
  .object({ ...inviteSchema.shape, ...inviteLinkSchema.shape })
  .openapi('CreatedInvite');

export const inviteFilterSchema = z.object({
  status: statusFilterSchema.optional(),
  storeId: idSchema.optional(),
  importId: idSchema.optional(),
  search: searchSchema,
});

export const inviteQuerySchema = inviteFilterSchema.extend(pageQuerySchema.shape);

export const invitePageSchema = createPageSchema(inviteSchema).extend({
  /** Of the invites that match every filter except `status`. */
  counts: z
    .object({
      not_joined: z.int(),
      sending: z.int(),
      sent: z.int(),
      mail_failed: z.int(),
      accepted: z.int(),
      expired: z.int(),
      revoked: z.int(),
    })
    .openapi('InviteCounts'),
});

/** Blank means that no name was given. */
export const optionalNameSchema = createTextSchema(100).optional();

export const createInviteSchema = z.object({
  email: emailSchema,
  role: roleSchema,
  storeId: idSchema.nullish(),
  displayName: optionalNameSchema,
  gradeId: idSchema.nullish(),
  courseId: idSchema.nullish(),
});

export const invitePreviewSchema = z
  .object({
    email: z.string(),
    /** Null when the inviter gave no name. */
    displayName: z.string().nullable(),
    role: roleSchema,
    companyName: z.string(),
    storeName: z.string().nullable(),
    invitedByName: z.string().nullable(),
  })
  .openapi('InvitePreview');

export const acceptInviteSchema = setPasswordSchema.extend({ displayName: optionalNameSchema });

export const importQuerySchema = z.object({
  dryRun: booleanQuerySchema.optional(),
  /** For rows with an empty role. The default is `staff`. */
  defaultRole: roleSchema.optional(),
  /** For staff and managers with an empty store. */
  defaultStoreId: idSchema.optional(),
});

const importRowSchema = z
  .object({
    rowNumber: z.int(),
    email: z.string(),
    displayName: z.string(),
    /** A dry run gives `ready` where a real one gives `invited`. `former` is a row marked as a leaver. */
    status: z.enum(['ready', 'invited', 'existing', 'duplicate', 'former', 'invalid']),
    errors: z.array(
      z.object({ code: z.string(), message: z.string(), details: z.object({ value: z.string() }) }),
    ),
    role: roleSchema.optional(),
    storeName: z.string().optional(),
    gradeName: z.string().optional(),
    courseName: z.string().optional(),
  })
  .openapi('InviteImportRow');

export const importResultSchema = z
  .object({
    /** Filters the invite list. Null in a dry run. */
    importId: idSchema.nullable(),
    rows: z.array(importRowSchema),
  })
  .openapi('InviteImportResult');

export type InviteStatus = z.infer<typeof inviteStatusSchema>;
export type InviteFilter = z.infer<typeof inviteFilterSchema>;
export type InviteQuery = z.infer<typeof inviteQuerySchema>;
export type CreateInviteInput = z.infer<typeof createInviteSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
export type AcceptInviteInput = z.infer<typeof acceptInviteSchema>;
export type ImportQuery = z.infer<typeof importQuerySchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
