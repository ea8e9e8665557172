import { createRoute } from '@hono/zod-openapi';
import { limitJsonBody } from '../../http/middleware.js';
import { createPublicRouter, describeJsonBody, describeJsonResponse } from '../../http/router.js';
import { logIn } from './login.js';
import { loginSchema, newSessionSchema } from './schemas.js';

export const publicAuthRoutes = createPublicRouter();

publicAuthRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    security: [],
    middleware: limitJsonBody,
    request: { body: describeJsonBody(loginSchema) },
    responses: describeJsonResponse(200, newSessionSchema),
  }),
  async (c) => c.json(await logIn(c.var.context, c.req.valid('json')), 200),
);
