import { expect, it } from 'vitest';
import { createDevelopmentConfig } from '../dev/development-config.js';
import { startSmtpReceiver } from '../dev/smtp-receiver.js';
import { parseConfig } from '../src/config.js';
import { connectToDatabase } from '../src/db/client.js';

it('has no default database address in production', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL/);
});

it('names an invalid variable without quoting its value', () => {
  expect(() => createDevelopmentConfig({ SMTP_URL: 'http://user:secret@mail.test' })).toThrow(
    /^(?!.*secret).*SMTP_URL/,
  );
});

it('names the address and the variable when PostgreSQL is unreachable', async () => {
  // Opening and closing a listener of this test's own yields a port that nothing listens on.
  const listener = await startSmtpReceiver();
  await listener.stop();

  await expect(
    connectToDatabase(`postgres://noren:secret@127.0.0.1:${listener.port}/noren`),
  ).rejects.toThrow(
    new RegExp(`^Cannot connect to PostgreSQL at 127.0.0.1:${listener.port} .*DATABASE_URL`),
  );
});
