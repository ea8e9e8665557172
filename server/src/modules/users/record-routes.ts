import { createRoute } from '@hono/zod-openapi';
import { buildSinglePage, createPageSchema } from '../../http/pagination.js';
import {
  createRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  createCareerEntry,
  deleteCareerEntry,
  listCareerEntries,
  updateCareerEntry,
} from './career-entries.js';
import { createInterview, deleteInterview, listInterviews, updateInterview } from './interviews.js';
import {
  createQualification,
  deleteQualification,
  listQualifications,
  updateQualification,
} from './qualifications.js';
import {
  careerEntrySchema,
  createCareerEntrySchema,
  createInterviewSchema,
  createQualificationSchema,
  interviewSchema,
  qualificationSchema,
  updateCareerEntrySchema,
  updateInterviewSchema,
  updateQualificationSchema,
} from './record-schemas.js';

export const userRecordRoutes = createRouter();

userRecordRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/users/{id}/career-entries',
    operationId: 'listCareerEntries',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, createPageSchema(careerEntrySchema)),
  }),
  async (c) =>
    c.json(buildSinglePage(await listCareerEntries(c.var.context, c.req.valid('param').id)), 200),
);

userRecordRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/users/{id}/career-entries',
    operationId: 'createCareerEntry',
    request: { params: idParamsSchema, body: describeJsonBody(createCareerEntrySchema) },
    responses: describeJsonResponse(201, careerEntrySchema),
  }),
  async (c) =>
    c.json(
      await createCareerEntry(c.var.context, c.req.valid('param').id, c.req.valid('json')),
      201,
    ),
);

userRecordRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/career-entries/{id}',
    operationId: 'updateCareerEntry',
    request: { params: idParamsSchema, body: describeJsonBody(updateCareerEntrySchema) },
    responses: describeJsonResponse(200, careerEntrySchema),
  }),
  async (c) =>
    c.json(
      await updateCareerEntry(c.var.context, c.req.valid('param').id, c.req.valid('json')),
      200,
    ),
);

userRecordRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/career-entries/{id}',
    operationId: 'deleteCareerEntry',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await deleteCareerEntry(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

userRecordRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/users/{id}/qualifications',
    operationId: 'listQualifications',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, createPageSchema(qualificationSchema)),
  }),
  async (c) =>
    c.json(buildSinglePage(await listQualifications(c.var.context, c.req.valid('param').id)), 200),
);

userRecordRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/users/{id}/qualifications',
    operationId: 'createQualification',
    request: { params: idParamsSchema, body: describeJsonBody(createQualificationSchema) },
    responses: describeJsonResponse(201, qualificationSchema),
  }),
  async (c) =>
    c.json(
      await createQualification(c.var.context, c.req.valid('param').id, c.req.valid('json')),
      201,
    ),
);

userRecordRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/qualifications/{id}',
    operationId: 'updateQualification',
    request: { params: idParamsSchema, body: describeJsonBody(updateQualificationSchema) },
    responses: describeJsonResponse(200, qualificationSchema),
  }),
  async (c) =>
    c.json(
      await updateQualification(c.var.context, c.req.valid('param').id, c.req.valid('json')),
      200,
    ),
);

userRecordRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/qualifications/{id}',
    operationId: 'deleteQualification',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await deleteQualification(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

userRecordRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/users/{id}/interviews',
    operationId: 'listInterviews',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, createPageSchema(interviewSchema)),
  }),
  async (c) =>
    c.json(buildSinglePage(await listInterviews(c.var.context, c.req.valid('param').id)), 200),
);

userRecordRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/users/{id}/interviews',
    operationId: 'createInterview',
    request: { params: idParamsSchema, body: describeJsonBody(createInterviewSchema) },
    responses: describeJsonResponse(201, interviewSchema),
  }),
  async (c) =>
    c.json(await createInterview(c.var.context, c.req.valid('param').id, c.req.valid('json')), 201),
);

userRecordRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/interviews/{id}',
    operationId: 'updateInterview',
    request: { params: idParamsSchema, body: describeJsonBody(updateInterviewSchema) },
    responses: describeJsonResponse(200, interviewSchema),
  }),
  async (c) =>
    c.json(await updateInterview(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

userRecordRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/interviews/{id}',
    operationId: 'deleteInterview',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await deleteInterview(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
