import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { idempotencyRecords } from '../../src/modules/idempotency/tables.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const buildKeyHeader = () => ({ 'Idempotency-Key': randomUUID() });

it('returns the first response to a replayed key', async () => {
  const { admin } = await createTestCompany(server);
  const headers = buildKeyHeader();
  const first = await admin.api.post('/courses', { name: 'Bar' }, headers);

  const replay = await admin.api.post('/courses', { name: 'Bar' }, headers);

  expect(replay).toMatchObject({ status: 201, body: first.body });
});

it('replays an empty response', async () => {
  const { admin } = await createTestCompany(server);
  const { body: course } = await admin.api.post('/courses', { name: 'Bar' });
  const headers = buildKeyHeader();
  await admin.api.delete(`/courses/${course.id}`, headers);

  const replay = await admin.api.delete(`/courses/${course.id}`, headers);

  expect(replay.status).toBe(204);
});

it('applies concurrent requests with one key once', async () => {
  const { admin } = await createTestCompany(server);
  const headers = buildKeyHeader();

  const responses = await Promise.all(
    [1, 2, 3, 4].map(() => admin.api.post('/courses', { name: 'Bar' }, headers)),
  );

  expect(responses.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
});

it('rejects a key that is reused for another body', async () => {
  const { admin } = await createTestCompany(server);
  const headers = buildKeyHeader();
  await admin.api.post('/courses', { name: 'Bar' }, headers);

  const response = await admin.api.post('/courses', { name: 'Pastry' }, headers);

  expect(response).toMatchObject({ status: 422, body: { code: 'idempotency_key_reused' } });
});

it("does not replay one user's response to another", async () => {
  const { admin, staff } = await createTestCompany(server);
  const headers = buildKeyHeader();
  await admin.api.post('/courses', { name: 'Bar' }, headers);

  const response = await staff.api.post('/courses', { name: 'Bar' }, headers);

  expect(response.status).toBe(403);
});

it('stores no response text in the clear', async () => {
  const { admin } = await createTestCompany(server);

  await admin.api.post('/courses', { name: 'Confidential' }, buildKeyHeader());

  const records = await server.db.select().from(idempotencyRecords);
  expect(records.map(({ encryptedBody }) => atob(encryptedBody)).join()).not.toContain(
    'Confidential',
  );
});

it('rolls back the earlier statements of a refused write', async () => {
  const { admin, staff, store } = await createTestCompany(server);

  await admin.api.patch(`/stores/${store.id}`, { name: 'Renamed', evaluatorId: staff.id });

  expect((await admin.api.get(`/stores/${store.id}`)).body.name).toBe(store.name);
});
