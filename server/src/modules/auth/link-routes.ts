/** What a mailed link reaches outside the app. These are pages and files, so OpenAPI omits them. */
import { NONCE, secureHeaders } from 'hono/secure-headers';
import { createPublicRouter } from '../../http/router.js';
import { landingPages, renderLandingPage } from './landing-page.js';

const pageHeaders = secureHeaders({
  contentSecurityPolicy: { defaultSrc: ["'none'"], scriptSrc: [NONCE], styleSrc: [NONCE] },
});

export const linkRoutes = createPublicRouter();

for (const page of landingPages) {
  linkRoutes.get(page.path, pageHeaders, (c) =>
    c.html(renderLandingPage(page, c.get('secureHeadersNonce'))),
  );
}

linkRoutes.get('/.well-known/apple-app-site-association', (c) => {
  const appIDs = c.var.context.dependencies.config.IOS_APP_IDS;
  if (appIDs.length === 0) return c.notFound();
  const components = landingPages.map(({ path }) => ({ '/': path }));
  return c.json({ applinks: { details: [{ appIDs, components }] } });
});

linkRoutes.get('/.well-known/assetlinks.json', (c) => {
  const { ANDROID_PACKAGE, ANDROID_CERTIFICATE_FINGERPRINTS } = c.var.context.dependencies.config;
  if (!ANDROID_PACKAGE || ANDROID_CERTIFICATE_FINGERPRINTS.length === 0) return c.notFound();
  return c.json([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    },
  ]);
});
