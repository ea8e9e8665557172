import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startSmtpReceiver } from '../../dev/smtp-receiver.js';
import { createSmtpMailer } from '../../src/mail/mailer.js';
import { extractToken, inviteStaff, PASSWORD, receiveMails } from '../support/access.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const testCompany = await createTestCompany(server, { name: 'Fish & <Chips>' });
const { admin, store } = testCompany;

async function getInvite(id: string) {
  return (await admin.api.get(`/invites/${id}`)).body;
}

it('names the inviter, company, role, store and expiry', async () => {
  const { email } = await inviteStaff(testCompany, { role: 'manager' });

  const [mail] = await receiveMails(server, email);

  expect(mail?.text).toContain(
    `${admin.displayName} has invited you to join Fish & <Chips> as a store manager at ${store.name}.`,
  );
  expect(mail?.text).toContain('expires on Mar 17');
});

it('escapes the company name in the HTML part', async () => {
  const { email } = await inviteStaff(testCompany);

  const [mail] = await receiveMails(server, email);

  expect(mail?.html).toContain('Fish &amp; &lt;Chips&gt;');
});

it('sends one mail when a resend precedes the first delivery', async () => {
  const { id, email } = await inviteStaff(testCompany);

  await admin.api.post(`/invites/${id}/resend`);

  expect(await receiveMails(server, email)).toHaveLength(1);
});

it('sends nothing when a revoke precedes delivery', async () => {
  const { id, email } = await inviteStaff(testCompany);

  await admin.api.post(`/invites/${id}/revoke`);

  expect(await receiveMails(server, email)).toEqual([]);
});

describe('over SMTP', () => {
  function routeMailToPort(port: number) {
    const mailer = createSmtpMailer({
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'noren@example.com',
    });
    const sendSpy = vi.spyOn(server.mailer, 'send').mockImplementation(mailer.send);
    onTestFinished(() => sendSpy.mockRestore());
  }

  async function inviteWhileSmtpIsDown() {
    const receiver = await startSmtpReceiver();
    onTestFinished(receiver.stop);
    receiver.setAvailable(false);
    routeMailToPort(receiver.port);
    const { id, email } = await inviteStaff(testCompany);
    await server.runJobs();
    return { id, email, receiver };
  }

  it('lists the invite as mail_failed while the server is down', async () => {
    const { id } = await inviteWhileSmtpIsDown();

    expect(await getInvite(id)).toMatchObject({ status: 'mail_failed', isAddressRejected: false });
  });

  it('delivers a working link once the server is back', async () => {
    const { id, email, receiver } = await inviteWhileSmtpIsDown();
    receiver.setAvailable(true);

    await server.runJobs();

    const token = extractToken(receiver.mails.find(({ to }) => to === email)?.text);
    expect((await getInvite(id)).status).toBe('sent');
    expect((await server.api.post('/invites/accept', { token, password: PASSWORD })).status).toBe(
      200,
    );
  });

  it('does not retry an address that the server rejects', async () => {
    const onRcptTo = vi.fn((_address, _session, callback) =>
      callback(Object.assign(new Error('No such user'), { responseCode: 550 })),
    );
    const smtpServer = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onRcptTo,
    });
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => smtpServer.close());
    routeMailToPort((smtpServer.server.address() as AddressInfo).port);
    const { id, email } = await inviteStaff(testCompany);

    await server.runJobs();
    await server.runJobs();

    expect(await getInvite(id)).toMatchObject({ status: 'mail_failed', isAddressRejected: true });
    expect(onRcptTo.mock.calls.filter(([{ address }]) => address === email)).toHaveLength(1);
  });
});
