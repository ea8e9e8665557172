import { createRoute } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.js';
import { createRouter, describeJsonResponse } from '../../http/router.js';
import { userRecordRoutes } from './record-routes.js';
import { userQuerySchema, userSummarySchema } from './schemas.js';
import { searchUsers } from './search.js';

export const userRoutes = createRouter().route('/', userRecordRoutes);

userRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/users',
    operationId: 'listUsers',
    request: { query: userQuerySchema },
    responses: describeJsonResponse(200, createPageSchema(userSummarySchema)),
  }),
  async (c) => c.json(await searchUsers(c.var.context, c.req.valid('query')), 200),
);
