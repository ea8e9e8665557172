import { z } from '@hono/zod-openapi';

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    details: z.record(z.string(), z.unknown()).optional(),
    requestId: z.string(),
  })
  .openapi('ApiError');

export const storableTextCheck = z.refine<string>(
  (text) => !text.includes('\0') && text.isWellFormed(),
  { error: 'Text must not contain NUL characters or unpaired surrogates' },
);

/** Trimmed text that may be empty and that PostgreSQL can store. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength).check(storableTextCheck);
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1);
}

function isSupportedYear(text: string): boolean {
  return text >= '1900' && text < '2200';
}

/**
 * Accepts `UTC` and `Area/Location` names. PostgreSQL reads an offset's sign the other way round, and an
 * abbreviation as another zone than `Intl` does: "IST" is Israel to one and India to the other.
 */
function isTimeZone(timeZone: string): boolean {
  if (timeZone !== 'UTC' && !timeZone.includes('/')) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const yearError = { error: 'Year must be from 1900 to 2199' };

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const nameSchema = createRequiredTextSchema(100);
export const searchSchema = createTextSchema(100).optional();
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const dateSchema = z.iso.date().refine(isSupportedYear, yearError);
export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine(isSupportedYear, yearError);
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, { error: 'Expected an IANA time zone such as America/New_York' });
export const versionSchema = z.int32().min(0);
export const booleanQuerySchema = z.enum(['true', 'false']).transform((value) => value === 'true');

export const instantSchema = z.iso.datetime().refine(isSupportedYear, yearError);
export const namedReferenceSchema = z
  .object({ id: idSchema, name: z.string() })
  .openapi('NamedReference');
