import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/dates.js';
import { rateLimits } from '../../src/modules/auth/tables.js';
import { ATTEMPT_LIMITS } from '../../src/modules/auth/throttling.js';
import {
  addUserWithPassword,
  generateEmail,
  NEW_PASSWORD,
  PASSWORD,
  receiveMails,
  requestResetToken,
} from '../support/access.js';
import { createApiClient } from '../support/api-client.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const testCompany = await createTestCompany(server);

beforeEach(async () => {
  await server.db.delete(rateLimits);
});

const logIn = (email: string, password: string) =>
  server.api.post('/auth/login', { email, password });
const resetPassword = (token: string, password = NEW_PASSWORD) =>
  server.api.post('/auth/reset-password', { token, password });

async function arrangeReset() {
  const user = await addUserWithPassword(testCompany);
  return { user, token: await requestResetToken(server, user.email) };
}

describe('reset', () => {
  it('replaces the password', async () => {
    const { user, token } = await arrangeReset();

    await resetPassword(token);

    expect((await logIn(user.email, PASSWORD)).status).toBe(401);
    expect((await logIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('ends every earlier session and starts a new one', async () => {
    const { user, token } = await arrangeReset();

    const { body } = await resetPassword(token);

    expect((await user.api.get('/me')).status).toBe(401);
    expect((await createApiClient(server.url, body.token).get('/me')).status).toBe(200);
  });

  it('responds the same for an unknown address, and mails nothing', async () => {
    const email = generateEmail();

    const response = await server.api.post('/auth/forgot-password', { email });

    expect(response.status).toBe(204);
    expect(await receiveMails(server, email)).toEqual([]);
  });

  it('mails one link per company of the address', async () => {
    const { email } = await addUserWithPassword(testCompany);
    await addUserWithPassword(await createTestCompany(server), { email });

    await server.api.post('/auth/forgot-password', { email });

    expect(await receiveMails(server, email)).toHaveLength(2);
  });

  it('lets only one of two concurrent uses succeed', async () => {
    const { token } = await arrangeReset();

    const responses = await Promise.all([resetPassword(token), resetPassword(token)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  it.each([
    [HOUR_MS - MINUTE_MS, 200],
    [HOUR_MS, 410],
  ])('after %i ms gives %i', async (elapsedMs, expectedStatus) => {
    const { token } = await arrangeReset();
    server.clock.advance(elapsedMs);

    expect((await resetPassword(token)).status).toBe(expectedStatus);
  });

  it('keeps the link through a preview and a refused password', async () => {
    const { token } = await arrangeReset();
    await server.api.post('/auth/reset-password/preview', { token });
    await resetPassword(token, 'password123');

    expect((await resetPassword(token)).status).toBe(200);
  });

  it('ends the link when the address changes', async () => {
    const { user, token } = await arrangeReset();

    await testCompany.admin.api.patch(`/users/${user.id}`, { email: generateEmail() });

    expect((await resetPassword(token)).status).toBe(410);
  });

  it('does not revive the link when a disabled user is enabled again', async () => {
    const { user, token } = await arrangeReset();

    await testCompany.admin.api.patch(`/users/${user.id}`, { status: 'disabled' });
    await testCompany.admin.api.patch(`/users/${user.id}`, { status: 'active' });

    expect((await resetPassword(token)).status).toBe(410);
  });

  it('throttles requests for one address', async () => {
    const requestReset = () => server.api.post('/auth/forgot-password', { email: 'a@example.com' });
    await Promise.all(Array.from({ length: ATTEMPT_LIMITS.resetByEmail }, requestReset));

    expect((await requestReset()).status).toBe(429);
  });

  it('lifts the sign-in throttle of the address', async () => {
    const { user, token } = await arrangeReset();
    await Promise.all(
      Array.from({ length: ATTEMPT_LIMITS.passwordByEmail }, () => logIn(user.email, 'wrong')),
    );

    await resetPassword(token);

    expect((await logIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });
});

describe('change', () => {
  const change = { currentPassword: PASSWORD, password: NEW_PASSWORD };

  it('replaces the password', async () => {
    const user = await addUserWithPassword(testCompany);

    await user.api.post('/auth/change-password', change);

    expect((await logIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('keeps this session and ends the others', async () => {
    const user = await addUserWithPassword(testCompany);
    const otherDevice = createApiClient(server.url, (await logIn(user.email, PASSWORD)).body.token);

    await user.api.post('/auth/change-password', change);

    expect((await user.api.get('/me')).status).toBe(200);
    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  it('ends a reset link', async () => {
    const { user, token } = await arrangeReset();

    await user.api.post('/auth/change-password', change);

    expect((await resetPassword(token)).status).toBe(410);
  });

  it('gives 422, not 401, for a wrong current password', async () => {
    const user = await addUserWithPassword(testCompany);

    const response = await user.api.post('/auth/change-password', {
      ...change,
      currentPassword: 'wrong',
    });

    expect(response).toMatchObject({
      status: 422,
      body: { fieldErrors: { currentPassword: expect.any(String) } },
    });
  });

  it('throttles wrong current passwords', async () => {
    const user = await addUserWithPassword(testCompany);
    const sendWrongPassword = () =>
      user.api.post('/auth/change-password', { ...change, currentPassword: 'wrong' });
    await Promise.all(Array.from({ length: ATTEMPT_LIMITS.passwordByEmail }, sendWrongPassword));

    expect((await user.api.post('/auth/change-password', change)).status).toBe(429);
  });

  it.each([
    ['9 characters', 'ladle-pot', 422],
    ['10 lowercase letters', 'ladlewhisk', 204],
    ['128 characters', 'ladlepot'.repeat(16), 204],
    ['129 characters', `${'ladlepot'.repeat(16)}s`, 422],
    ['a common password in another case', 'QwertyUiop', 422],
    ['one repeated character', 'ééééééééééé', 422],
  ])('responds to %s', async (_, password, expectedStatus) => {
    const user = await addUserWithPassword(testCompany);

    const response = await user.api.post('/auth/change-password', { ...change, password });

    expect(response.status).toBe(expectedStatus);
  });
});
