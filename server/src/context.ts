import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database, DatabasePool } from './db/client.js';
import type { Mailer } from './mail/mailer.js';
import type { Actor } from './modules/auth/actor.js';
import type { MediaStore } from './modules/media/media-store.js';
import type { PushGateway } from './modules/notifications/push-gateway.js';

export interface Clock {
  now(): Date;
}

/** Everything that an entry point builds and hands to the HTTP app and the job worker. */
export interface Dependencies {
  config: Config;
  database: DatabasePool;
  clock: Clock;
  mailer: Mailer;
  pushGateway: PushGateway;
  mediaStore: MediaStore;
  logger: Logger;
}

/** The first argument of a service function. In a write request, `db` is that request's transaction. */
export interface Context {
  db: Database;
  now: Date;
  dependencies: Dependencies;
}

export interface ActorContext extends Context {
  actor: Actor;
}

export const systemClock: Clock = { now: () => new Date() };

export function createContext(dependencies: Dependencies): Context {
  return { db: dependencies.database, now: dependencies.clock.now(), dependencies };
}
