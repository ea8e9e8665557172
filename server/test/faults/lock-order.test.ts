import { eq, sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { insertStore } from '../../dev/factories/organization.js';
import { runInTransaction } from '../../src/db/client.js';
import { evaluations } from '../../src/modules/evaluations/tables.js';
import { createEvaluationFixture } from '../evaluations/evaluation-fixture.js';
import type { TestResponse } from '../support/api-client.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

function waitForBlockedTransactions(expectedCount: number) {
  return vi.waitFor(
    async () => {
      const { rowCount } = await server.db.execute(sql`
        select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
      expect(rowCount).toBe(expectedCount);
    },
    { timeout: 10_000 },
  );
}

/** Holds the evaluation's row lock until every request is blocked, so that they acquire it in the given order. */
async function sendInLockOrder(evaluationId: string, requests: (() => Promise<TestResponse>)[]) {
  const responses: Promise<TestResponse>[] = [];
  await runInTransaction(server.db, async (db) => {
    await db
      .select()
      .from(evaluations)
      .where(eq(evaluations.id, evaluationId))
      .for('no key update');
    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await waitForBlockedTransactions(responses.length);
    }
  });
  return Promise.all(responses);
}

it.each([
  ['a transfer', {}],
  ['a transfer with a new address', { email: 'new@example.com' }],
  ['a disable', { status: 'disabled' }],
])('commits both a submit and %s of its author', async (_, change) => {
  const { db, company, admin, staff, evaluation } = await createEvaluationFixture(server);
  const { id: storeId } = await insertStore(db, company);

  const responses = await sendInLockOrder(evaluation.id, [
    () => evaluation.submit(staff),
    () => admin.api.patch(`/users/${staff.id}`, { storeId, ...change }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});
