import { createRoute } from '@hono/zod-openapi';
import { sendJsonText } from '../../http/json-text.js';
import { createRouter, describeJsonResponse } from '../../http/router.js';
import { getHomeJson } from './home.js';
import { homeSchema } from './schemas.js';

export const homeRoutes = createRouter();

homeRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/home',
    operationId: 'getHome',
    responses: describeJsonResponse(200, homeSchema),
  }),
  async (c) => sendJsonText(await getHomeJson(c.var.context)),
);
