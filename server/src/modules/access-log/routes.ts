import { createRoute } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.js';
import { createRouter, describeJsonResponse } from '../../http/router.js';
import { listAccessEvents } from './list-access-events.js';
import { accessEventQuerySchema, accessEventSchema } from './schemas.js';

export const accessLogRoutes = createRouter();

accessLogRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/access-events',
    operationId: 'listAccessEvents',
    request: { query: accessEventQuerySchema },
    responses: describeJsonResponse(200, createPageSchema(accessEventSchema)),
  }),
  async (c) => c.json(await listAccessEvents(c.var.context, c.req.valid('query')), 200),
);
