export type ErrorKind =
  | 'unauthenticated'
  | 'forbidden'
  | 'notFound'
  | 'conflict'
  | 'gone'
  | 'tooLarge'
  | 'unsupportedType'
  | 'invalid'
  | 'throttled'
  | 'unavailable';

export interface ErrorExtras {
  /** Messages by dotted body path, such as `goals.0.weight`. */
  fieldErrors?: Record<string, string>;
  /** Values that the app interpolates into its message for `code`. */
  details?: Record<string, unknown>;
}

/** An expected refusal. The app maps `code` to the user's words; `message` is for developers. */
export class DomainError extends Error {
  constructor(
    readonly kind: ErrorKind,
    readonly code: string,
    message: string,
    readonly extras: ErrorExtras = {},
  ) {
    super(message);
  }
}

export function createNotFoundError(entity: string, id: string): DomainError {
  return new DomainError('notFound', 'not_found', `${entity} not found, received id=${id}`);
}

export function createForbiddenError(message: string): DomainError {
  return new DomainError('forbidden', 'forbidden', message);
}

/** For a failure that a retry may not meet. `cause` is logged and never sent to the client. */
export function createUnavailableError(code: string, message: string, cause: unknown): DomainError {
  return Object.assign(new DomainError('unavailable', code, message), { cause });
}

export function createDatabaseUnavailableError(cause: unknown): DomainError {
  return createUnavailableError('unavailable', 'The database is unavailable', cause);
}

export function createFieldError(
  field: string,
  code: string,
  message: string,
  details?: ErrorExtras['details'],
): DomainError {
  return new DomainError('invalid', code, message, { fieldErrors: { [field]: message }, details });
}

/** For an id in a request body that names no row of the actor's company. */
export function createUnknownReferenceError(field: string, id: string): DomainError {
  return createFieldError(field, 'unknown_reference', `Unknown reference, received ${field}=${id}`);
}
