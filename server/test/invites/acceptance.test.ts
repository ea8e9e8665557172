import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/dates.js';
import { companies } from '../../src/modules/organization/tables.js';
import { users } from '../../src/modules/users/tables.js';
import {
  extractToken,
  generateEmail,
  inviteStaff,
  PASSWORD,
  receiveMails,
} from '../support/access.js';
import { documentedOperations, operations } from '../support/operations.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const testCompany = await createTestCompany(server);
const { admin, company, store } = testCompany;

function acceptInvite(token: string, values: object = {}) {
  return server.api.post('/invites/accept', { token, password: PASSWORD, ...values });
}

it('previews the company, role and store', async () => {
  const { token } = await inviteStaff(testCompany, { role: 'manager' });

  const { body } = await server.api.post('/invites/preview', { token });

  expect(body).toMatchObject({
    companyName: company.name,
    role: 'manager',
    storeName: store.name,
    displayName: null,
  });
});

it('activates the user and signs them in', async () => {
  const { token, userId } = await inviteStaff(testCompany);

  const { body } = await acceptInvite(token, { displayName: 'Zoë Dubois' });

  expect(body.user).toMatchObject({
    id: userId,
    status: 'active',
    displayName: 'Zoë Dubois',
    storeName: store.name,
  });
});

it('sets the password for later sign-ins', async () => {
  const { token, email } = await inviteStaff(testCompany);

  await acceptInvite(token);

  expect((await server.api.post('/auth/login', { email, password: PASSWORD })).status).toBe(200);
});

it('keeps the link through a preview and a refused password', async () => {
  const { token } = await inviteStaff(testCompany);
  await server.api.post('/invites/preview', { token });
  await acceptInvite(token, { password: 'password123' });

  expect((await acceptInvite(token)).status).toBe(200);
});

it('lets only one of two concurrent acceptances succeed', async () => {
  const { token, email } = await inviteStaff(testCompany);
  const [mail] = await receiveMails(server, email);

  const responses = await Promise.all([
    acceptInvite(token),
    acceptInvite(extractToken(mail?.text)),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
});

it.each([
  [7 * DAY_MS - MINUTE_MS, 200],
  [7 * DAY_MS, 410],
])('after %i ms gives %i', async (elapsedMs, expectedStatus) => {
  const { token } = await inviteStaff(testCompany);
  server.clock.advance(elapsedMs);

  expect((await acceptInvite(token)).status).toBe(expectedStatus);
});

it.each(['resend', 'revoke'])('gives 410 after a %s', async (action) => {
  const { id, token } = await inviteStaff(testCompany);

  await admin.api.post(`/invites/${id}/${action}`);

  expect((await acceptInvite(token)).status).toBe(410);
});

it('gives 410 after the address is corrected', async () => {
  const { userId, token } = await inviteStaff(testCompany);

  await admin.api.patch(`/users/${userId}`, { email: generateEmail() });

  expect((await acceptInvite(token)).status).toBe(410);
});

it('gives 410 after the user is disabled and enabled again', async () => {
  const { userId, token } = await inviteStaff(testCompany);

  await admin.api.patch(`/users/${userId}`, { status: 'disabled' });
  await admin.api.patch(`/users/${userId}`, { status: 'active' });

  expect((await acceptInvite(token)).status).toBe(410);
});

describe.each([{ status: 'disabled' }, { role: 'manager' }])(
  'after its admin gets %o',
  (change) => {
    async function arrangeFormerAdmin() {
      const formerAdmin = await testCompany.addUser({ role: 'admin' });
      const { id, email, token } = await inviteStaff({ ...testCompany, admin: formerAdmin });
      const { inviteUrl } = (await formerAdmin.api.post(`/invites/${id}/link`)).body;
      const [mail] = await receiveMails(server, email);
      await admin.api.patch(`/users/${formerAdmin.id}`, change);
      return { created: token, shown: extractToken(inviteUrl), mailed: extractToken(mail?.text) };
    }

    it.each([
      ['created', 410],
      ['shown', 410],
      ['mailed', 200],
    ] as const)('the %s link gives %i', async (kind, expectedStatus) => {
      const tokens = await arrangeFormerAdmin();

      expect((await acceptInvite(tokens[kind])).status).toBe(expectedStatus);
    });
  },
);

it('keeps an earlier link working when another is shown', async () => {
  const { id, token } = await inviteStaff(testCompany);

  await admin.api.post(`/invites/${id}/link`);

  expect((await acceptInvite(token)).status).toBe(200);
});

it('stores and logs no usable token', async () => {
  const { token } = await inviteStaff(testCompany);

  const { rows } = await server.db.execute(
    sql`select database_to_xml(true, false, '')::text as content`,
  );

  expect(JSON.stringify([rows, server.logLines])).not.toContain(token);
});

it('creates no user or company through any public operation', async () => {
  const countRows = async () => [await server.db.$count(users), await server.db.$count(companies)];
  const publicOperations = operations.filter(({ isPublic }) => isPublic);
  const requests = [];
  for (const { method, arrange } of publicOperations) {
    requests.push({ method, ...(await arrange(await createTestCompany(server))) });
  }
  const expectedCounts = await countRows();

  for (const { method, path, body } of requests) await server.api.sendRequest(method, path, body);

  expect(publicOperations).toHaveLength(
    documentedOperations.filter(({ isPublic }) => isPublic).length,
  );
  expect(await countRows()).toEqual(expectedCounts);
});
