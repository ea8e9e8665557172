import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Drizzle's and PostgreSQL's messages quote bound parameters, so only their codes are logged. */
export function describeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) {
    return { type: 'DrizzleQueryError', query: error.query, cause: describeError(error.cause) };
  }
  if (error instanceof pg.DatabaseError) {
    const { code, constraint, routine } = error;
    return { type: 'DatabaseError', code, constraint, routine };
  }
  if (error instanceof Error) {
    const cause = error.cause === undefined ? undefined : describeError(error.cause);
    return { type: error.name, stack: error.stack, cause };
  }
  return { type: typeof error };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: describeError } }, destination);
}
