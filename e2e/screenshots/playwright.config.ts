import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { getWebServers } from '../support/webServers';

// The scenes need the demo catalog, so they have a server of their own.
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  tsconfig: '../tsconfig.json',
  globalSetup: './globalSetup.ts',
  timeout: 180_000,
  use: { ...baseConfig.use, reducedMotion: 'reduce' },
  webServer: getWebServers({ seed: 'demo', buildMode: 'development' }),
});
