import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/dates.js';
import { deleteExpiredAuthRecords } from '../../src/modules/auth/jobs.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../../src/modules/auth/sessions.js';
import { sessions } from '../../src/modules/auth/tables.js';
import { addUserWithPassword, PASSWORD } from '../support/access.js';
import { createApiClient } from '../support/api-client.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function createUserWithTablet() {
  const user = await addUserWithPassword(await createTestCompany(server));
  const { body } = await server.api.post('/auth/login', {
    email: user.email,
    password: PASSWORD,
    deviceName: 'iPad',
  });
  return { phone: user.api, tablet: createApiClient(server.url, body.token) };
}

it('lists this device first', async () => {
  const { tablet } = await createUserWithTablet();

  const { body } = await tablet.get('/me/devices');

  expect(body.items).toMatchObject([{ deviceName: 'iPad', isCurrent: true }, { isCurrent: false }]);
});

it('signs one device out', async () => {
  const { phone, tablet } = await createUserWithTablet();
  const { body } = await phone.get('/me/devices');

  await phone.delete(`/me/devices/${body.items[1].id}`);

  expect((await tablet.get('/me')).status).toBe(401);
});

it('signs every other device out', async () => {
  const { phone, tablet } = await createUserWithTablet();

  await phone.post('/auth/logout-others');

  expect((await tablet.get('/me')).status).toBe(401);
  expect((await phone.get('/me')).status).toBe(200);
});

it('ends the session at sign-out', async () => {
  const { phone } = await createUserWithTablet();

  await phone.post('/auth/logout');

  expect((await phone.get('/me')).status).toBe(401);
});

it('gives 401 to a disabled user who replays a write', async () => {
  const { admin, addUser } = await createTestCompany(server);
  const { id, api } = await addUser({ role: 'admin' });
  const createCourse = () => api.post('/courses', { name: 'Bar' }, { 'Idempotency-Key': id });
  expect((await createCourse()).status).toBe(201);

  await admin.api.patch(`/users/${id}`, { status: 'disabled' });

  expect((await createCourse()).status).toBe(401);
});

it('expires an unused session and extends a used one', async () => {
  const { phone, tablet } = await createUserWithTablet();
  server.clock.advance(SESSION_IDLE_TIMEOUT_MS - DAY_MS);
  await phone.get('/me');

  server.clock.advance(DAY_MS);

  expect((await tablet.get('/me')).status).toBe(401);
  expect((await phone.get('/me/devices')).body.items).toHaveLength(1);
});

it('deletes only expired sessions in the cleanup', async () => {
  const { company, staff } = await createTestCompany(server);
  server.clock.advance(DAY_MS);
  await staff.api.get('/me');
  server.clock.advance(SESSION_IDLE_TIMEOUT_MS - DAY_MS);

  await server.runScheduledJob(deleteExpiredAuthRecords);

  const remaining = await server.db
    .select()
    .from(sessions)
    .where(eq(sessions.companyId, company.id));
  expect(remaining).toMatchObject([{ userId: staff.id }]);
});
