import { createMiddleware } from 'hono/factory';
import { runInTransaction } from '../db/client.js';
import {
  claimIdempotencyKey,
  storeIdempotentResponse,
} from '../modules/idempotency/idempotency.js';
import type { Environment } from './router.js';

/** Rolls the transaction back after the error handler has already built the response. */
class RollbackSignal extends Error {}

/**
 * Runs each write request in one transaction that holds the change, its notifications, its jobs
 * and its idempotency record. The response leaves only after the commit.
 */
export const runWriteInTransaction = createMiddleware<Environment>(async (c, next) => {
  if (c.req.method === 'GET' || c.req.method === 'HEAD') return next();

  // Read before the transaction starts, so that a slow client holds no connection.
  const body = await c.req.text();
  const key = c.req.header('Idempotency-Key');
  const request = key ? { key, content: `${c.req.method} ${c.req.path} ${body}` } : undefined;

  try {
    return await runInTransaction(c.var.context.dependencies.database, async (db) => {
      const context = { ...c.var.context, db };
      const firstResponse = request && (await claimIdempotencyKey(context, request));
      if (firstResponse) {
        const headers = { 'Content-Type': 'application/json' };
        return new Response(firstResponse.body || null, { status: firstResponse.status, headers });
      }

      c.set('context', context);
      await next();
      if (c.res.status >= 400) throw new RollbackSignal();
      if (request) {
        await storeIdempotentResponse(context, request, {
          status: c.res.status,
          body: await c.res.clone().text(),
        });
      }
    });
  } catch (error) {
    if (!(error instanceof RollbackSignal)) throw error;
  }
});
