import { createRoute, z } from '@hono/zod-openapi';
import { buildSinglePage, createPageSchema } from '../../http/pagination.js';
import { createRouter, describeJsonBody, describeJsonResponse } from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createStoreSchema, storeDetailSchema, storeSchema, updateStoreSchema } from './schemas.js';
import { createStore, getStoreDetail, listStores, updateStore } from './stores.js';

export const storeRoutes = createRouter();

storeRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stores',
    operationId: 'listStores',
    responses: describeJsonResponse(200, createPageSchema(storeSchema)),
  }),
  async (c) => c.json(buildSinglePage(await listStores(c.var.context)), 200),
);

storeRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/stores',
    operationId: 'createStore',
    request: { body: describeJsonBody(createStoreSchema) },
    responses: describeJsonResponse(201, storeSchema),
  }),
  async (c) => c.json(await createStore(c.var.context, c.req.valid('json')), 201),
);

storeRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stores/{id}',
    operationId: 'getStore',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, storeDetailSchema),
  }),
  async (c) => c.json(await getStoreDetail(c.var.context, c.req.valid('param').id), 200),
);

storeRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/stores/{id}',
    operationId: 'updateStore',
    request: { params: idParamsSchema, body: describeJsonBody(updateStoreSchema) },
    responses: describeJsonResponse(200, storeSchema),
  }),
  async (c) =>
    c.json(await updateStore(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

// Hermes has no Intl.supportedValuesOf, so the app gets the zones from here.
storeRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/time-zones',
    operationId: 'listTimeZones',
    responses: describeJsonResponse(200, createPageSchema(z.string())),
  }),
  (c) => c.json(buildSinglePage(Intl.supportedValuesOf('timeZone')), 200),
);
