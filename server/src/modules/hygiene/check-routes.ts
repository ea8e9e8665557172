import { createRoute } from '@hono/zod-openapi';
import {
  createRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createCheck, reportResults } from './check-changes.js';
import { getCheck, getToday } from './check-queries.js';
import { checkSchema, createCheckSchema, submissionSchema, todaySchema } from './schemas.js';

export const checkRoutes = createRouter();

checkRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stores/{id}/hygiene-today',
    operationId: 'getHygieneToday',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, todaySchema),
  }),
  async (c) => c.json(await getToday(c.var.context, c.req.valid('param').id), 200),
);

checkRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/hygiene-checks',
    operationId: 'createHygieneCheck',
    request: { body: describeJsonBody(createCheckSchema) },
    responses: describeJsonResponse(201, checkSchema),
  }),
  async (c) => c.json(await createCheck(c.var.context, c.req.valid('json')), 201),
);

checkRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/hygiene-checks/{id}',
    operationId: 'getHygieneCheck',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, checkSchema),
  }),
  async (c) => c.json(await getCheck(c.var.context, c.req.valid('param').id), 200),
);

checkRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/hygiene-checks/{id}/report',
    operationId: 'reportHygieneResults',
    request: { params: idParamsSchema, body: describeJsonBody(submissionSchema) },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await reportResults(c.var.context, c.req.valid('param').id, c.req.valid('json'));
    return c.body(null, 204);
  },
);
