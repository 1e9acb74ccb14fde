import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import type { PushMessage } from '../src/push/push-sender';
import { WebhookPushSender } from '../src/push/webhook-push-sender';
import { createArtist, createExhibition, updateExhibition } from './support/factories';
import {
  countJobs,
  createFollower,
  retryJobsNow,
  toArtistTarget,
  waitUntilQueueIsEmpty,
} from './support/followers';
import { listenOnLoopback, LOOPBACK_HOST } from './support/loopback';
import { useTestApplication } from './support/test-application';

interface RelayRequest extends PushMessage {
  idempotencyKey: unknown;
  authorization?: string;
  status: number | null;
}

const MESSAGE = { token: 'token', title: 'Title', body: 'Body', exhibitionId: 'id' };

let relayUrl: string;
let requests: RelayRequest[];
/** Null leaves the request unanswered. */
let getRelayStatus: (message: PushMessage) => number | null;

const relay = createServer((request, response) => {
  void json(request).then((body) => {
    const message = body as PushMessage;
    const status = getRelayStatus(message);
    const { authorization, 'idempotency-key': idempotencyKey } = request.headers;
    requests.push({ ...message, idempotencyKey, authorization, status });
    if (status) response.writeHead(status).end();
  });
});

const api = useTestApplication({
  pushSender: {
    sendPush: (message, key) => new WebhookPushSender(relayUrl).sendPush(message, key),
  },
});

beforeAll(async () => {
  relayUrl = `http://${LOOPBACK_HOST}:${await listenOnLoopback(relay)}`;
});

beforeEach(() => {
  requests = [];
});

afterAll(() => {
  relay.close().closeAllConnections();
});

function getAcceptedTokens(): string[] {
  return requests.filter(({ status }) => status === 204).map(({ token }) => token);
}

function waitUntilJobHasFailed(): Promise<void> {
  return expect.poll(() => countJobs(api, 'last_error IS NOT NULL AND locked_at IS NULL')).toBe(1);
}

async function publishWhileRelayIsDown() {
  getRelayStatus = () => 503;
  const artist = await createArtist(api);
  const follower = await createFollower(api, toArtistTarget(artist));
  const exhibition = await createExhibition(api, { artistIds: [artist.id] });
  await waitUntilJobHasFailed();
  return { follower, exhibition };
}

async function restoreRelay(): Promise<void> {
  getRelayStatus = () => 204;
  await retryJobsNow(api);
  await waitUntilQueueIsEmpty(api);
}

it('delivers a push once the relay recovers', async () => {
  const { follower } = await publishWhileRelayIsDown();
  await restoreRelay();
  expect(getAcceptedTokens()).toEqual([follower.pushToken]);
});

it('retries with the same idempotency key', async () => {
  await publishWhileRelayIsDown();
  await restoreRelay();
  const keys = new Set(requests.map(({ idempotencyKey }) => idempotencyKey));
  expect([...keys]).toEqual([expect.stringMatching(/^[\da-f]{64}$/)]);
});

it('retries only the pushes that failed', async () => {
  const artist = await createArtist(api);
  const accepted = await createFollower(api, toArtistTarget(artist));
  const delayed = await createFollower(api, toArtistTarget(artist));
  getRelayStatus = ({ token }) => (token === delayed.pushToken ? 500 : 204);
  await createExhibition(api, { artistIds: [artist.id] });
  await waitUntilJobHasFailed();

  await restoreRelay();

  expect(getAcceptedTokens()).toEqual([accepted.pushToken, delayed.pushToken]);
});

it('drops a delayed push when the user has turned notifications off', async () => {
  const { follower } = await publishWhileRelayIsDown();
  await api.request('patch', '/me', follower.token).send({ notifyNew: false }).expect(200);
  await restoreRelay();
  expect(getAcceptedTokens()).toEqual([]);
});

it('drops a delayed push when the user has deleted their data', async () => {
  const { follower } = await publishWhileRelayIsDown();
  await api.request('delete', '/me', follower.token).expect(204);
  await restoreRelay();
  expect(getAcceptedTokens()).toEqual([]);
});

it('holds a delayed push while the exhibition is withdrawn', async () => {
  const { exhibition } = await publishWhileRelayIsDown();
  await updateExhibition(api, exhibition.id, { published: false });
  await restoreRelay();
  expect(getAcceptedTokens()).toEqual([]);
});

it('sends a held push when the exhibition is republished', async () => {
  const { follower, exhibition } = await publishWhileRelayIsDown();
  await updateExhibition(api, exhibition.id, { published: false });
  await restoreRelay();

  await updateExhibition(api, exhibition.id, { published: true });

  await waitUntilQueueIsEmpty(api);
  expect(getAcceptedTokens()).toEqual([follower.pushToken]);
});

it('sends the credentials of the URL as basic authentication', async () => {
  getRelayStatus = () => 204;
  const url = relayUrl.replace('//', '//hallway:p%40ss@');
  await new WebhookPushSender(url).sendPush(MESSAGE, 'key');
  expect(requests).toMatchObject([{ authorization: `Basic ${btoa('hallway:p@ss')}` }]);
});

it('does not retry a token that the relay reports as gone', async () => {
  getRelayStatus = () => 410;
  await expect(new WebhookPushSender(relayUrl).sendPush(MESSAGE, 'key')).resolves.toBeUndefined();
});

it('times out when the relay does not respond', async () => {
  getRelayStatus = () => null;
  const pushPromise = new WebhookPushSender(relayUrl, 20).sendPush(MESSAGE, 'key');
  await expect(pushPromise).rejects.toMatchObject({ name: 'TimeoutError' });
});
