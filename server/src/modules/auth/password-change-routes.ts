import { createRoute } from '@hono/zod-openapi';
import { limitJsonBody } from '../../http/middleware.js';
import { createRouter, describeEmptyResponse, describeJsonBody } from '../../http/router.js';
import { changePassword } from './password-change.js';
import { changePasswordSchema } from './schemas.js';

/**
 * Mounted outside the write transaction: throttling needs a second connection, and requests that
 * each held one while waiting for another could exhaust the pool.
 */
export const passwordChangeRoutes = createRouter();

passwordChangeRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/change-password',
    operationId: 'changePassword',
    middleware: limitJsonBody,
    request: { body: describeJsonBody(changePasswordSchema) },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await changePassword(c.var.context, c.req.valid('json'));
    return c.body(null, 204);
  },
);
