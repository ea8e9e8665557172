import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createDevelopmentConfig } from '../../dev/development-config.js';
import { FakeMailer } from '../../dev/FakeMailer.js';
import { FakePushGateway } from '../../dev/FakePushGateway.js';
import { createApp } from '../../src/app.js';
import { createContext } from '../../src/context.js';
import { createDependencies } from '../../src/dependencies.js';
import type { Job } from '../../src/jobs/job.js';
import { buildWorkerOptions } from '../../src/jobs/worker.js';
import { createLogger } from '../../src/logger.js';
import { startHttpServer } from '../../src/server.js';
import { createApiClient } from './api-client.js';

/** 10:00 on Wednesday 2027-03-10 in New York, the factories' zone. Each test starts at this instant. */
export const TEST_INSTANT = '2027-03-10T15:00:00.000Z';

class FakeClock {
  private instant = new Date(TEST_INSTANT);

  now() {
    return this.instant;
  }

  set(instant: string) {
    this.instant = new Date(instant);
  }

  advance(durationMs: number) {
    this.instant = new Date(this.instant.getTime() + durationMs);
  }
}

/** Starts the real app over HTTP on a database of its own. Await it once, at the top of a test file. */
export async function startTestServer(environment: NodeJS.ProcessEnv = {}) {
  const config = createDevelopmentConfig({
    DATABASE_URL: await createTemporaryDatabase(inject('templateDatabaseUrl')),
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'noren-media-')),
    PUBLIC_URL: 'https://noren.example.com',
    PORT: '0',
    ...environment,
  });
  const logLines: string[] = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (line.includes('"Request failed"')) console.error(line);
    },
  });
  const fakes = {
    clock: new FakeClock(),
    mailer: new FakeMailer(),
    pushGateway: new FakePushGateway(),
  };
  const dependencies = { ...createDependencies(config, logger), ...fakes };
  const db = dependencies.database;
  const httpServer = await startHttpServer(createApp(dependencies).fetch, config);
  const url = `http://127.0.0.1:${httpServer.port}`;

  const countLockedJobs = () => db.$count(sql`graphile_worker.jobs`, sql`locked_at is not null`);

  beforeEach(() => {
    fakes.clock.set(TEST_INSTANT);
    fakes.mailer.isFailing = false;
    fakes.pushGateway.isFailing = false;
  });

  afterAll(async () => {
    await httpServer.stop();
    await db.$client.end();
    await dropDatabase(config.DATABASE_URL);
    await rm(config.MEDIA_DIRECTORY, { recursive: true, force: true });
  });

  return {
    ...fakes,
    url,
    db,
    dependencies,
    logLines,
    /** A client with no session. */
    api: createApiClient(url),
    /** Runs every enqueued job once, including those that are waiting to be retried. */
    async runJobs() {
      await db.execute(
        sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`,
      );
      await runOnce(buildWorkerOptions(dependencies));
      // `runOnce` does not await the queries that record the results.
      await vi.waitUntil(async () => (await countLockedJobs()) === 0, {
        timeout: 20_000,
        interval: 5,
      });
    },
    runScheduledJob: (job: Job) => job.run(createContext(dependencies), {}),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
