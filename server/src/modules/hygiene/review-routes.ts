import { createRoute } from '@hono/zod-openapi';
import { describeWorkbookResponse, sendWorkbook } from '../../http/download.js';
import { buildSinglePage, createPageSchema } from '../../http/pagination.js';
import {
  createRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { markDay } from './closed-days.js';
import { addFollowUp } from './flag-changes.js';
import { listFlags } from './flag-queries.js';
import { getHistory } from './history.js';
import { exportMonth } from './month-export.js';
import {
  createFollowUpSchema,
  dayParamsSchema,
  flagQuerySchema,
  flagSchema,
  historySchema,
  markDaySchema,
  monthQuerySchema,
  storeStatusSchema,
} from './schemas.js';
import { listStoreStatuses } from './store-statuses.js';

export const reviewRoutes = createRouter();

reviewRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/hygiene-statuses',
    operationId: 'listHygieneStatuses',
    responses: describeJsonResponse(200, createPageSchema(storeStatusSchema)),
  }),
  async (c) => c.json(buildSinglePage(await listStoreStatuses(c.var.context)), 200),
);

reviewRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stores/{id}/hygiene-history',
    operationId: 'getHygieneHistory',
    request: { params: idParamsSchema, query: monthQuerySchema },
    responses: describeJsonResponse(200, historySchema),
  }),
  async (c) =>
    c.json(
      await getHistory(c.var.context, c.req.valid('param').id, c.req.valid('query').month),
      200,
    ),
);

reviewRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/stores/{id}/hygiene-days/{date}',
    operationId: 'markHygieneDay',
    request: { params: dayParamsSchema, body: describeJsonBody(markDaySchema) },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    const { id, date } = c.req.valid('param');
    await markDay(c.var.context, id, date, c.req.valid('json').isMarkedClosed);
    return c.body(null, 204);
  },
);

reviewRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stores/{id}/hygiene-export',
    operationId: 'exportHygieneMonth',
    request: { params: idParamsSchema, query: monthQuerySchema },
    responses: describeWorkbookResponse(),
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    const { workbook, fileName } = await exportMonth(c.var.context, id, c.req.valid('query').month);
    return sendWorkbook(workbook, fileName);
  },
);

reviewRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/hygiene-flags',
    operationId: 'listHygieneFlags',
    request: { query: flagQuerySchema },
    responses: describeJsonResponse(200, createPageSchema(flagSchema)),
  }),
  async (c) => c.json(await listFlags(c.var.context, c.req.valid('query')), 200),
);

reviewRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/hygiene-flags/{id}/follow-ups',
    operationId: 'createHygieneFollowUp',
    request: { params: idParamsSchema, body: describeJsonBody(createFollowUpSchema) },
    responses: describeJsonResponse(201, flagSchema),
  }),
  async (c) =>
    c.json(await addFollowUp(c.var.context, c.req.valid('param').id, c.req.valid('json')), 201),
);
