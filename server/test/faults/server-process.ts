import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect, onTestFinished } from 'vitest';

import { SERVER_DIRECTORY } from '../../src/config/server-directory';
import { TEST_ENVIRONMENT } from '../support/test-application';

/** Runs the production build in a child process, until the current test ends. */
export function spawnServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: { ...TEST_ENVIRONMENT, PORT: '0', ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  child.stdout.on('data', (chunk) => (output += String(chunk)));
  child.stderr.on('data', (chunk) => (output += String(chunk)));

  const sendSignal = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exitCode;
  };
  onTestFinished(async () => void (await sendSignal('SIGKILL')));

  return {
    exitCode,
    /** Resolves to the exit code. */
    sendSignal,
    getOutput: () => output,
    async waitForUrl(): Promise<string> {
      await expect.poll(() => output).toContain('Listening on');
      return `http://127.0.0.1:${/Listening on \S+:(\d+)/.exec(output)![1]}`;
    },
  };
}
