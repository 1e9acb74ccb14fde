import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import { PREVIEW_URL } from './e2e/support/settings';
import { getWebServers } from './e2e/support/webServers';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  tsconfig: 'e2e/tsconfig.json',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: getWebServers({ seed: 'editor', buildMode: 'production' }),
});
