import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Each test file has its own database, so files can share loaded modules.
    isolate: false,
    // The default is one on two cores, and on many cores more than PostgreSQL's 100 connections allow.
    maxWorkers: 3,
    // Differs from every store's zone, so that any use of the process's zone fails a test.
    env: { TZ: 'Pacific/Auckland' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
