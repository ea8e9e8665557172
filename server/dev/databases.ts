import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { connectToDatabase } from '../src/db/client.js';

const environmentFile = new URL('../.env', import.meta.url);
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

export const developmentDatabaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/noren_dev';

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(developmentDatabaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(url: string): string {
  return new URL(url).pathname.slice(1);
}

async function runMaintenanceQuery(text: string, values?: unknown[]) {
  const client = await connectToDatabase(buildDatabaseUrl('postgres'));
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const name = getDatabaseName(url);
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  if (!rowCount) await runMaintenanceQuery(`create database "${name}"`);
}

/** Creates a database with a random name on the development PostgreSQL server and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `noren_test_${randomBytes(6).toString('hex')}`;
  const template = templateUrl ? ` template "${getDatabaseName(templateUrl)}"` : '';
  await runMaintenanceQuery(`create database "${name}"${template}`);
  return buildDatabaseUrl(name);
}

export async function dropDatabase(url: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists "${getDatabaseName(url)}" with (force)`);
}
