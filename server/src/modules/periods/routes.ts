import { createRoute } from '@hono/zod-openapi';
import { buildSinglePage, createPageSchema } from '../../http/pagination.js';
import {
  createRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { participantRoutes } from './participant-routes.js';
import { createPeriod, deletePeriod, setPeriodStatus, updatePeriod } from './period-changes.js';
import { getPeriodDetail, listPeriods } from './progress.js';
import { resultRoutes } from './results/routes.js';
import {
  createPeriodSchema,
  periodDetailSchema,
  periodSchema,
  updatePeriodSchema,
} from './schemas.js';

export const periodRoutes = createRouter();

periodRoutes.route('/', participantRoutes);
periodRoutes.route('/', resultRoutes);

periodRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/periods',
    operationId: 'listPeriods',
    responses: describeJsonResponse(200, createPageSchema(periodSchema)),
  }),
  async (c) => c.json(buildSinglePage(await listPeriods(c.var.context)), 200),
);

periodRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/periods',
    operationId: 'createPeriod',
    request: { body: describeJsonBody(createPeriodSchema) },
    responses: describeJsonResponse(201, periodDetailSchema),
  }),
  async (c) => c.json(await createPeriod(c.var.context, c.req.valid('json')), 201),
);

periodRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/periods/{id}',
    operationId: 'getPeriod',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, periodDetailSchema),
  }),
  async (c) => c.json(await getPeriodDetail(c.var.context, c.req.valid('param').id), 200),
);

periodRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/periods/{id}',
    operationId: 'updatePeriod',
    request: { params: idParamsSchema, body: describeJsonBody(updatePeriodSchema) },
    responses: describeJsonResponse(200, periodDetailSchema),
  }),
  async (c) =>
    c.json(await updatePeriod(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

periodRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/periods/{id}',
    operationId: 'deletePeriod',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await deletePeriod(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

periodRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/periods/{id}/close',
    operationId: 'closePeriod',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, periodDetailSchema),
  }),
  async (c) => c.json(await setPeriodStatus(c.var.context, c.req.valid('param').id, 'closed'), 200),
);

periodRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/periods/{id}/reopen',
    operationId: 'reopenPeriod',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, periodDetailSchema),
  }),
  async (c) => c.json(await setPeriodStatus(c.var.context, c.req.valid('param').id, 'open'), 200),
);
