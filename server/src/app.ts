import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import type { Dependencies } from './context.js';
import { DomainError } from './errors.js';
import { createErrorHandler } from './http/error-handler.js';
import { createRequestMiddleware, limitJsonBody, requireSession } from './http/middleware.js';
import { createPublicRouter, describeJsonResponse } from './http/router.js';
import { runWriteInTransaction } from './http/write-transaction.js';
import { manualTransactionRouters, publicRouters, sessionRouters } from './routers.js';

const healthRoutes = createPublicRouter().openapi(
  createRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    security: [],
    responses: describeJsonResponse(200, z.object({ status: z.literal('ok') })),
  }),
  async (c) => {
    await c.var.context.db.execute(sql`select 1`);
    return c.json({ status: 'ok' as const }, 200);
  },
);

/** Hono runs middleware in registration order, so each `use` applies only to the routers below it. */
export function createApp(dependencies: Dependencies) {
  const app = createPublicRouter();
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound((c) => {
    throw new DomainError('notFound', 'not_found', `No route for method=${c.req.method}`);
  });
  app.use(createRequestMiddleware(dependencies));

  for (const router of [healthRoutes, ...publicRouters]) app.route('/', router);

  app.use(requireSession);
  for (const router of manualTransactionRouters) app.route('/', router);

  app.use(limitJsonBody, runWriteInTransaction);
  for (const router of sessionRouters) app.route('/', router);

  app.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  return app;
}
