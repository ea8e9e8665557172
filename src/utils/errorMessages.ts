import { i18n } from '@/i18n';
import { en } from '@/i18n/en';
import { ApiError, type ApiErrorBody } from '@/services/api/ApiError';

type ErrorCode = keyof typeof en.errors;

function isKnownCode(code: string): code is ErrorCode {
  return code in en.errors;
}

export function translateErrorCode({
  code,
  details,
}: Pick<ApiErrorBody, 'code' | 'details'>): string {
  return i18n.t(`errors.${isKnownCode(code) ? code : 'unknown'}`, { replace: details });
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? translateErrorCode(error) : i18n.t('errors.unknown');
}
