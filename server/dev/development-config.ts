import { fileURLToPath } from 'node:url';
import { parseConfig, type Config } from '../src/config.js';
import { developmentDatabaseUrl } from './databases.js';

/** The production configuration, with defaults that need no `.env` file. */
export function createDevelopmentConfig(environment: NodeJS.ProcessEnv): Config {
  return parseConfig({
    DATABASE_URL: developmentDatabaseUrl,
    PUBLIC_URL: 'http://127.0.0.1:3000',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Noren <noren@example.com>',
    MEDIA_DIRECTORY: fileURLToPath(new URL('../.media', import.meta.url)),
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
