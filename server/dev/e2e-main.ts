/** The server of the Playwright flows: a temporary database, real SMTP, and routes under /dev that arrange data. */
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Hono } from 'hono';
import { runCommand } from '../src/cli/run-command.js';
import { createContext } from '../src/context.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createDependencies } from '../src/dependencies.js';
import { startServer, waitForShutdownSignal } from '../src/server.js';
import { createBrowserApp } from './browser-app.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { DEMO_EMAIL_DOMAIN } from './demo/logins.js';
import { seedDemoCompany } from './demo/seed-demo-company.js';
import { createDevelopmentConfig } from './development-config.js';
import { FakePushGateway } from './FakePushGateway.js';
import { createNewCompanyRoutes } from './new-company-routes.js';
import { startSmtpReceiver } from './smtp-receiver.js';

await runCommand(async () => {
  const smtpReceiver = await startSmtpReceiver();
  const config = createDevelopmentConfig({
    DATABASE_URL: await createTemporaryDatabase(),
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'noren-media-')),
    SMTP_URL: smtpReceiver.url,
    PORT: process.env.PORT,
    PUBLIC_URL: `http://127.0.0.1:${process.env.PORT}`,
  });
  try {
    await migrateDatabase(config.DATABASE_URL);
    const dependencies = { ...createDependencies(config), pushGateway: new FakePushGateway() };
    await seedDemoCompany(createContext(dependencies), DEMO_EMAIL_DOMAIN);

    const developmentRoutes = createNewCompanyRoutes(dependencies).route(
      '/',
      new Hono()
        .post('/demo-companies', async (c) => {
          const emailDomain = `${randomBytes(3).toString('hex')}.example`;
          await seedDemoCompany(createContext(dependencies), emailDomain);
          return c.json({ emailDomain });
        })
        .get('/mails', (c) =>
          c.json(smtpReceiver.mails.filter((mail) => mail.to === c.req.query('to'))),
        ),
    );
    const server = await startServer(
      createBrowserApp(dependencies, developmentRoutes).fetch,
      dependencies,
    );
    await waitForShutdownSignal();
    await server.stop();
  } finally {
    await smtpReceiver.stop();
    await dropDatabase(config.DATABASE_URL);
    await rm(config.MEDIA_DIRECTORY, { recursive: true });
  }
});
