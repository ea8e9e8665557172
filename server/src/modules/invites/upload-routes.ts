import { createRoute } from '@hono/zod-openapi';
import { createRouter, describeFileBody, describeJsonResponse } from '../../http/router.js';
import { readUploadedFile } from '../../http/upload.js';
import { MAX_TABLE_BYTES } from '../../spreadsheets/table.js';
import { importInvites } from './import-invites.js';
import { importQuerySchema, importResultSchema } from './schemas.js';

export const inviteUploadRoutes = createRouter();

inviteUploadRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/invites/import',
    operationId: 'importInvites',
    request: { query: importQuerySchema, body: describeFileBody() },
    responses: describeJsonResponse(200, importResultSchema),
  }),
  async (c) => {
    const readFile = () => readUploadedFile(c, MAX_TABLE_BYTES);
    return c.json(await importInvites(c.var.context, c.req.valid('query'), readFile), 200);
  },
);
