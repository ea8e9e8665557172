import { createRoute } from '@hono/zod-openapi';
import {
  createRouter,
  describeFileBody,
  describeFileResponse,
  describeJsonResponse,
} from '../../http/router.js';
import { serveMedia } from './download.js';
import {
  mediaParamsSchema,
  mediaQuerySchema,
  uploadedMediaSchema,
  uploadQuerySchema,
} from './schemas.js';
import { uploadMedia } from './upload.js';

export const mediaRoutes = createRouter();

mediaRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadMedia',
    request: { query: uploadQuerySchema, body: describeFileBody() },
    responses: describeJsonResponse(201, uploadedMediaSchema),
  }),
  async (c) =>
    c.json(await uploadMedia(c.var.context, c.env.incoming, c.req.valid('query').id), 201),
);

mediaRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/media/{path}',
    operationId: 'getMedia',
    request: { params: mediaParamsSchema, query: mediaQuerySchema },
    responses: {
      ...describeFileResponse('*/*'),
      206: { description: 'The bytes that the Range header names' },
      416: { description: 'The range starts past the end of the file' },
    },
  }),
  (c) => serveMedia(c.var.context, c, c.req.valid('param').path, c.req.valid('query').size),
);
