import { createRoute } from '@hono/zod-openapi';
import type { Context as HonoContext } from 'hono';
import type { Context } from '../../context.js';
import { getClientAddress } from '../../http/client-address.js';
import { limitJsonBody } from '../../http/middleware.js';
import {
  createPublicRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
  type Environment,
} from '../../http/router.js';
import { linkRoutes } from './link-routes.js';
import { logIn } from './login.js';
import { previewPasswordReset, requestPasswordReset, resetPassword } from './password-reset.js';
import {
  linkTokenSchema,
  loginSchema,
  newSessionSchema,
  resetPreviewSchema,
  resetRequestSchema,
  setPasswordSchema,
} from './schemas.js';

function getRequestAddress(c: HonoContext<Environment<Context>>): string {
  return getClientAddress(c.env.incoming, c.var.context.dependencies.config.TRUSTED_PROXY_COUNT);
}

export const publicAuthRoutes = createPublicRouter().route('/', linkRoutes);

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
  async (c) => c.json(await logIn(c.var.context, c.req.valid('json'), getRequestAddress(c)), 200),
);

publicAuthRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/forgot-password',
    operationId: 'requestPasswordReset',
    security: [],
    middleware: limitJsonBody,
    request: { body: describeJsonBody(resetRequestSchema) },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await requestPasswordReset(c.var.context, c.req.valid('json').email, getRequestAddress(c));
    return c.body(null, 204);
  },
);

publicAuthRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/reset-password/preview',
    operationId: 'previewPasswordReset',
    security: [],
    middleware: limitJsonBody,
    request: { body: describeJsonBody(linkTokenSchema) },
    responses: describeJsonResponse(200, resetPreviewSchema),
  }),
  async (c) => c.json(await previewPasswordReset(c.var.context, c.req.valid('json').token), 200),
);

publicAuthRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/reset-password',
    operationId: 'resetPassword',
    security: [],
    middleware: limitJsonBody,
    request: { body: describeJsonBody(setPasswordSchema) },
    responses: describeJsonResponse(200, newSessionSchema),
  }),
  async (c) => c.json(await resetPassword(c.var.context, c.req.valid('json')), 200),
);
