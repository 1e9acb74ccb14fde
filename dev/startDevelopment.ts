// `npm run dev`: runs the API with its inbox, Metro and the browser preview until one of them exits.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';

const {
  PORT = '3000',
  INBOX_PORT = '3001',
  METRO_PORT = '8081',
  PREVIEW_PORT = '5173',
} = process.env;

const API_URL = `http://127.0.0.1:${PORT}`;
const METRO_URL = `http://localhost:${METRO_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const POLL_INTERVAL_MS = 500;

const COMMANDS = [
  { name: 'api', command: 'npm run --silent dev --prefix server', prefixColor: 'green' },
  { name: 'metro', command: `react-native start --port ${METRO_PORT}`, prefixColor: 'blue' },
  {
    name: 'preview',
    command: 'vite --config dev/preview/vite.config.mts --logLevel warn',
    prefixColor: 'magenta',
  },
];

const SUMMARY = `
Hallway is running. Ctrl-C stops everything.

  Preview   ${PREVIEW_URL}
  API       ${API_URL}
  Inbox     http://127.0.0.1:${INBOX_PORT}/messages
  Metro     ${METRO_URL} (npm run ios, npm run android)

Sign in as visitor@hallway.test, editor@hallway.test or any other address.
The code appears beside the preview and in this terminal.
`;

async function waitUntilAvailable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    // An unreferenced timer lets the process exit when a command fails to start.
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

// The API's watch mode outlives a failure to listen, so a port conflict is detected beforehand.
async function assertPortIsFree(variableName: string, port: string): Promise<void> {
  const server = createServer().listen(Number(port));
  await once(server, 'listening').catch(() => {
    throw new Error(
      `Port ${port} is in use. Stop the process that uses it, or set ${variableName}.`,
    );
  });
  await once(server.close(), 'close');
}

async function startDevelopment(): Promise<void> {
  if (!existsSync('server/node_modules')) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  for (const [variableName, port] of Object.entries({
    PORT,
    INBOX_PORT,
    METRO_PORT,
    PREVIEW_PORT,
  })) {
    await assertPortIsFree(variableName, port);
  }

  const readinessUrls = [`${API_URL}/health`, `${METRO_URL}/status`, PREVIEW_URL];
  void Promise.all(readinessUrls.map(waitUntilAvailable)).then(() => console.log(SUMMARY));

  const { result } = concurrently(COMMANDS, {
    prefix: 'name',
    killOthersOn: ['failure', 'success'],
  });
  await result.catch(() => {
    throw new Error('Hallway stopped because a command failed. Its output is above.');
  });
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
