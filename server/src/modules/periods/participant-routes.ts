import { createRoute } from '@hono/zod-openapi';
import { buildSinglePage, createPageSchema } from '../../http/pagination.js';
import {
  createRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { enrollPeople, listCandidates } from './enrollment.js';
import {
  cancelEvaluation,
  listEvaluatorOptions,
  reassignEvaluations,
  restoreEvaluation,
} from './participant-changes.js';
import { listParticipants } from './participants.js';
import { remindPeople } from './reminders/reminders.js';
import {
  candidatePageSchema,
  candidateQuerySchema,
  enrollmentSchema,
  evaluatorOptionSchema,
  evaluatorQuerySchema,
  participantQuerySchema,
  participantSchema,
  reassignSchema,
  reminderResultSchema,
  remindSchema,
} from './schemas.js';

export const participantRoutes = createRouter();

participantRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/periods/{id}/candidates',
    operationId: 'listPeriodCandidates',
    request: { params: idParamsSchema, query: candidateQuerySchema },
    responses: describeJsonResponse(200, candidatePageSchema),
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await listCandidates(c.var.context, id, c.req.valid('query')), 200);
  },
);

participantRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/periods/{id}/evaluations',
    operationId: 'enrollPeriodPeople',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(201, enrollmentSchema),
  }),
  async (c) => c.json(await enrollPeople(c.var.context, c.req.valid('param').id), 201),
);

participantRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/periods/{id}/participants',
    operationId: 'listPeriodParticipants',
    request: { params: idParamsSchema, query: participantQuerySchema },
    responses: describeJsonResponse(200, createPageSchema(participantSchema)),
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await listParticipants(c.var.context, id, c.req.valid('query')), 200);
  },
);

participantRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/periods/{id}/evaluators',
    operationId: 'listPeriodEvaluators',
    request: { params: idParamsSchema, query: evaluatorQuerySchema },
    responses: describeJsonResponse(200, createPageSchema(evaluatorOptionSchema)),
  }),
  async (c) => {
    const { storeId } = c.req.valid('query');
    const options = await listEvaluatorOptions(c.var.context, c.req.valid('param').id, storeId);
    return c.json(buildSinglePage(options), 200);
  },
);

participantRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/periods/{id}/reassign',
    operationId: 'reassignEvaluations',
    request: { params: idParamsSchema, body: describeJsonBody(reassignSchema) },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await reassignEvaluations(c.var.context, c.req.valid('param').id, c.req.valid('json'));
    return c.body(null, 204);
  },
);

participantRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/periods/{id}/reminders',
    operationId: 'sendPeriodReminders',
    request: { params: idParamsSchema, body: describeJsonBody(remindSchema) },
    responses: describeJsonResponse(200, reminderResultSchema),
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await remindPeople(c.var.context, id, c.req.valid('json').evaluationIds), 200);
  },
);

participantRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/evaluations/{id}/cancel',
    operationId: 'cancelEvaluation',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, participantSchema),
  }),
  async (c) => c.json(await cancelEvaluation(c.var.context, c.req.valid('param').id), 200),
);

participantRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/evaluations/{id}/restore',
    operationId: 'restoreEvaluation',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, participantSchema),
  }),
  async (c) => c.json(await restoreEvaluation(c.var.context, c.req.valid('param').id), 200),
);
