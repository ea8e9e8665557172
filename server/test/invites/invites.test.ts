import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { insertStore } from '../../dev/factories/organization.js';
import { DAY_MS, MINUTE_MS } from '../../src/dates.js';
import { accessEvents } from '../../src/modules/access-log/tables.js';
import { generateEmail, inviteStaff, PASSWORD, receiveMails } from '../support/access.js';
import { createTestCompany, type TestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

/** Creates one invite of each status, named after it. */
async function inviteEveryStatus(testCompany: TestCompany) {
  const invite = (displayName: string) => inviteStaff(testCompany, { displayName });
  await invite('expired');
  server.clock.advance(7 * DAY_MS);
  await server.api.post('/invites/accept', {
    token: (await invite('accepted')).token,
    password: PASSWORD,
  });
  await testCompany.admin.api.post(`/invites/${(await invite('revoked')).id}/revoke`);
  await invite('sent');
  await server.runJobs();
  await invite('mail_failed');
  server.mailer.isFailing = true;
  await server.runJobs();
  await invite('sending');
}

async function listNames({ admin }: TestCompany, query: string): Promise<string[]> {
  const { body } = await admin.api.get(`/invites?${query}`);
  return body.items.map(({ displayName }: any) => displayName);
}

describe('inviting', () => {
  it('creates the person as invited at once', async () => {
    const testCompany = await createTestCompany(server);

    const { userId } = await inviteStaff(testCompany, { email: ' Mina@Example.com ' });

    const { body } = await testCompany.admin.api.get('/users?status=invited');
    expect(body.items).toMatchObject([
      { id: userId, email: 'mina@example.com', displayName: 'mina' },
    ]);
  });

  it('returns a link with the token in its fragment', async () => {
    const { inviteUrl } = await inviteStaff(await createTestCompany(server));

    expect(inviteUrl).toMatch(/^https:\/\/noren\.example\.com\/invite#token=[\w-]{43}$/);
  });

  it.each([
    ['staff', 422],
    ['manager', 422],
    ['admin', 201],
  ])('without a store, for %s gives %i', async (role, expectedStatus) => {
    const { admin } = await createTestCompany(server);

    const response = await admin.api.post('/invites', { email: generateEmail(), role });

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['active', 'disabled'] as const)(
    'refuses the address of a user who is %s',
    async (status) => {
      const { admin, addUser } = await createTestCompany(server);
      const { email } = await addUser({ status });

      const { body } = await admin.api.post('/invites', { email, role: 'admin' });

      expect(body.code).toBe(`invite_email_${status}`);
    },
  );

  it('creates one invite from two concurrent requests', async () => {
    const { admin } = await createTestCompany(server);
    const sendInvite = () => admin.api.post('/invites', { email: 'a@example.com', role: 'admin' });

    const responses = await Promise.all([sendInvite(), sendInvite()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  it('invites a revoked address again as the same person, with the new role', async () => {
    const testCompany = await createTestCompany(server);
    const { id, userId, email } = await inviteStaff(testCompany);
    await testCompany.admin.api.post(`/invites/${id}/revoke`);

    const invite = await inviteStaff(testCompany, { email, role: 'manager' });

    expect(invite).toMatchObject({ userId, role: 'manager', status: 'sending' });
  });

  it('records who invited, resent and revoked', async () => {
    const testCompany = await createTestCompany(server);
    const { id } = await inviteStaff(testCompany);
    for (const action of ['resend', 'revoke']) {
      server.clock.advance(MINUTE_MS);
      await testCompany.admin.api.post(`/invites/${id}/${action}`);
    }

    const events = await server.db
      .select()
      .from(accessEvents)
      .where(eq(accessEvents.actorId, testCompany.admin.id))
      .orderBy(accessEvents.createdAt);

    expect(events.map(({ action }) => action)).toEqual([
      'invited',
      'invite_resent',
      'invite_revoked',
    ]);
  });
});

describe('the list', () => {
  it('gives each invite its status', async () => {
    const testCompany = await createTestCompany(server);
    await inviteEveryStatus(testCompany);

    const { body } = await testCompany.admin.api.get('/invites');

    expect(body.items.map(({ status }: any) => status)).toEqual(
      body.items.map(({ displayName }: any) => displayName),
    );
  });

  it('counts every status, whichever one is listed', async () => {
    const testCompany = await createTestCompany(server);
    await inviteEveryStatus(testCompany);

    const { body } = await testCompany.admin.api.get('/invites?status=expired');

    expect(body.items).toMatchObject([{ displayName: 'expired' }]);
    expect(body.counts).toEqual({
      not_joined: 4,
      sending: 1,
      sent: 1,
      mail_failed: 1,
      accepted: 1,
      expired: 1,
      revoked: 1,
    });
  });

  it('filters by store', async () => {
    const testCompany = await createTestCompany(server);
    const { id: storeId } = await insertStore(server.db, testCompany.company);
    await inviteStaff(testCompany);
    await inviteStaff(testCompany, { storeId, displayName: 'Elsewhere' });

    expect(await listNames(testCompany, `storeId=${storeId}`)).toEqual(['Elsewhere']);
  });

  it('searches names without accents', async () => {
    const testCompany = await createTestCompany(server);
    await inviteStaff(testCompany);
    await inviteStaff(testCompany, { displayName: 'Zoë' });

    expect(await listNames(testCompany, 'search=zoe')).toEqual(['Zoë']);
  });

  it('pages newest first, then by address', async () => {
    const testCompany = await createTestCompany(server);
    await inviteStaff(testCompany, { email: 'a@example.com' });
    server.clock.advance(MINUTE_MS);
    for (const name of ['d', 'b', 'c'])
      await inviteStaff(testCompany, { email: `${name}@example.com` });

    const { body } = await testCompany.admin.api.get('/invites?limit=2');

    expect(await listNames(testCompany, `cursor=${body.nextCursor}`)).toEqual(['d', 'a']);
  });
});

describe('resending', () => {
  it('gives an expired invite seven more days', async () => {
    const testCompany = await createTestCompany(server);
    const { id } = await inviteStaff(testCompany);
    server.clock.advance(10 * DAY_MS);

    const { body } = await testCompany.admin.api.post(`/invites/${id}/resend`);

    expect(body).toMatchObject({ status: 'sending', expiresAt: '2027-03-27T15:00:00.000Z' });
  });

  it('in bulk, leaves accepted and revoked invites alone', async () => {
    const testCompany = await createTestCompany(server);
    await inviteEveryStatus(testCompany);

    await testCompany.admin.api.post('/invites/resend', {});

    expect((await listNames(testCompany, 'status=sending')).sort()).toEqual([
      'expired',
      'mail_failed',
      'sending',
      'sent',
    ]);
  });

  it('in bulk, honours the status filter', async () => {
    const testCompany = await createTestCompany(server);
    await inviteEveryStatus(testCompany);

    const { body } = await testCompany.admin.api.post('/invites/resend', { status: 'expired' });

    expect(body).toEqual({ resentCount: 1 });
  });

  it('mails a corrected address', async () => {
    const testCompany = await createTestCompany(server);
    const { userId } = await inviteStaff(testCompany);
    const email = generateEmail();

    await testCompany.admin.api.patch(`/users/${userId}`, { email });

    expect(await receiveMails(server, email)).toHaveLength(1);
  });
});

it.each(['resend', 'revoke', 'link'])('refuses %s for an accepted invite', async (action) => {
  const testCompany = await createTestCompany(server);
  const { id, token } = await inviteStaff(testCompany);
  await server.api.post('/invites/accept', { token, password: PASSWORD });

  expect((await testCompany.admin.api.post(`/invites/${id}/${action}`)).status).toBe(409);
});
