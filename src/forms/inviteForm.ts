import { z } from 'zod';
import { i18n } from '@/i18n';
import { createTextSchema, emailSchema } from './fields';
import { roleSchema } from './userForms';

export const inviteFormSchema = z
  .object({
    email: emailSchema,
    displayName: createTextSchema(100),
    role: roleSchema,
    storeId: z.string().nullable(),
    gradeId: z.string().nullable(),
    courseId: z.string().nullable(),
  })
  .refine(({ role, storeId }) => role === 'admin' || storeId !== null, {
    path: ['storeId'],
    error: () => i18n.t('errors.invite_store_required'),
  });

export type InviteFormValues = z.infer<typeof inviteFormSchema>;

export function createAddressFormSchema(currentEmail: string) {
  const error = () => i18n.t('invites.detail.addressUnchanged');
  return z.object({ email: emailSchema.refine((email) => email !== currentEmail, { error }) });
}
