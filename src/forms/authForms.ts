import { z } from 'zod';
import { i18n } from '@/i18n';
import { parseAccessLink } from '@/utils/accessLinks';
import { emailSchema, nameSchema } from './fields';

export const MIN_PASSWORD_LENGTH = 10;

const enteredPasswordSchema = z.string().min(1);
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, {
    error: () => i18n.t('auth.newPassword.rule', { count: MIN_PASSWORD_LENGTH }),
  })
  .max(128);

export const emailFormSchema = z.object({ email: emailSchema });
export const signInFormSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });
export const resetPasswordFormSchema = z.object({ password: newPasswordSchema });
export const acceptInviteFormSchema = z.object({
  displayName: nameSchema,
  password: newPasswordSchema,
});
export const changePasswordFormSchema = z.object({
  currentPassword: enteredPasswordSchema,
  password: newPasswordSchema,
});

export const pasteLinkFormSchema = z.object({
  link: z.string().transform((text, context) => {
    const link = parseAccessLink(text);
    if (!link) context.addIssue(i18n.t('auth.paste.invalid'));
    return link ?? z.NEVER;
  }),
});
