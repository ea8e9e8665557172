import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { describeError } from '../../src/logger.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

it('reports a validation failure by field, in the error shape', async () => {
  const { admin } = await createTestCompany(server);

  const response = await admin.api.post('/grades', { name: ' ' });

  expect(response).toMatchObject({ status: 422 });
  expect(response.body).toEqual({
    code: 'validation_failed',
    message: expect.any(String),
    fieldErrors: { name: expect.any(String) },
    requestId: expect.any(String),
  });
});

it.each([randomUUID(), 'not-a-uuid'])('gives 404 for id=%s', async (id) => {
  const { admin } = await createTestCompany(server);

  const response = await admin.api.get(`/grades/${id}`);

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('gives 404 in the error shape for an unknown route', async () => {
  const { admin } = await createTestCompany(server);

  const response = await admin.api.post('/companies', {});

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('gives 413 for a JSON body over 1 MB', async () => {
  const { admin } = await createTestCompany(server);

  const response = await admin.api.post('/grades', { name: 'x'.repeat(1024 * 1024) });

  expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
});

it('logs a request without its token, query string or body', async () => {
  const { admin } = await createTestCompany(server);

  await admin.api.post('/grades?note=Confidential', { name: 'Confidential' });

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/grades"');
  expect(log).not.toMatch(new RegExp(`Confidential|${admin.api.token}`));
});

it('describes a failed query without its bound parameters', async () => {
  const error = await server.db
    .execute(sql`select ${'Confidential'}::uuid`)
    .catch((reason) => reason);

  const description = JSON.stringify(describeError(error));

  expect(description).toContain('22P02');
  expect(description).not.toContain('Confidential');
});

it('keeps responses out of HTTP caches', async () => {
  const { staff } = await createTestCompany(server);

  const response = await staff.api.get('/me');

  expect(response.headers.get('Cache-Control')).toBe('no-store');
});
