import { createRoute } from '@hono/zod-openapi';
import { describeWorkbookResponse, sendWorkbook } from '../../http/download.js';
import { createPageSchema } from '../../http/pagination.js';
import { createRouter, describeJsonBody, describeJsonResponse } from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { previewUserChange } from './change-preview.js';
import { exportUsers } from './export-users.js';
import { userProfileSchema } from './profile-schemas.js';
import { getUserProfile } from './profile.js';
import { userRecordRoutes } from './record-routes.js';
import {
  updateUserSchema,
  userChangePreviewSchema,
  userFilterSchema,
  userQuerySchema,
  userSchema,
  userSummarySchema,
} from './schemas.js';
import { searchUsers } from './search.js';
import { updateUser } from './update-user.js';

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

// Registered before `/users/{id}`, which would match this path too.
userRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/users/export',
    operationId: 'exportUsers',
    request: { query: userFilterSchema },
    responses: describeWorkbookResponse(),
  }),
  async (c) => sendWorkbook(await exportUsers(c.var.context, c.req.valid('query')), 'people.xlsx'),
);

userRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/users/{id}',
    operationId: 'getUserProfile',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, userProfileSchema),
  }),
  async (c) => c.json(await getUserProfile(c.var.context, c.req.valid('param').id), 200),
);

userRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/users/{id}',
    operationId: 'updateUser',
    request: { params: idParamsSchema, body: describeJsonBody(updateUserSchema) },
    responses: describeJsonResponse(200, userSchema),
  }),
  async (c) =>
    c.json(await updateUser(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

userRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/users/{id}/change-preview',
    operationId: 'previewUserChange',
    request: { params: idParamsSchema, body: describeJsonBody(updateUserSchema) },
    responses: describeJsonResponse(200, userChangePreviewSchema),
  }),
  async (c) =>
    c.json(
      await previewUserChange(c.var.context, c.req.valid('param').id, c.req.valid('json')),
      200,
    ),
);
