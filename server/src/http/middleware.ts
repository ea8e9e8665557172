import { randomUUID } from 'node:crypto';
import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import { createContext, type Context, type Dependencies } from '../context.js';
import { DomainError } from '../errors.js';
import { authenticateSession } from '../modules/auth/sessions.js';
import type { Environment } from './router.js';

const MAX_JSON_BYTES = 1024 * 1024;

/** Gives each request its id and service context, and logs its route pattern, which holds no user text. */
export function createRequestMiddleware(dependencies: Dependencies) {
  return createMiddleware<Environment<Context>>(async (c, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    c.set('requestId', requestId);
    c.set('context', createContext(dependencies));
    // Keeps responses out of the phone's HTTP cache, which would outlast a sign-out.
    c.env.outgoing.setHeader('Cache-Control', 'no-store');
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    dependencies.logger.info({
      requestId,
      method: c.req.method,
      route: routePath(c),
      status: c.res.status,
      durationMs,
    });
  });
}

export const requireSession = createMiddleware<Environment>(async (c, next) => {
  const token = c.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const actor = token ? await authenticateSession(c.var.context, token) : undefined;
  if (!actor) {
    throw new DomainError(
      'unauthenticated',
      'session_ended',
      'Authorization must hold a valid bearer token',
    );
  }
  c.set('context', { ...c.var.context, actor });
  await next();
});

function rejectOversizedBody(): never {
  throw new DomainError(
    'tooLarge',
    'body_too_large',
    `Request body exceeds maxBytes=${MAX_JSON_BYTES}`,
  );
}

const limitChunkedBody = bodyLimit({ maxSize: MAX_JSON_BYTES, onError: rejectOversizedBody });

/**
 * `bodyLimit` opens the body as a web stream, after which the Node adapter cannot drain it and drops
 * the connection. So it gets only the bodies that declare no length.
 */
export const limitJsonBody = createMiddleware((c, next) => {
  if (c.req.header('Transfer-Encoding')) return limitChunkedBody(c, next);
  return Number(c.req.header('Content-Length')) > MAX_JSON_BYTES ? rejectOversizedBody() : next();
});
