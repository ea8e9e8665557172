import { createRoute, z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.js';
import {
  createRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  confirmShiftMonth,
  deleteShiftMonth,
  moveDeadline,
  openShiftMonth,
  remindUnsubmitted,
} from './month-changes.js';
import { getShiftMonth, listShiftMonths } from './month-queries.js';
import { confirmedMonthSchema } from './schedule-schemas.js';
import {
  moveDeadlineSchema,
  openShiftMonthSchema,
  saveShiftSetupSchema,
  shiftMonthQuerySchema,
  shiftMonthSchema,
  shiftSetupSchema,
} from './schemas.js';
import { getShiftSetup, saveShiftSetup } from './setup.js';

export const monthRoutes = createRouter();

monthRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stores/{id}/shift-setup',
    operationId: 'getShiftSetup',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, shiftSetupSchema),
  }),
  async (c) => c.json(await getShiftSetup(c.var.context, c.req.valid('param').id), 200),
);

monthRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/stores/{id}/shift-setup',
    operationId: 'saveShiftSetup',
    request: { params: idParamsSchema, body: describeJsonBody(saveShiftSetupSchema) },
    responses: describeJsonResponse(200, shiftSetupSchema),
  }),
  async (c) =>
    c.json(await saveShiftSetup(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

monthRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/shift-months',
    operationId: 'listShiftMonths',
    request: { query: shiftMonthQuerySchema },
    responses: describeJsonResponse(200, createPageSchema(shiftMonthSchema)),
  }),
  async (c) => c.json(await listShiftMonths(c.var.context, c.req.valid('query')), 200),
);

monthRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/shift-months',
    operationId: 'openShiftMonth',
    request: { body: describeJsonBody(openShiftMonthSchema) },
    responses: describeJsonResponse(201, shiftMonthSchema),
  }),
  async (c) => c.json(await openShiftMonth(c.var.context, c.req.valid('json')), 201),
);

monthRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/shift-months/{id}',
    operationId: 'getShiftMonth',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, shiftMonthSchema),
  }),
  async (c) => c.json(await getShiftMonth(c.var.context, c.req.valid('param').id), 200),
);

monthRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/shift-months/{id}',
    operationId: 'moveShiftDeadline',
    request: { params: idParamsSchema, body: describeJsonBody(moveDeadlineSchema) },
    responses: describeJsonResponse(200, shiftMonthSchema),
  }),
  async (c) =>
    c.json(
      await moveDeadline(c.var.context, c.req.valid('param').id, c.req.valid('json').prefDeadline),
      200,
    ),
);

monthRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/shift-months/{id}',
    operationId: 'deleteShiftMonth',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await deleteShiftMonth(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

monthRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/shift-months/{id}/remind',
    operationId: 'remindShiftPreferences',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, z.object({ recipientCount: z.int() })),
  }),
  async (c) =>
    c.json(
      { recipientCount: await remindUnsubmitted(c.var.context, c.req.valid('param').id) },
      200,
    ),
);

monthRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/shift-months/{id}/confirm',
    operationId: 'confirmShiftMonth',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, confirmedMonthSchema),
  }),
  async (c) => c.json(await confirmShiftMonth(c.var.context, c.req.valid('param').id), 200),
);
