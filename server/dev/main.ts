import { networkInterfaces } from 'node:os';
import { runCommand } from '../src/cli/run-command.js';
import { createDependencies } from '../src/dependencies.js';
import { startServer, waitForShutdownSignal } from '../src/server.js';
import { createBrowserApp } from './browser-app.js';
import { DEMO_EMAIL_DOMAIN, DEMO_PASSWORD, demoLogins } from './demo/logins.js';
import { createDevelopmentConfig } from './development-config.js';
import { FakeMailer } from './FakeMailer.js';
import { FakePushGateway } from './FakePushGateway.js';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    '127.0.0.1'
  );
}

await runCommand(async () => {
  // Listens on every interface, so that a phone on the same Wi-Fi reaches it.
  const config = createDevelopmentConfig({
    HOST: '0.0.0.0',
    PUBLIC_URL: `http://${getLanAddress()}:${process.env.PORT ?? 3000}`,
    ...process.env,
  });
  const dependencies = {
    ...createDependencies(config),
    mailer: new FakeMailer(console.log),
    pushGateway: new FakePushGateway(),
  };
  const server = await startServer(createBrowserApp(dependencies).fetch, dependencies);

  console.log(
    `\nServer: ${config.PUBLIC_URL}\nDemo logins, all with the password ${DEMO_PASSWORD}`,
  );
  for (const [role, localPart] of Object.entries(demoLogins)) {
    console.log(`  ${role.padEnd(8)} ${localPart}@${DEMO_EMAIL_DOMAIN}`);
  }

  await waitForShutdownSignal();
  await server.stop();
});
