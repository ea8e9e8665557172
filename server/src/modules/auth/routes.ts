import { createRoute } from '@hono/zod-openapi';
import { createRouter, describeEmptyResponse, describeJsonResponse } from '../../http/router.js';
import { getCurrentUser } from './current-user.js';
import { currentUserSchema } from './schemas.js';
import { endSession } from './sessions.js';

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    responses: describeJsonResponse(200, currentUserSchema),
  }),
  async (c) => c.json(await getCurrentUser(c.var.context, c.var.context.actor.id), 200),
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await endSession(c.var.context, c.var.context.actor.sessionId);
    return c.body(null, 204);
  },
);
