import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { CACHE_DIRECTORY, IS_PREVIEW_EXTERNAL, PORTS, PREVIEW_URL } from './settings';

const START_TIMEOUT_MS = 300_000;
const ROOT_DIRECTORY = path.join(__dirname, '../..');

interface WebServerOptions {
  /** The dev server's SEED. */
  seed: 'editor' | 'demo';
  /** Only a development build logs the warnings of React and other libraries. */
  buildMode: 'production' | 'development';
}

/** The API on a scratch database, and a build of the preview. */
export function getWebServers({
  seed,
  buildMode,
}: WebServerOptions): PlaywrightTestConfig['webServer'] {
  if (IS_PREVIEW_EXTERNAL) {
    return undefined;
  }
  const env = {
    PORT: String(PORTS.api),
    INBOX_PORT: String(PORTS.inbox),
    PREVIEW_PORT: String(PORTS.preview),
    MAPBOX_ACCESS_TOKEN: '',
  };
  const viteOptions = `--config dev/preview/vite.config.mts --mode ${buildMode} --outDir "${CACHE_DIRECTORY}/preview"`;
  return [
    {
      name: 'api',
      command: 'node --import tsx e2e/support/runServer.ts',
      url: `http://127.0.0.1:${PORTS.api}/health`,
      cwd: ROOT_DIRECTORY,
      env: { ...env, SEED: seed },
      timeout: START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      name: 'preview',
      command: `npx vite build ${viteOptions} --logLevel error && npx vite preview ${viteOptions}`,
      url: PREVIEW_URL,
      cwd: ROOT_DIRECTORY,
      env: { ...env, NODE_ENV: buildMode },
      timeout: START_TIMEOUT_MS,
    },
  ];
}
