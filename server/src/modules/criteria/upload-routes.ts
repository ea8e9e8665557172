import { createRoute } from '@hono/zod-openapi';
import { createRouter, describeFileBody, describeJsonResponse } from '../../http/router.js';
import { readUploadedFile } from '../../http/upload.js';
import { MAX_TABLE_BYTES } from '../../spreadsheets/table.js';
import { importCriteria } from './spreadsheet/import-criteria.js';
import { criteriaImportSchema, importQuerySchema } from './spreadsheet/schemas.js';

export const criteriaUploadRoutes = createRouter().openapi(
  createRoute({
    method: 'post',
    path: '/criteria/import',
    operationId: 'importCriteria',
    request: { query: importQuerySchema, body: describeFileBody() },
    responses: describeJsonResponse(200, criteriaImportSchema),
  }),
  async (c) => {
    const readFile = () => readUploadedFile(c, MAX_TABLE_BYTES);
    return c.json(await importCriteria(c.var.context, c.req.valid('query'), readFile), 200);
  },
);
