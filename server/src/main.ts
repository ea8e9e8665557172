import { createApp } from './app.js';
import { runCommand } from './cli/run-command.js';
import { parseConfig } from './config.js';
import { connectToDatabase } from './db/client.js';
import { createDependencies } from './dependencies.js';
import { startServer, waitForShutdownSignal } from './server.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const probe = await connectToDatabase(config.DATABASE_URL);
  await probe.end();

  const dependencies = createDependencies(config);
  // graphile-worker does not await the query that records a job's result. By default, losing that connection would
  // end the process. The job stays locked until `unlockAbandonedJobs` releases it.
  process.on('unhandledRejection', (error) => {
    dependencies.logger.error({ error }, 'Unhandled rejection');
  });
  const server = await startServer(createApp(dependencies).fetch, dependencies);
  dependencies.logger.info({ port: server.port }, 'Server started');

  await waitForShutdownSignal();
  await server.stop();
  dependencies.logger.info('Server stopped');
});
