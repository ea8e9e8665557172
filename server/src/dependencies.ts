import type { Config } from './config.js';
import { systemClock, type Dependencies } from './context.js';
import { createDatabasePool } from './db/client.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import { DiskMediaStore } from './modules/media/disk-media-store.js';
import { EmailPushGateway } from './modules/notifications/email-push-gateway.js';

export function createDependencies(
  config: Config,
  logger = createLogger(config.LOG_LEVEL),
): Dependencies {
  const database = createDatabasePool(config.DATABASE_URL, logger);
  const mailer = createSmtpMailer(config);
  return {
    config,
    database,
    clock: systemClock,
    mailer,
    pushGateway: new EmailPushGateway(database, mailer),
    mediaStore: new DiskMediaStore(config.MEDIA_DIRECTORY),
    logger,
  };
}
