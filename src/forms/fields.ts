import { z } from 'zod';
import { i18n } from '@/i18n';

// Gives every schema messages in the user's words. A schema sets its own where it can say more.
z.config({
  customError(issue) {
    if (issue.input === undefined || issue.input === null || issue.input === '') {
      return i18n.t('common.validation.required');
    }
    if (issue.code === 'too_big' && issue.origin === 'string') {
      return i18n.t('common.validation.tooLong', { maximum: issue.maximum });
    }
    if (issue.code === 'invalid_format' && issue.format === 'email')
      return i18n.t('common.validation.email');
    return i18n.t('common.validation.invalid');
  },
});

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength);
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1);
}

export const nameSchema = createRequiredTextSchema(100);
export const emailSchema = z.string().trim().toLowerCase().check(z.email());
