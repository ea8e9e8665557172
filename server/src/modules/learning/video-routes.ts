import { createRoute } from '@hono/zod-openapi';
import { buildSinglePage } from '../../http/pagination.js';
import {
  createRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  createVideoSchema,
  saveProgressSchema,
  updateVideoSchema,
  videoPageSchema,
  videoProgressSchema,
  videoSchema,
  viewerPageSchema,
  viewerQuerySchema,
} from './schemas.js';
import { saveVideoProgress } from './video-progress.js';
import { listVideoViewers } from './video-viewers.js';
import { createVideo, deleteVideo, getVideo, listVideos, updateVideo } from './videos.js';

export const videoRoutes = createRouter();

videoRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/videos',
    operationId: 'listVideos',
    responses: describeJsonResponse(200, videoPageSchema),
  }),
  async (c) => c.json(buildSinglePage(await listVideos(c.var.context)), 200),
);

videoRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/videos',
    operationId: 'createVideo',
    request: { body: describeJsonBody(createVideoSchema) },
    responses: describeJsonResponse(201, videoSchema),
  }),
  async (c) => c.json(await createVideo(c.var.context, c.req.valid('json')), 201),
);

videoRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/videos/{id}',
    operationId: 'getVideo',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, videoSchema),
  }),
  async (c) => c.json(await getVideo(c.var.context, c.req.valid('param').id), 200),
);

videoRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/videos/{id}',
    operationId: 'updateVideo',
    request: { params: idParamsSchema, body: describeJsonBody(updateVideoSchema) },
    responses: describeJsonResponse(200, videoSchema),
  }),
  async (c) =>
    c.json(await updateVideo(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

videoRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/videos/{id}',
    operationId: 'deleteVideo',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await deleteVideo(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

videoRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/videos/{id}/progress',
    operationId: 'saveVideoProgress',
    request: { params: idParamsSchema, body: describeJsonBody(saveProgressSchema) },
    responses: describeJsonResponse(200, videoProgressSchema),
  }),
  async (c) =>
    c.json(
      await saveVideoProgress(c.var.context, c.req.valid('param').id, c.req.valid('json')),
      200,
    ),
);

videoRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/videos/{id}/viewers',
    operationId: 'listVideoViewers',
    request: { params: idParamsSchema, query: viewerQuerySchema },
    responses: describeJsonResponse(200, viewerPageSchema),
  }),
  async (c) =>
    c.json(
      await listVideoViewers(c.var.context, c.req.valid('param').id, c.req.valid('query')),
      200,
    ),
);
