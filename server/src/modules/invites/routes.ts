import { createRoute, z } from '@hono/zod-openapi';
import { describeWorkbookResponse, sendWorkbook } from '../../http/download.js';
import { createRouter, describeJsonBody, describeJsonResponse } from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createInvite } from './create-invite.js';
import { buildImportTemplate } from './import-invites.js';
import { createInviteLink, resendInvite, resendInvites, revokeInvite } from './invite-actions.js';
import { getInvite, listInvites } from './invite-queries.js';
import {
  createdInviteSchema,
  createInviteSchema,
  inviteFilterSchema,
  inviteLinkSchema,
  invitePageSchema,
  inviteQuerySchema,
  inviteSchema,
} from './schemas.js';

export const inviteRoutes = createRouter();

inviteRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/invites',
    operationId: 'listInvites',
    request: { query: inviteQuerySchema },
    responses: describeJsonResponse(200, invitePageSchema),
  }),
  async (c) => c.json(await listInvites(c.var.context, c.req.valid('query')), 200),
);

inviteRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/invites',
    operationId: 'createInvite',
    request: { body: describeJsonBody(createInviteSchema) },
    responses: describeJsonResponse(201, createdInviteSchema),
  }),
  async (c) => c.json(await createInvite(c.var.context, c.req.valid('json')), 201),
);

inviteRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/invites/resend',
    operationId: 'resendInvites',
    request: { body: describeJsonBody(inviteFilterSchema) },
    responses: describeJsonResponse(200, z.object({ resentCount: z.int() })),
  }),
  async (c) => c.json(await resendInvites(c.var.context, c.req.valid('json')), 200),
);

inviteRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/invites/import-template',
    operationId: 'downloadInviteTemplate',
    responses: describeWorkbookResponse(),
  }),
  async (c) => sendWorkbook(await buildImportTemplate(c.var.context), 'people-template.xlsx'),
);

inviteRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/invites/{id}',
    operationId: 'getInvite',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, inviteSchema),
  }),
  async (c) => c.json(await getInvite(c.var.context, c.req.valid('param').id), 200),
);

inviteRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/invites/{id}/resend',
    operationId: 'resendInvite',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, inviteSchema),
  }),
  async (c) => c.json(await resendInvite(c.var.context, c.req.valid('param').id), 200),
);

inviteRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/invites/{id}/revoke',
    operationId: 'revokeInvite',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, inviteSchema),
  }),
  async (c) => c.json(await revokeInvite(c.var.context, c.req.valid('param').id), 200),
);

inviteRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/invites/{id}/link',
    operationId: 'createInviteLink',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(201, inviteLinkSchema),
  }),
  async (c) => c.json(await createInviteLink(c.var.context, c.req.valid('param').id), 201),
);
