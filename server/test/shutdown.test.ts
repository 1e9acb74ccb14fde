import { EventEmitter, once } from 'node:events';

import { expect, it } from 'vitest';

import { createEmail, startSecondInstance, useTestApplication } from './support/test-application';

const api = useTestApplication();

it('finishes a request that is in progress, and then closes its connection', async () => {
  const mailEvents = new EventEmitter();
  const instance = await startSecondInstance(api, {
    mailSender: {
      sendMail: async () => {
        mailEvents.emit('start');
        await once(mailEvents, 'finish');
      },
    },
  });
  const response = fetch(`${instance.url}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: createEmail() }),
  });
  await once(mailEvents, 'start');

  const stopPromise = instance.stop();
  await expect.poll(() => fetch(`${instance.url}/health`).catch(() => 'refused')).toBe('refused');
  mailEvents.emit('finish');
  await stopPromise;

  const { status, headers } = await response;
  expect([status, headers.get('Connection')]).toEqual([204, 'close']);
});
