import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    // Tests use core's source, so they need no build.
    alias: {
      '@hallway/core': fileURLToPath(new URL('../packages/core/src/index.ts', import.meta.url)),
    },
  },
  test: {
    include: ['{test,src,dev}/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Each file opens up to 13 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
