import { createRoute } from '@hono/zod-openapi';
import { limitJsonBody } from '../../http/middleware.js';
import { createPublicRouter, describeJsonBody, describeJsonResponse } from '../../http/router.js';
import { linkTokenSchema, newSessionSchema } from '../auth/schemas.js';
import { acceptInvite, previewInvite } from './acceptance.js';
import { acceptInviteSchema, invitePreviewSchema } from './schemas.js';

export const publicInviteRoutes = createPublicRouter();

publicInviteRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/invites/preview',
    operationId: 'previewInvite',
    security: [],
    middleware: limitJsonBody,
    request: { body: describeJsonBody(linkTokenSchema) },
    responses: describeJsonResponse(200, invitePreviewSchema),
  }),
  async (c) => c.json(await previewInvite(c.var.context, c.req.valid('json').token), 200),
);

publicInviteRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/invites/accept',
    operationId: 'acceptInvite',
    security: [],
    middleware: limitJsonBody,
    request: { body: describeJsonBody(acceptInviteSchema) },
    responses: describeJsonResponse(200, newSessionSchema),
  }),
  async (c) => c.json(await acceptInvite(c.var.context, c.req.valid('json')), 200),
);
