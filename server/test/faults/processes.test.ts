import { randomUUID } from 'node:crypto';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { afterEach, expect, it, vi } from 'vitest';
import { startServerProcess, type ServerProcess } from '../../dev/server-process.js';
import { startSmtpReceiver } from '../../dev/smtp-receiver.js';
import { HOUR_MS } from '../../src/dates.js';
import { unlockAbandonedJobs } from '../../src/jobs/unlock-abandoned-jobs.js';
import { invites } from '../../src/modules/invites/tables.js';
import { createApiClient } from '../support/api-client.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

/** Arranges data and inspects the database. The processes under test share that database. */
const server = await startTestServer();
const waitOptions = { timeout: 45_000, interval: 100 };
const cleanups: (() => Promise<unknown>)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
  // A job that a killed process left behind would send its mail to the next test's receiver.
  await makeJobsDue();
  await server.db.execute(
    sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
});

async function arrangeScenario() {
  // The processes use the system clock, so the sessions must be current by it.
  server.clock.set(new Date().toISOString());
  const { admin, company, store } = await createTestCompany(server);
  const smtpReceiver = await startSmtpReceiver();
  cleanups.push(smtpReceiver.stop);

  async function startProcess() {
    const { DATABASE_URL, MEDIA_DIRECTORY } = server.dependencies.config;
    const process = await startServerProcess('src/main.ts', {
      DATABASE_URL: `${DATABASE_URL}?application_name=noren_under_test`,
      MEDIA_DIRECTORY,
      SMTP_URL: smtpReceiver.url,
    });
    cleanups.push(() => process.stop('SIGKILL'));
    return process;
  }

  /** Inviting writes a user, an invite, an access event and a mail job, so it exercises the whole transaction. */
  const writes = Array.from({ length: 40 }, () => ({
    key: randomUUID(),
    email: `${randomUUID()}@example.com`,
  }));

  /** Resolves with undefined when no response arrives. */
  function sendInvite({ url }: { url: string }, { key, email }: (typeof writes)[number]) {
    return createApiClient(url, admin.api.token)
      .post('/invites', { email, role: 'staff', storeId: store.id }, { 'Idempotency-Key': key })
      .catch(() => undefined);
  }

  /** Sends every write at once, and injects the fault when the fifth is acknowledged. */
  function sendAllWithFault(process: ServerProcess, injectFault: () => Promise<unknown>) {
    let responseCount = 0;
    return Promise.all(
      writes.map(async (write) => {
        const response = await sendInvite(process, write);
        if (++responseCount === 5) await injectFault();
        return response;
      }),
    );
  }

  return {
    smtpReceiver,
    writes,
    startProcess,
    sendInvite,
    sendAllWithFault,
    sendAll: (target: { url: string }) =>
      Promise.all(writes.map((write) => sendInvite(target, write))),
    listInviteIds: async () =>
      (await server.db.select().from(invites).where(eq(invites.companyId, company.id))).map(
        ({ id }) => id,
      ),
  };
}

/** Stands for the passing of time: releases the jobs of a dead worker and skips the retry backoff. */
async function makeJobsDue() {
  server.clock.advance(HOUR_MS);
  await server.runScheduledJob(unlockAbandonedJobs);
  await server.db.execute(
    sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`,
  );
}

/** `pg_terminate_backend` only sends a signal, so this also waits until each backend has exited. */
async function terminateConnections() {
  const { rows } = await server.db.execute<{ pid: number }>(sql`
    select pid, pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'noren_under_test'`);
  const isTerminatedBackend = inArray(
    sql`pid`,
    rows.map(({ pid }) => pid),
  );
  await vi.waitUntil(
    async () => (await server.db.$count(sql`pg_stat_activity`, isTerminatedBackend)) === 0,
    waitOptions,
  );
}

function waitForMails(receiver: { mails: { to: string }[] }, writes: { email: string }[]) {
  return vi.waitFor(async () => {
    await makeJobsDue();
    expect(receiver.mails.map(({ to }) => to)).toEqual(
      expect.arrayContaining(writes.map(({ email }) => email)),
    );
  }, waitOptions);
}

const listAcknowledgedIds = (responses: ({ status: number; body: any } | undefined)[]) =>
  responses.flatMap((response) => (response?.status === 201 ? response.body.id : []));

it('keeps each write exactly once, and its job, when the process is killed mid-stream', async () => {
  const scenario = await arrangeScenario();
  const process = await scenario.startProcess();
  const firstIds = listAcknowledgedIds(
    await scenario.sendAllWithFault(process, () => process.stop('SIGKILL')),
  );

  const retryIds = listAcknowledgedIds(await scenario.sendAll(await scenario.startProcess()));

  expect(retryIds).toHaveLength(scenario.writes.length);
  expect(retryIds).toEqual(expect.arrayContaining(firstIds));
  expect((await scenario.listInviteIds()).sort()).toEqual(retryIds.sort());
  await waitForMails(scenario.smtpReceiver, scenario.writes);
});

it('recovers without a restart when its database connections are cut mid-stream', async () => {
  const scenario = await arrangeScenario();
  const process = await scenario.startProcess();
  const responses = await scenario.sendAllWithFault(process, terminateConnections);

  const retryIds = listAcknowledgedIds(await scenario.sendAll(process));

  expect(
    responses
      .map((response) => response?.status)
      .filter((status) => status !== 201 && status !== 503),
  ).toEqual([]);
  expect(retryIds).toHaveLength(scenario.writes.length);
  expect((await scenario.listInviteIds()).sort()).toEqual(retryIds.sort());
  await waitForMails(scenario.smtpReceiver, scenario.writes);
});

it('keeps running jobs after losing the connection that records a finished one', async () => {
  const scenario = await arrangeScenario();
  // Written beforehand, because the pool can hand the lost connection to a waiting request, which then gets 503.
  await scenario.sendAll(server);
  // A sequence, because the terminated transaction rolls back any other record of the fault.
  await server.db.execute(sql`
    create sequence deletion_count;
    create function terminate_first_deletion() returns trigger language plpgsql as $$ begin
      if nextval('public.deletion_count') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return old;
    end $$;
    create trigger terminate_first_deletion before delete on graphile_worker._private_jobs
      for each row execute function terminate_first_deletion()`);

  const process = await scenario.startProcess();

  await waitForMails(scenario.smtpReceiver, scenario.writes);
  expect(await process.stop()).toBe(0);
});

it('accepts writes while SMTP is unavailable and mails them once it is back', async () => {
  const scenario = await arrangeScenario();
  const process = await scenario.startProcess();
  scenario.smtpReceiver.setAvailable(false);

  const ids = listAcknowledgedIds(await scenario.sendAll(process));
  await vi.waitUntil(
    () =>
      server.db.$count(invites, and(inArray(invites.id, ids), eq(invites.mailStatus, 'retrying'))),
    waitOptions,
  );
  scenario.smtpReceiver.setAvailable(true);

  expect(ids).toHaveLength(scenario.writes.length);
  await waitForMails(scenario.smtpReceiver, scenario.writes);
});

it('applies and mails a write once when two processes both receive it', async () => {
  const scenario = await arrangeScenario();
  const [first, second] = await Promise.all([scenario.startProcess(), scenario.startProcess()]);

  const [firstResponses, secondResponses] = await Promise.all([
    scenario.sendAll(first),
    scenario.sendAll(second),
  ]);

  expect(listAcknowledgedIds(firstResponses)).toEqual(listAcknowledgedIds(secondResponses));
  expect(await scenario.listInviteIds()).toHaveLength(scenario.writes.length);
  await vi.waitFor(
    () => expect(scenario.smtpReceiver.mails).toHaveLength(scenario.writes.length),
    waitOptions,
  );
});

it('exits with code 0 on SIGTERM, having committed only what it acknowledged', async () => {
  const scenario = await arrangeScenario();
  const process = await scenario.startProcess();

  const ids = listAcknowledgedIds(
    await scenario.sendAllWithFault(process, () => process.stop('SIGTERM')),
  );

  expect(await process.stop()).toBe(0);
  expect((await scenario.listInviteIds()).sort()).toEqual(ids.sort());
});
