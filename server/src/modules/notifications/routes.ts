import { createRoute } from '@hono/zod-openapi';
import {
  createRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from './inbox.js';
import {
  markAllReadSchema,
  notificationPageSchema,
  notificationQuerySchema,
  notificationSettingsSchema,
} from './schemas.js';
import { updateNotificationSettings } from './settings.js';

export const notificationRoutes = createRouter();

notificationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    request: { query: notificationQuerySchema },
    responses: describeJsonResponse(200, notificationPageSchema),
  }),
  async (c) => c.json(await listNotifications(c.var.context, c.req.valid('query')), 200),
);

notificationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/notifications/{id}/read',
    operationId: 'markNotificationRead',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await markNotificationRead(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

notificationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markAllNotificationsRead',
    request: { body: describeJsonBody(markAllReadSchema) },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await markAllNotificationsRead(c.var.context, new Date(c.req.valid('json').createdUntil));
    return c.body(null, 204);
  },
);

notificationRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/me/notification-settings',
    operationId: 'updateNotificationSettings',
    request: { body: describeJsonBody(notificationSettingsSchema) },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await updateNotificationSettings(c.var.context, c.req.valid('json'));
    return c.body(null, 204);
  },
);
