import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../config.js';
import { createDatabaseUnavailableError } from '../errors.js';

/** The pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type DatabasePool = NodePgDatabase & { $client: pg.Pool };

const casing = 'snake_case';

/**
 * JIT compilation costs more than any of this server's queries takes to run. The default page cost is that of a
 * spinning disk, with which PostgreSQL reads every user rather than look up one page of them.
 */
export const CONNECTION_OPTIONS = '-c timezone=UTC -c jit=off -c random_page_cost=1.1';

export function createDatabasePool(url: string, logger: Logger): DatabasePool {
  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 20_000,
    options: CONNECTION_OPTIONS,
  });
  // Without both listeners, a lost connection is an unhandled 'error' event that ends the process.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection lost'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ error }, 'Database connection lost'));
  });
  return drizzle(pool, { casing });
}

/** Checks the client out itself, because Drizzle's pool transaction leaks it when `begin` fails. */
export async function runInTransaction<Result>(
  database: DatabasePool,
  run: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((error: unknown) => {
    throw createDatabaseUnavailableError(error);
  });
  try {
    return await drizzle(client, { casing }).transaction(run);
  } finally {
    client.release();
  }
}

export async function connectToDatabase(url: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const reason = error instanceof Error ? error.message : 'connection failed';
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${new URL(url).host} (${reason}). Start PostgreSQL, or set DATABASE_URL to its address.`,
    );
  }
}
