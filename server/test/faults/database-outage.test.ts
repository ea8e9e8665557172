import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { afterAll, expect, it } from 'vitest';
import { runInTransaction } from '../../src/db/client.js';
import { createDevelopmentConfig } from '../../dev/development-config.js';
import { createApp } from '../../src/app.js';
import { createDependencies } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { startHttpServer } from '../../src/server.js';
import { createApiClient } from '../support/api-client.js';

/** Closes each connection, like a proxy whose database is down. */
const databaseStub = createServer((socket) => socket.destroy());
await once(databaseStub.listen(0, '127.0.0.1'), 'listening');
const { port } = databaseStub.address() as AddressInfo;

const config = createDevelopmentConfig({
  DATABASE_URL: `postgres://127.0.0.1:${port}/noren`,
  PORT: '0',
});
const dependencies = createDependencies(config, createLogger('silent'));
const httpServer = await startHttpServer(createApp(dependencies).fetch, config);
const api = createApiClient(`http://127.0.0.1:${httpServer.port}`, 'token');

afterAll(async () => {
  await httpServer.stop();
  await dependencies.database.$client.end();
  databaseStub.close();
});

it.each([
  ['GET', '/health', undefined],
  ['GET', '/me', undefined],
  ['POST', '/auth/login', { email: 'mina@example.com', password: 'password' }],
  ['POST', '/auth/forgot-password', { email: 'mina@example.com' }],
])('gives 503 for %s %s', async (method, path, body) => {
  const response = await api.sendRequest(method, path, body);

  expect(response).toMatchObject({ status: 503, body: { code: 'unavailable' } });
});

it('reports a transaction that gets no connection as unavailable', async () => {
  const transaction = runInTransaction(dependencies.database, async () => {});

  await expect(transaction).rejects.toMatchObject({ kind: 'unavailable' });
});
