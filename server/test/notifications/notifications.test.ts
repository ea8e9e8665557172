import { expect, it } from 'vitest';
import { createContext } from '../../src/context.js';
import { MINUTE_MS } from '../../src/dates.js';
import { runInTransaction } from '../../src/db/client.js';
import { EmailPushGateway } from '../../src/modules/notifications/email-push-gateway.js';
import { sendNotifications } from '../../src/modules/notifications/send-notifications.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer, TEST_INSTANT } from '../support/test-server.js';

const server = await startTestServer();

function notifyUser(
  userId: string,
  title: string,
  db: Parameters<typeof sendNotifications>[0]['db'] = server.db,
) {
  return sendNotifications({ ...createContext(server.dependencies), db }, [
    { userId, title, body: 'Body', subjectType: 'user', subjectId: userId },
  ]);
}

const listPushedTitles = (userId: string) =>
  server.pushGateway.messages
    .filter((message) => message.userId === userId)
    .map(({ title }) => title);

it('delivers a notification once the gateway recovers', async () => {
  const { staff } = await createTestCompany(server);
  await notifyUser(staff.id, 'Your turn');
  server.pushGateway.isFailing = true;
  await server.runJobs();

  server.pushGateway.isFailing = false;
  await server.runJobs();

  expect(listPushedTitles(staff.id)).toEqual(['Your turn']);
});

it('delivers nothing for a rolled-back transaction', async () => {
  const { staff } = await createTestCompany(server);
  const transaction = runInTransaction(server.db, async (db) => {
    await notifyUser(staff.id, 'Your turn', db);
    throw new Error('Rollback');
  });
  await expect(transaction).rejects.toThrow('Rollback');

  await server.runJobs();

  expect(listPushedTitles(staff.id)).toEqual([]);
});

it('pages through the inbox, newest first', async () => {
  const { staff } = await createTestCompany(server);
  for (const title of ['First', 'Second', 'Third']) {
    await notifyUser(staff.id, title);
    server.clock.advance(MINUTE_MS);
  }

  const firstPage = await staff.api.get('/notifications?limit=2');
  const secondPage = await staff.api.get(
    `/notifications?limit=2&cursor=${firstPage.body.nextCursor}`,
  );

  expect(firstPage.body.items).toMatchObject([{ title: 'Third' }, { title: 'Second' }]);
  expect(secondPage.body).toMatchObject({ items: [{ title: 'First' }], nextCursor: null });
});

it('leaves a notification after createdUntil unread', async () => {
  const { staff } = await createTestCompany(server);
  await notifyUser(staff.id, 'Seen');
  server.clock.advance(MINUTE_MS);
  await notifyUser(staff.id, 'Unseen');

  await staff.api.post('/notifications/read', { createdUntil: TEST_INSTANT });

  const { body } = await staff.api.get('/notifications?unread=true');
  expect(body).toMatchObject({ unreadCount: 1, items: [{ title: 'Unseen' }] });
});

it('registers a push token with the gateway', async () => {
  const { staff } = await createTestCompany(server);

  await staff.api.patch('/me/notification-settings', { pushToken: 'device-token' });
  await server.runJobs();

  expect(server.pushGateway.tokensByUserId.get(staff.id)).toBe('device-token');
});

it('keeps a push token while the gateway fails, and registers it afterwards', async () => {
  const { staff } = await createTestCompany(server);
  server.pushGateway.isFailing = true;
  await staff.api.patch('/me/notification-settings', { pushToken: 'device-token' });
  await server.runJobs();

  server.pushGateway.isFailing = false;
  await server.runJobs();

  expect(server.pushGateway.tokensByUserId.get(staff.id)).toBe('device-token');
});

it('escapes markup in a notification mail', async () => {
  const { staff } = await createTestCompany(server);

  await new EmailPushGateway(server.db, server.mailer).notify(staff.id, 'Title', '<b>Zoë</b>');

  expect(server.mailer.sentMails.find(({ to }) => to === staff.email)?.html).toContain(
    '&lt;b&gt;Zoë&lt;/b&gt;',
  );
});

it('mails nothing to a user who turned e-mail notifications off', async () => {
  const { staff } = await createTestCompany(server);
  await staff.api.patch('/me/notification-settings', { emailNotificationsEnabled: false });

  await new EmailPushGateway(server.db, server.mailer).notify(staff.id, 'Title', 'Body');

  expect(server.mailer.sentMails.filter(({ to }) => to === staff.email)).toEqual([]);
});
