import { createRoute } from '@hono/zod-openapi';
import { describeWorkbookResponse, sendWorkbook } from '../../../http/download.js';
import { createRouter, describeJsonBody, describeJsonResponse } from '../../../http/router.js';
import { idParamsSchema } from '../../../http/schemas.js';
import { getCalibration } from './calibration.js';
import { exportPeriod } from './export.js';
import { finalizeAtFirstLevel, previewFinalization } from './finalization.js';
import {
  calibrationSchema,
  finalizationPreviewSchema,
  finalizationResultSchema,
  finalizeSchema,
} from './schemas.js';

export const resultRoutes = createRouter();

resultRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/periods/{id}/calibration',
    operationId: 'getPeriodCalibration',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, calibrationSchema),
  }),
  async (c) => c.json(await getCalibration(c.var.context, c.req.valid('param').id), 200),
);

resultRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/periods/{id}/finalization',
    operationId: 'previewPeriodFinalization',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, finalizationPreviewSchema),
  }),
  async (c) => c.json(await previewFinalization(c.var.context, c.req.valid('param').id), 200),
);

resultRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/periods/{id}/finalization',
    operationId: 'finalizePeriodEvaluations',
    request: { params: idParamsSchema, body: describeJsonBody(finalizeSchema) },
    responses: describeJsonResponse(200, finalizationResultSchema),
  }),
  async (c) => {
    const { evaluations } = c.req.valid('json');
    const items = await finalizeAtFirstLevel(c.var.context, c.req.valid('param').id, evaluations);
    return c.json({ items }, 200);
  },
);

resultRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/periods/{id}/export',
    operationId: 'exportPeriod',
    request: { params: idParamsSchema },
    responses: describeWorkbookResponse(),
  }),
  async (c) =>
    sendWorkbook(await exportPeriod(c.var.context, c.req.valid('param').id), 'period-results.xlsx'),
);
