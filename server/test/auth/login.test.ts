import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../src/dates.js';
import { rateLimits } from '../../src/modules/auth/tables.js';
import { ATTEMPT_LIMITS } from '../../src/modules/auth/throttling.js';
import { addUserWithPassword, generateEmail, inviteStaff, PASSWORD } from '../support/access.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ TRUSTED_PROXY_COUNT: '1' });
const testCompany = await createTestCompany(server);

beforeEach(async () => {
  await server.db.delete(rateLimits);
});

function logIn(email: string, password = PASSWORD, forwardedFor = '192.0.2.1') {
  return server.api.post('/auth/login', { email, password }, { 'X-Forwarded-For': forwardedFor });
}

function repeatRequest<Result>(count: number, sendRequest: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

it('signs in with an address in another case and with padding', async () => {
  const user = await addUserWithPassword(testCompany);

  const response = await logIn(` ${user.email.toUpperCase()} `);

  expect(response.body).toMatchObject({ token: expect.any(String), user: { id: user.id } });
});

it('gives 404 for an unknown address', async () => {
  expect(await logIn(generateEmail())).toMatchObject({
    status: 404,
    body: { code: 'account_not_found' },
  });
});

it('gives 404 for an invite that was never accepted', async () => {
  const { email } = await inviteStaff(testCompany);

  expect((await logIn(email)).status).toBe(404);
});

it('gives 401 for a wrong password', async () => {
  const { email } = await addUserWithPassword(testCompany);

  expect((await logIn(email, 'another-password')).status).toBe(401);
});

it('gives 401 to a disabled user with the right password', async () => {
  const { email } = await addUserWithPassword(testCompany, { status: 'disabled' });

  expect((await logIn(email)).status).toBe(401);
});

describe('an address with accounts in several companies', () => {
  it('offers only the companies whose password matched', async () => {
    const { email } = await addUserWithPassword(testCompany);
    const second = await createTestCompany(server);
    await addUserWithPassword(second, { email });
    await (await createTestCompany(server)).addUser({ email });

    const { status, body } = await logIn(email);

    expect(status).toBe(409);
    expect(body.details.companies.map(({ id }: any) => id).sort()).toEqual(
      [testCompany.company.id, second.company.id].sort(),
    );
  });

  it('signs in to the chosen company', async () => {
    const { email } = await addUserWithPassword(testCompany);
    const { id, companyId } = await addUserWithPassword(await createTestCompany(server), { email });

    const { body } = await server.api.post('/auth/login', { email, password: PASSWORD, companyId });

    expect(body.user.id).toBe(id);
  });
});

describe('throttling', () => {
  const { passwordByEmail, passwordByIp } = ATTEMPT_LIMITS;

  // rate-limiter-flexible reads the system clock.
  beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
  afterEach(() => void vi.useRealTimers());

  async function createThrottledUser() {
    const user = await addUserWithPassword(testCompany);
    await repeatRequest(passwordByEmail, (index) => logIn(user.email, 'wrong', `192.0.2.${index}`));
    return user;
  }

  it('refuses even the right password after ten failures, and says when to try again', async () => {
    const { email } = await createThrottledUser();
    vi.advanceTimersByTime(5 * MINUTE_MS);

    expect(await logIn(email)).toMatchObject({
      status: 429,
      body: { details: { retryAfterMinutes: 10 } },
    });
  });

  it('allows the address again after 15 minutes', async () => {
    const { email } = await createThrottledUser();
    vi.advanceTimersByTime(15 * MINUTE_MS);

    expect((await logIn(email)).status).toBe(200);
  });

  it('holds the limit for concurrent attempts', async () => {
    const email = generateEmail();

    const responses = await repeatRequest(passwordByEmail + 5, () => logIn(email));

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
  });

  it('does not count a successful sign-in', async () => {
    const { email } = await addUserWithPassword(testCompany);
    for (let index = 0; index < passwordByEmail; index++) await logIn(email);

    expect((await logIn(email)).status).toBe(200);
  });

  it('throttles by the IP address that the proxy saw, whatever the client claims', async () => {
    await repeatRequest(passwordByIp, (index) =>
      logIn(generateEmail(), PASSWORD, `198.51.100.${index}, 192.0.2.1`),
    );

    expect((await logIn(generateEmail(), PASSWORD, '192.0.2.1')).status).toBe(429);
    expect((await logIn(generateEmail(), PASSWORD, '192.0.2.2')).status).toBe(404);
  });
});
