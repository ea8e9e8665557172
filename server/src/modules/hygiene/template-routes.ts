import { createRoute } from '@hono/zod-openapi';
import {
  createRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { copyTemplateSchema, saveTemplateSchema, templateSchema } from './schemas.js';
import { copyTemplate, getTemplate, saveTemplate } from './templates.js';

export const templateRoutes = createRouter();

templateRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stores/{id}/hygiene-template',
    operationId: 'getHygieneTemplate',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, templateSchema),
  }),
  async (c) => c.json(await getTemplate(c.var.context, c.req.valid('param').id), 200),
);

templateRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/stores/{id}/hygiene-template',
    operationId: 'saveHygieneTemplate',
    request: { params: idParamsSchema, body: describeJsonBody(saveTemplateSchema) },
    responses: describeJsonResponse(200, templateSchema),
  }),
  async (c) =>
    c.json(await saveTemplate(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

templateRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/stores/{id}/hygiene-template/copy',
    operationId: 'copyHygieneTemplate',
    request: { params: idParamsSchema, body: describeJsonBody(copyTemplateSchema) },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await copyTemplate(c.var.context, c.req.valid('param').id, c.req.valid('json').storeIds);
    return c.body(null, 204);
  },
);
