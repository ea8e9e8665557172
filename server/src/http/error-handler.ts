import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import { getDatabaseError } from '../db/constraint-errors.js';
import { createDatabaseUnavailableError, DomainError, type ErrorKind } from '../errors.js';

const statusByKind: Record<ErrorKind, ContentfulStatusCode> = {
  unauthenticated: 401,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  gone: 410,
  tooLarge: 413,
  unsupportedType: 415,
  invalid: 422,
  throttled: 429,
  unavailable: 503,
};

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
/** SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

function toDomainError(error: Error): DomainError | undefined {
  if (error instanceof DomainError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new DomainError(
      error.status === 415 ? 'unsupportedType' : 'invalid',
      'malformed_body',
      error.message,
    );
  }
  const sqlState = getDatabaseError(error)?.code;
  // Service functions check references and duplicates first; these two remain for lost races and reused ids.
  if (sqlState === UNIQUE_VIOLATION || sqlState === FOREIGN_KEY_VIOLATION) {
    return new DomainError('conflict', 'conflict', 'The request conflicts with another change');
  }
  const isTransient = sqlState
    ? TRANSIENT_SQLSTATE.test(sqlState)
    : error instanceof DrizzleQueryError;
  return isTransient ? createDatabaseUnavailableError(error) : undefined;
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    const requestId = c.get('requestId');
    const domainError = toDomainError(error);
    if (!domainError || domainError.kind === 'unavailable') {
      logger.error({ error, requestId }, 'Request failed');
    }
    if (!domainError) {
      return c.json({ code: 'internal_error', message: 'Internal server error', requestId }, 500);
    }
    const { kind, code, message, extras } = domainError;
    return c.json({ code, message, ...extras, requestId }, statusByKind[kind]);
  };
}
