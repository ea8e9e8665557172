import { createRoute } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  createRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createShift, deleteShift, previewShift, updateShift } from './assignments.js';
import { listShiftChanges } from './change-notices.js';
import { copyShifts, previewCopy } from './copy-shifts.js';
import {
  copyPreviewQuerySchema,
  copyResultSchema,
  copyShiftsSchema,
  createShiftSchema,
  shiftChangeSchema,
  shiftPreviewQuerySchema,
  shiftPreviewSchema,
  shiftSchema,
  updateShiftSchema,
} from './schemas.js';

export const assignmentRoutes = createRouter();

assignmentRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/shifts/preview',
    operationId: 'previewShift',
    request: { query: shiftPreviewQuerySchema },
    responses: describeJsonResponse(200, shiftPreviewSchema),
  }),
  async (c) => c.json(await previewShift(c.var.context, c.req.valid('query')), 200),
);

assignmentRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/shifts',
    operationId: 'createShift',
    request: { body: describeJsonBody(createShiftSchema) },
    responses: describeJsonResponse(201, shiftSchema),
  }),
  async (c) => c.json(await createShift(c.var.context, c.req.valid('json')), 201),
);

assignmentRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/shifts/{id}',
    operationId: 'updateShift',
    request: { params: idParamsSchema, body: describeJsonBody(updateShiftSchema) },
    responses: describeJsonResponse(200, shiftSchema),
  }),
  async (c) =>
    c.json(await updateShift(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

assignmentRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/shifts/{id}',
    operationId: 'deleteShift',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await deleteShift(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

assignmentRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/shift-months/{id}/copy-preview',
    operationId: 'previewShiftCopy',
    request: { params: idParamsSchema, query: copyPreviewQuerySchema },
    responses: describeJsonResponse(200, copyResultSchema),
  }),
  async (c) =>
    c.json(await previewCopy(c.var.context, c.req.valid('param').id, c.req.valid('query')), 200),
);

assignmentRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/shift-months/{id}/copy',
    operationId: 'copyShifts',
    request: { params: idParamsSchema, body: describeJsonBody(copyShiftsSchema) },
    responses: describeJsonResponse(200, copyResultSchema),
  }),
  async (c) =>
    c.json(await copyShifts(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

assignmentRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/shift-months/{id}/changes',
    operationId: 'listShiftChanges',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeJsonResponse(200, createPageSchema(shiftChangeSchema)),
  }),
  async (c) =>
    c.json(
      await listShiftChanges(c.var.context, c.req.valid('param').id, c.req.valid('query')),
      200,
    ),
);
