import { createRoute } from '@hono/zod-openapi';
import { buildSinglePage, createPageSchema } from '../../http/pagination.js';
import { createRouter, describeEmptyResponse, describeJsonResponse } from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getCurrentUser } from './current-user.js';
import { endOtherSessions, endSession, listDevices } from './devices.js';
import { currentUserSchema, deviceSchema } from './schemas.js';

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

authRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me/devices',
    operationId: 'listDevices',
    responses: describeJsonResponse(200, createPageSchema(deviceSchema)),
  }),
  async (c) => c.json(buildSinglePage(await listDevices(c.var.context)), 200),
);

authRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/me/devices/{id}',
    operationId: 'signOutDevice',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await endSession(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/logout-others',
    operationId: 'signOutOtherDevices',
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await endOtherSessions(c.var.context);
    return c.body(null, 204);
  },
);
