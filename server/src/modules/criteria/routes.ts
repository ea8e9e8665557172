import { createRoute } from '@hono/zod-openapi';
import { describeWorkbookResponse, sendWorkbook } from '../../http/download.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  createRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { getCriteriaCoverage } from './coverage.js';
import { discardCriteriaDraft, saveCriteriaDraft } from './drafts.js';
import { getMyCriteria } from './my-criteria.js';
import { publishCriteria } from './publish.js';
import {
  appliedTemplateSchema,
  criteriaCoverageSchema,
  criteriaHistoryEntrySchema,
  criteriaSetSchema,
  criteriaTemplateSchema,
  myCriteriaSchema,
  publishCriteriaSchema,
  saveCriteriaDraftSchema,
  setKeySchema,
} from './schemas.js';
import { getCriteriaSet, listCriteriaHistory } from './set-queries.js';
import { exportCriteria } from './spreadsheet/export-criteria.js';
import { applyCriteriaTemplate, getCriteriaTemplate } from './template/apply-template.js';

const SET_PATH = '/grades/{gradeId}/courses/{courseId}/criteria';

export const criteriaRoutes = createRouter();

criteriaRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/criteria',
    operationId: 'getCriteriaCoverage',
    responses: describeJsonResponse(200, criteriaCoverageSchema),
  }),
  async (c) => c.json(await getCriteriaCoverage(c.var.context), 200),
);

criteriaRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me/criteria',
    operationId: 'getMyCriteria',
    responses: describeJsonResponse(200, myCriteriaSchema),
  }),
  async (c) => c.json(await getMyCriteria(c.var.context), 200),
);

criteriaRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/criteria/template',
    operationId: 'getCriteriaTemplate',
    responses: describeJsonResponse(200, criteriaTemplateSchema),
  }),
  async (c) => c.json(await getCriteriaTemplate(c.var.context), 200),
);

criteriaRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/criteria/template/apply',
    operationId: 'applyCriteriaTemplate',
    responses: describeJsonResponse(200, appliedTemplateSchema),
  }),
  async (c) => c.json(await applyCriteriaTemplate(c.var.context), 200),
);

criteriaRoutes.openapi(
  createRoute({
    method: 'get',
    path: SET_PATH,
    operationId: 'getCriteriaSet',
    request: { params: setKeySchema },
    responses: describeJsonResponse(200, criteriaSetSchema),
  }),
  async (c) => c.json(await getCriteriaSet(c.var.context, c.req.valid('param')), 200),
);

criteriaRoutes.openapi(
  createRoute({
    method: 'put',
    path: SET_PATH,
    operationId: 'publishCriteria',
    request: { params: setKeySchema, body: describeJsonBody(publishCriteriaSchema) },
    responses: describeJsonResponse(200, criteriaSetSchema),
  }),
  async (c) =>
    c.json(await publishCriteria(c.var.context, c.req.valid('param'), c.req.valid('json')), 200),
);

criteriaRoutes.openapi(
  createRoute({
    method: 'get',
    path: `${SET_PATH}/versions`,
    operationId: 'listCriteriaHistory',
    request: { params: setKeySchema, query: pageQuerySchema },
    responses: describeJsonResponse(200, createPageSchema(criteriaHistoryEntrySchema)),
  }),
  async (c) =>
    c.json(
      await listCriteriaHistory(c.var.context, c.req.valid('param'), c.req.valid('query')),
      200,
    ),
);

criteriaRoutes.openapi(
  createRoute({
    method: 'put',
    path: `${SET_PATH}/draft`,
    operationId: 'saveCriteriaDraft',
    request: { params: setKeySchema, body: describeJsonBody(saveCriteriaDraftSchema) },
    responses: describeJsonResponse(200, criteriaSetSchema),
  }),
  async (c) =>
    c.json(await saveCriteriaDraft(c.var.context, c.req.valid('param'), c.req.valid('json')), 200),
);

criteriaRoutes.openapi(
  createRoute({
    method: 'delete',
    path: `${SET_PATH}/draft`,
    operationId: 'discardCriteriaDraft',
    request: { params: setKeySchema },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await discardCriteriaDraft(c.var.context, c.req.valid('param'));
    return c.body(null, 204);
  },
);

criteriaRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/criteria/export',
    operationId: 'exportCriteria',
    responses: describeWorkbookResponse(),
  }),
  async (c) => sendWorkbook(await exportCriteria(c.var.context), 'criteria.xlsx'),
);
