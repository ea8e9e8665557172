import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createContext } from '../../src/context.js';
import { createCompany } from '../../src/modules/invites/create-company.js';
import { extractToken, generateEmail, PASSWORD } from '../support/access.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

function runCreateCommand(...commandArguments: string[]) {
  const { DATABASE_URL, PUBLIC_URL, SMTP_URL, MAIL_FROM, MEDIA_DIRECTORY } =
    server.dependencies.config;
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/create-company.ts', ...commandArguments],
    {
      env: { DATABASE_URL, PUBLIC_URL, SMTP_URL, MAIL_FROM, MEDIA_DIRECTORY },
    },
  );
}

function acceptLink(text: string) {
  return server.api.post('/invites/accept', { token: extractToken(text), password: PASSWORD });
}

const buildCompany = () => ({
  name: 'Juniper',
  adminEmail: generateEmail(),
  timeZone: 'Asia/Tokyo',
});

it('prints a link that makes the first admin', async () => {
  // The command runs in its own process, on the system clock.
  server.clock.set(new Date().toISOString());
  const { stdout } = await runCreateCommand(
    '--name',
    'Juniper',
    '--admin-email',
    'Alex@Example.com',
    '--time-zone',
    'Asia/Tokyo',
  );

  const { body } = await acceptLink(stdout);

  expect(body.user).toMatchObject({
    email: 'alex@example.com',
    role: 'admin',
    companyName: 'Juniper',
    timeZone: 'Asia/Tokyo',
  });
});

it('names an invalid argument and prints the usage', async () => {
  const command = runCreateCommand(
    '--name',
    'Juniper',
    '--admin-email',
    'a@example.com',
    '--time-zone',
    'Mars',
  );

  await expect(command).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/time-zone[^]*Usage/),
  });
});

it('renews the invite instead of creating the company twice', async () => {
  const company = buildCompany();
  const first = await createCompany(createContext(server.dependencies), company);

  const second = await createCompany(createContext(server.dependencies), company);

  expect((await acceptLink(first.inviteUrl)).status).toBe(410);
  expect((await acceptLink(second.inviteUrl)).status).toBe(200);
});

it('refuses to repeat a company whose admin has joined', async () => {
  const company = buildCompany();
  await acceptLink((await createCompany(createContext(server.dependencies), company)).inviteUrl);

  await expect(createCompany(createContext(server.dependencies), company)).rejects.toThrow(
    'already exists',
  );
});
