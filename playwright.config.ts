import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import { CACHE_DIRECTORY, IS_PREVIEW_EXTERNAL, PORTS, PREVIEW_URL } from './e2e/support/settings';

const START_TIMEOUT_MS = 300_000;

const env = {
  PORT: String(PORTS.api),
  INBOX_PORT: String(PORTS.inbox),
  PREVIEW_PORT: String(PORTS.preview),
  MAPBOX_ACCESS_TOKEN: '',
};
const viteOptions = `--config dev/preview/vite.config.mts --outDir "${CACHE_DIRECTORY}/preview"`;

const webServer: PlaywrightTestConfig['webServer'] = [
  {
    name: 'api',
    command: 'node --import tsx e2e/support/runServer.ts',
    url: `http://127.0.0.1:${PORTS.api}/health`,
    env,
    timeout: START_TIMEOUT_MS,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
  {
    name: 'preview',
    command: `npx vite build ${viteOptions} --logLevel error && npx vite preview ${viteOptions}`,
    url: PREVIEW_URL,
    env,
    timeout: START_TIMEOUT_MS,
  },
];

export default defineConfig({
  testDir: 'e2e',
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
  webServer: IS_PREVIEW_EXTERNAL ? undefined : webServer,
});
