import fc from 'fast-check';

import type { Fault } from '../../../dev/memory-api/memoryApi';
import {
  createSyncModel,
  INVALID_INDEX,
  type ModelView,
  seedCatalog,
  WRITE_KINDS,
} from '../../../dev/testing/syncModel';
import {
  advanceTime,
  createTestPhone,
  type TestPhone,
  VISITOR_EMAIL,
} from '../../../dev/testing/testPhone';
import type { FeedItem, Follow, Route, SavedExhibition } from '../../api/types';
import { selectUser } from '../session/sessionSlice';
import { signOut } from '../session/sessionThunks';
import { selectLoadStatus, selectPendingWriteCount, selectUserRecords } from './selectors';
import { syncUserData } from './syncThunks';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 20270116);
const MAX_SEQUENCE_DURATION_MS = 2_000;
const MAX_BACKOFF_MS = 30_000;

const FAULTS: Fault[] = ['lostResponse', 'network', 'timeout', { status: 500 }, { status: 429 }];
const methodArbitrary = fc.constantFrom('GET', 'PUT', 'POST', 'PATCH', 'DELETE', undefined);

const stepArbitrary = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      type: fc.constant('write'),
      kind: fc.constantFrom(...WRITE_KINDS),
      index: fc.nat(INVALID_INDEX),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('fail'),
      method: methodArbitrary,
      fault: fc.constantFrom(...FAULTS),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('hold'), method: methodArbitrary }) },
  {
    weight: 7,
    arbitrary: fc.record({
      type: fc.constantFrom('refetch', 'release', 'wait', 'toggleConnection', 'restart', 'signIn'),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constantFrom('expireSession', 'signOut', 'switchAccount') }),
  },
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function toView(
  saves: Omit<SavedExhibition, 'exhibition'>[],
  follows: Follow[],
  routes: Pick<Route, 'id' | 'name'>[],
  feed: Omit<FeedItem, 'exhibition'>[],
): ModelView {
  return Object.fromEntries([
    ...saves.map((saved) => [`save:${saved.exhibitionId}`, saved.visitedAt ? 'visited' : 'saved']),
    ...follows.map((follow) => [`follow:${follow.targetId}`, 'followed']),
    ...routes.map((route) => [`route:${route.id}`, route.name]),
    ...feed.filter((item) => item.read).map((item) => [`feed:${item.exhibitionId}`, 'read']),
  ]);
}

function getAppView(phone: TestPhone): ModelView {
  const { saves, follows, routes, feed } = phone.select(selectUserRecords);
  return toView(
    Object.values(saves),
    Object.values(follows),
    Object.values(routes),
    Object.values(feed),
  );
}

function getServerView(phone: TestPhone, userId: string): ModelView {
  const { saves, follows, routes, feed } = phone.api.getAccount(userId);
  return toView(
    [...saves.values()],
    [...follows.values()],
    [...routes.values()],
    [...feed.values()],
  );
}

/** A retry repeats the request before it. */
function collapseRetries(requests: string[]): string[] {
  return requests.filter((request, index) => request !== requests[index - 1]);
}

function createSimulation(phone: TestPhone) {
  const model = createSyncModel(phone);
  const releaseFunctions: (() => void)[] = [];
  const faultRemovers: (() => void)[] = [];
  const isVisitor = () => phone.select(selectUser)?.email === VISITOR_EMAIL;
  // Until the first load after a sign-in, the app shows a skeleton or an error and not the lists.
  const isShowingLists = () => isVisitor() && phone.select(selectLoadStatus) === 'loaded';

  function runStep(step: Step): unknown {
    switch (step.type) {
      case 'write':
        return isShowingLists() && model.performWrite(step.kind, step.index);
      case 'fail':
        return faultRemovers.push(phone.api.failRequests({ ...step, count: 1 }));
      case 'hold':
        return releaseFunctions.push(phone.api.holdResponses(step));
      case 'release':
        return releaseFunctions.shift()?.();
      case 'refetch':
        return void phone.dispatch(syncUserData());
      case 'wait':
        return advanceTime(11_000);
      case 'toggleConnection':
        return phone.setConnected(!phone.device.getState().isConnected);
      case 'restart':
        return phone.launchApp();
      case 'expireSession':
        return phone.api.revokeSessions();
      case 'signOut':
        return phone.dispatch(signOut());
      case 'signIn':
        return isVisitor() || phone.signIn();
      case 'switchAccount':
        return phone.signIn({ email: 'other@example.com' });
    }
  }

  async function recover(): Promise<void> {
    [...faultRemovers, ...releaseFunctions].forEach((undo) => undo());
    await phone.setConnected(true);
    await advanceTime(MAX_BACKOFF_MS);
    if (!isVisitor()) await phone.signIn();
  }

  return { model, runStep, recover, isVisitor, isShowingLists };
}

async function checkSequence(steps: Step[]): Promise<void> {
  const phone = createTestPhone();
  try {
    const userId = phone.api.createSession({ email: VISITOR_EMAIL }).user.id;
    seedCatalog(phone, userId);
    await phone.launchApp();
    await phone.signIn();
    const { model, runStep, recover, isVisitor, isShowingLists } = createSimulation(phone);

    for (const step of steps) {
      const wasShowingLists = isShowingLists();
      await runStep(step);
      await advanceTime();
      if (wasShowingLists && isVisitor()) expect(isShowingLists()).toBe(true);
      if (isShowingLists()) expect(getAppView(phone)).toEqual(model.getView());
      if (!isVisitor()) expect(getAppView(phone)).toEqual({});
    }
    await recover();

    expect(phone.select(selectPendingWriteCount)).toBe(0);
    expect(getServerView(phone, userId)).toEqual(model.getView());
    expect(collapseRetries(phone.getWriteRequests())).toEqual(
      collapseRetries(model.listSentOperations().map(({ request }) => request)),
    );
  } finally {
    phone.close();
    jest.clearAllTimers();
    jest.clearAllMocks();
  }
}

test(
  'the app and, after reconnecting, the server agree with the model under any interleaving',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), checkSequence),
      {
        seed: SEED,
        numRuns: SEQUENCE_COUNT,
      },
    ),
  SEQUENCE_COUNT * MAX_SEQUENCE_DURATION_MS,
);
