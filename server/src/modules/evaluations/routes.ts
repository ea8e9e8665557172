import { createRoute } from '@hono/zod-openapi';
import { createRouter, describeJsonBody, describeJsonResponse } from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { evaluationDetailSchema } from './detail-schemas.js';
import { getEvaluationDetail } from './detail.js';
import { evaluationDraftSchema, saveDraftSchema } from './draft-schemas.js';
import { saveDraft } from './drafts.js';
import { listEvaluations } from './list.js';
import {
  evaluationPageSchema,
  evaluationQuerySchema,
  sendBackEvaluationSchema,
  submitEvaluationSchema,
} from './schemas.js';
import { sendBackEvaluation, submitEvaluation } from './transitions.js';

export const evaluationRoutes = createRouter();

evaluationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/evaluations',
    operationId: 'listEvaluations',
    request: { query: evaluationQuerySchema },
    responses: describeJsonResponse(200, evaluationPageSchema),
  }),
  async (c) => c.json(await listEvaluations(c.var.context, c.req.valid('query')), 200),
);

evaluationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/evaluations/{id}',
    operationId: 'getEvaluation',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, evaluationDetailSchema),
  }),
  async (c) => c.json(await getEvaluationDetail(c.var.context, c.req.valid('param').id), 200),
);

evaluationRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/evaluations/{id}/draft',
    operationId: 'saveEvaluationDraft',
    request: { params: idParamsSchema, body: describeJsonBody(saveDraftSchema) },
    responses: describeJsonResponse(200, evaluationDraftSchema),
  }),
  async (c) =>
    c.json(await saveDraft(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

evaluationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/evaluations/{id}/submit',
    operationId: 'submitEvaluation',
    request: { params: idParamsSchema, body: describeJsonBody(submitEvaluationSchema) },
    responses: describeJsonResponse(200, evaluationDetailSchema),
  }),
  async (c) =>
    c.json(
      await submitEvaluation(c.var.context, c.req.valid('param').id, c.req.valid('json')),
      200,
    ),
);

evaluationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/evaluations/{id}/send-back',
    operationId: 'sendBackEvaluation',
    request: { params: idParamsSchema, body: describeJsonBody(sendBackEvaluationSchema) },
    responses: describeJsonResponse(200, evaluationDetailSchema),
  }),
  async (c) =>
    c.json(
      await sendBackEvaluation(c.var.context, c.req.valid('param').id, c.req.valid('json')),
      200,
    ),
);
