import { createRoute } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.js';
import { createRouter, describeJsonBody, describeJsonResponse } from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createMonthlyEvaluation, updateMonthlyEvaluation } from './changes.js';
import { getMonthlyEvaluation, listMonthlyEvaluations } from './queries.js';
import { getRoster } from './roster.js';
import {
  createMonthlyEvaluationSchema,
  monthlyEvaluationQuerySchema,
  monthlyEvaluationSchema,
  rosterPageSchema,
  rosterQuerySchema,
  updateMonthlyEvaluationSchema,
} from './schemas.js';

export const monthlyEvaluationRoutes = createRouter();

monthlyEvaluationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/monthly-evaluations',
    operationId: 'listMonthlyEvaluations',
    request: { query: monthlyEvaluationQuerySchema },
    responses: describeJsonResponse(200, createPageSchema(monthlyEvaluationSchema)),
  }),
  async (c) => c.json(await listMonthlyEvaluations(c.var.context, c.req.valid('query')), 200),
);

monthlyEvaluationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/monthly-evaluations/roster',
    operationId: 'getMonthlyRoster',
    request: { query: rosterQuerySchema },
    responses: describeJsonResponse(200, rosterPageSchema),
  }),
  async (c) => c.json(await getRoster(c.var.context, c.req.valid('query')), 200),
);

monthlyEvaluationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/monthly-evaluations',
    operationId: 'createMonthlyEvaluation',
    request: { body: describeJsonBody(createMonthlyEvaluationSchema) },
    responses: describeJsonResponse(201, monthlyEvaluationSchema),
  }),
  async (c) => c.json(await createMonthlyEvaluation(c.var.context, c.req.valid('json')), 201),
);

monthlyEvaluationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/monthly-evaluations/{id}',
    operationId: 'getMonthlyEvaluation',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, monthlyEvaluationSchema),
  }),
  async (c) => c.json(await getMonthlyEvaluation(c.var.context, c.req.valid('param').id), 200),
);

monthlyEvaluationRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/monthly-evaluations/{id}',
    operationId: 'updateMonthlyEvaluation',
    request: { params: idParamsSchema, body: describeJsonBody(updateMonthlyEvaluationSchema) },
    responses: describeJsonResponse(200, monthlyEvaluationSchema),
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await updateMonthlyEvaluation(c.var.context, id, c.req.valid('json')), 200);
  },
);
