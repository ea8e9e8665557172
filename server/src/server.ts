import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { getRequestListener } from '@hono/node-server';
import type { Config } from './config.js';
import type { Dependencies } from './context.js';
import { HOUR_MS } from './dates.js';
import { startWorker } from './jobs/worker.js';

type FetchHandler = Parameters<typeof getRequestListener>[0];

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

export async function startHttpServer(
  fetch: FetchHandler,
  config: Pick<Config, 'HOST' | 'PORT'>,
): Promise<RunningServer> {
  const handleRequest = getRequestListener(fetch);
  // Node's default requestTimeout of five minutes is too short for a 2 GB video on a store's Wi-Fi.
  const server = createServer(
    { requestTimeout: 2 * HOUR_MS, keepAliveTimeout: 65_000 },
    (request, response) => {
      void handleRequest(request, response);
    },
  );
  await once(server.listen(config.PORT, config.HOST), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await promisify(server.close.bind(server))();
      clearTimeout(timeout);
    },
  };
}

/** Starts HTTP and the job worker. `stop` lets requests and jobs finish, then closes the pool. */
export async function startServer(
  fetch: FetchHandler,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const worker = await startWorker(dependencies);
  const httpServer = await startHttpServer(fetch, dependencies.config);
  return {
    port: httpServer.port,
    async stop() {
      await Promise.all([httpServer.stop(), worker.stop()]);
      await dependencies.database.$client.end();
    },
  };
}

export function waitForShutdownSignal(): Promise<unknown> {
  return Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
