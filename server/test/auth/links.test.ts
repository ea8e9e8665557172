import { expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({
  IOS_APP_IDS: 'TEAM123.app.noren.mobile',
  ANDROID_PACKAGE: 'app.noren.mobile',
  ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD',
});
const unconfiguredServer = await startTestServer();

it.each(['/invite', '/reset-password'])('serves a landing page at %s', async (path) => {
  const response = await server.api.get(path);

  expect(response.body.toString()).toContain('Open the app');
  expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'none'");
});

it('associates both link paths with the iOS app', async () => {
  const { body } = await server.api.get('/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([
    {
      appIDs: ['TEAM123.app.noren.mobile'],
      components: [{ '/': '/invite' }, { '/': '/reset-password' }],
    },
  ]);
});

it('associates the host with the Android app', async () => {
  const { body } = await server.api.get('/.well-known/assetlinks.json');

  expect(body).toMatchObject([
    { target: { package_name: 'app.noren.mobile', sha256_cert_fingerprints: ['AA:BB', 'CC:DD'] } },
  ]);
});

it.each(['apple-app-site-association', 'assetlinks.json'])(
  'gives 404 for an unconfigured %s',
  async (name) => {
    expect((await unconfiguredServer.api.get(`/.well-known/${name}`)).status).toBe(404);
  },
);
