import path from 'node:path';

const { E2E_PORT = '4100', E2E_PREVIEW_URL } = process.env;
const firstPort = Number(E2E_PORT);

export const PORTS = { api: firstPort, inbox: firstPort + 1, preview: firstPort + 2 };

/** With E2E_PREVIEW_URL, the tests use a running preview and its API, and start nothing. */
export const IS_PREVIEW_EXTERNAL = E2E_PREVIEW_URL !== undefined;
export const PREVIEW_URL = E2E_PREVIEW_URL ?? `http://127.0.0.1:${PORTS.preview}`;

export const CACHE_DIRECTORY = path.join(
  __dirname,
  '../../node_modules/.cache/hallway-e2e',
  new URL(PREVIEW_URL).port,
);
