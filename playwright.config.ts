import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { apiPort, apiUrl, previewPort, previewUrl } from './e2e/support/addresses';

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

export const previewServer = {
  command: `npx serve dev/dist --single --no-clipboard --no-compression --no-request-logging --listen tcp://127.0.0.1:${previewPort}`,
  env: { NO_UPDATE_CHECK: '1' },
  url: previewUrl,
  timeout: 180_000,
};

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Differs from every store's zone, so that any use of the device's zone shows.
    timezoneId: 'Pacific/Auckland',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'gallery', testDir: 'e2e/gallery' },
  ],
  webServer: [
    {
      command: 'node --import tsx dev/e2e-main.ts',
      cwd: 'server',
      env: { PORT: String(apiPort) },
      url: `${apiUrl}/health`,
      stdout: 'pipe',
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    previewServer,
  ],
});
