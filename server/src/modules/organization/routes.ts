import { createRoute } from '@hono/zod-openapi';
import { buildSinglePage, createPageSchema } from '../../http/pagination.js';
import {
  createRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getOrganization } from './organization.js';
import {
  createUnitSchema,
  organizationSchema,
  reorderUnitsSchema,
  unitDetailSchema,
  unitSchema,
  updateUnitSchema,
} from './schemas.js';
import { storeRoutes } from './store-routes.js';
import { createUnit, deleteUnit, reorderUnits, updateUnit } from './unit-changes.js';
import { getUnitDetail, listUnits } from './unit-queries.js';

const operationNouns = { store: 'Store', grade: 'Grade', course: 'Course' };

export const organizationRoutes = createRouter().route('/', storeRoutes);

organizationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/organization',
    operationId: 'getOrganization',
    responses: describeJsonResponse(200, organizationSchema),
  }),
  async (c) => c.json(await getOrganization(c.var.context), 200),
);

for (const kind of ['store', 'grade', 'course'] as const) {
  organizationRoutes.openapi(
    createRoute({
      method: 'put',
      path: `/${kind}s/order`,
      operationId: `reorder${operationNouns[kind]}s`,
      request: { body: describeJsonBody(reorderUnitsSchema) },
      responses: describeEmptyResponse(),
    }),
    async (c) => {
      await reorderUnits(c.var.context, kind, c.req.valid('json').ids);
      return c.body(null, 204);
    },
  );

  organizationRoutes.openapi(
    createRoute({
      method: 'delete',
      path: `/${kind}s/{id}`,
      operationId: `delete${operationNouns[kind]}`,
      request: { params: idParamsSchema },
      responses: describeEmptyResponse(),
    }),
    async (c) => {
      await deleteUnit(c.var.context, kind, c.req.valid('param').id);
      return c.body(null, 204);
    },
  );
}

for (const kind of ['grade', 'course'] as const) {
  organizationRoutes.openapi(
    createRoute({
      method: 'get',
      path: `/${kind}s`,
      operationId: `list${operationNouns[kind]}s`,
      responses: describeJsonResponse(200, createPageSchema(unitSchema)),
    }),
    async (c) => c.json(buildSinglePage(await listUnits(c.var.context, kind)), 200),
  );

  organizationRoutes.openapi(
    createRoute({
      method: 'post',
      path: `/${kind}s`,
      operationId: `create${operationNouns[kind]}`,
      request: { body: describeJsonBody(createUnitSchema) },
      responses: describeJsonResponse(201, unitSchema),
    }),
    async (c) => c.json(await createUnit(c.var.context, kind, c.req.valid('json')), 201),
  );

  organizationRoutes.openapi(
    createRoute({
      method: 'get',
      path: `/${kind}s/{id}`,
      operationId: `get${operationNouns[kind]}`,
      request: { params: idParamsSchema },
      responses: describeJsonResponse(200, unitDetailSchema),
    }),
    async (c) => c.json(await getUnitDetail(c.var.context, kind, c.req.valid('param').id), 200),
  );

  organizationRoutes.openapi(
    createRoute({
      method: 'patch',
      path: `/${kind}s/{id}`,
      operationId: `update${operationNouns[kind]}`,
      request: { params: idParamsSchema, body: describeJsonBody(updateUnitSchema) },
      responses: describeJsonResponse(200, unitSchema),
    }),
    async (c) =>
      c.json(
        await updateUnit(c.var.context, kind, c.req.valid('param').id, c.req.valid('json')),
        200,
      ),
  );
}
