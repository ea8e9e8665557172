/** Runs before the development server and Expo start, so that a database problem is the only thing printed. */
import { runCommand } from '../src/cli/run-command.js';
import { createContext } from '../src/context.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createDependencies } from '../src/dependencies.js';
import { companies } from '../src/modules/organization/tables.js';
import { createDatabaseIfMissing } from './databases.js';
import { DEMO_EMAIL_DOMAIN } from './demo/logins.js';
import { seedDemoCompany } from './demo/seed-demo-company.js';
import { createDevelopmentConfig } from './development-config.js';

await runCommand(async () => {
  const config = createDevelopmentConfig(process.env);
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);

  const dependencies = createDependencies(config);
  if ((await dependencies.database.$count(companies)) === 0) {
    await seedDemoCompany(createContext(dependencies), DEMO_EMAIL_DOMAIN);
  }
  await dependencies.database.$client.end();
});
