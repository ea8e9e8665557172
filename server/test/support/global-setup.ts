import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/db/migrate.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file copies. */
export async function setup(project: TestProject) {
  const url = await createTemporaryDatabase();
  await migrateDatabase(url);
  project.provide('templateDatabaseUrl', url);
  return () => dropDatabase(url);
}
