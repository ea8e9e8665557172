import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import type { DomainError } from '../errors.js';

export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** Awaits `statement`, and throws the matching entry of `errors` when it violates a named constraint. */
export async function mapConstraintErrors<Result>(
  statement: PromiseLike<Result>,
  errors: Record<string, DomainError>,
): Promise<Result> {
  try {
    return await statement;
  } catch (error) {
    throw errors[getDatabaseError(error)?.constraint ?? ''] ?? error;
  }
}
