import { MAX_DESCRIPTION_LENGTH, planRoute } from '@hallway/core';

import {
  buildExhibition,
  buildFeedItem,
  buildFollow,
  buildRoute,
  buildSavedExhibition,
} from '../../../dev/memory-api/factories';
import {
  advanceTime,
  createTestPhone,
  launchAsGuest,
  launchSignedIn,
  type TestPhone,
} from '../../../dev/testing/testPhone';
import { selectCachedExhibition } from '../catalog/selectors';
import { selectThemePreference, themePreferenceChanged } from '../preferences/preferencesSlice';
import { getDayOptions } from '../userData/routes';
import {
  selectPendingWriteCount,
  selectRoutes,
  selectSavedExhibitions,
  selectUserRecords,
} from '../userData/selectors';
import { syncUserData } from '../userData/syncThunks';
import { saveExhibition } from '../userData/writeThunks';
import { selectWalk, walkStarted } from '../walk/walkSlice';
import { STORAGE_WRITE_MESSAGE, UNREADABLE_QUEUE_MESSAGE } from './persistence';
import version1Rows from './version1.fixture.json';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

const exhibition = buildExhibition();

function findKey({ storedItems }: TestPhone, keyPart: string): string {
  return [...storedItems.keys()].find((key) => key.includes(keyPart))!;
}

async function launchWithQueuedSave() {
  const phone = await launchSignedIn();
  phone.api.addSaves(phone.userId, buildSavedExhibition());
  await phone.dispatch(syncUserData());
  await phone.setConnected(false);
  phone.dispatch(saveExhibition(exhibition));
  await advanceTime();
  return phone;
}

async function launchWithSaves(saveCount: number, description = '') {
  const phone = await launchSignedIn();
  const saves = Array.from({ length: saveCount }, () =>
    buildSavedExhibition({ exhibition: buildExhibition({ description }) }),
  );
  phone.api.addSaves(phone.userId, ...saves);
  await phone.dispatch(syncUserData());
  await advanceTime();
  return phone;
}

async function launchWithWalk() {
  const phone = await launchSignedIn();
  const options = getDayOptions(buildRoute());
  const plan = planRoute(options, [exhibition]);
  phone.dispatch(
    walkStarted({
      routeId: null,
      routeName: 'Saturday',
      options,
      exhibitions: [exhibition],
      plan,
      checkpoint: { point: options.startPoint, time: options.startTime },
      startedAt: '2027-01-16T01:00:00.000Z',
    }),
  );
  await advanceTime();
  return phone;
}

test('a cold start offline shows the saves, follows, routes and feed', async () => {
  const phone = await launchSignedIn();
  phone.api.addSaves(phone.userId, buildSavedExhibition());
  phone.api.addFollows(phone.userId, buildFollow());
  phone.api.addRoutes(phone.userId, buildRoute());
  phone.api.addFeedItems(phone.userId, buildFeedItem());
  await phone.dispatch(syncUserData());
  const expectedRecords = phone.select(selectUserRecords);
  await phone.setConnected(false);

  await phone.launchApp();

  expect(phone.select(selectUserRecords)).toEqual(expectedRecords);
});

test('the version 1 state loads with its queued writes applied', async () => {
  const rows = Object.entries(version1Rows).map(([key, row]): [string, string] => [
    key,
    typeof row === 'string' ? row : JSON.stringify(row),
  ]);
  const phone = createTestPhone(new Map(rows));
  await phone.setConnected(false);

  await phone.launchApp();

  expect(phone.select(selectPendingWriteCount)).toBe(4);
  expect(phone.select(selectSavedExhibitions).map((saved) => saved.exhibition.title)).toEqual([
    'Paper Tides',
    'Slow Light',
  ]);
  expect(phone.select(selectRoutes).map((route) => route.name)).toEqual(['Sunday']);
  expect(phone.select(selectWalk)?.routeName).toBe('Samcheong');
});

test('a guest’s preferences survive a restart', async () => {
  const phone = await launchAsGuest();
  phone.dispatch(themePreferenceChanged('dark'));
  await advanceTime();

  await phone.launchApp();

  expect(phone.select(selectThemePreference)).toBe('dark');
});

test('a walk survives a restart', async () => {
  const phone = await launchWithWalk();

  await phone.launchApp();

  expect(phone.select(selectWalk)?.remainingExhibitionIds).toEqual([exhibition.id]);
});

test('a walk keeps a stop that is neither saved nor on a saved route', async () => {
  const phone = await launchWithWalk();

  await phone.launchApp();

  expect(phone.select((state) => selectCachedExhibition(state, exhibition.id))).toEqual(exhibition);
});

test('another account does not see the walk', async () => {
  const phone = await launchWithWalk();

  await phone.signIn({ email: 'other@example.com' });

  expect(phone.select(selectWalk)).toBeNull();
});

test('an unreadable cache is dropped and the queue survives', async () => {
  const phone = await launchWithQueuedSave();
  phone.storedItems.set(findKey(phone, '/cache/saves/'), '{"version":1,"value":{"id":42}}');

  await phone.launchApp();

  expect(phone.select(selectSavedExhibitions).map((saved) => saved.exhibitionId)).toEqual([
    exhibition.id,
  ]);
});

describe.each([
  ['a truncated index', '/queue/index/', '{"version":1,"val'],
  ['a write from a newer version', '/queue/write/', '{"version":2,"value":{}}'],
])('a queue with %s', (_description, keyPart, unreadableRow) => {
  async function launchWithUnreadableQueue() {
    const phone = await launchWithQueuedSave();
    phone.storedItems.set(findKey(phone, keyPart), unreadableRow);
    const queueRows = [...phone.storedItems].filter(([key]) => key.includes('/queue/'));
    await phone.launchApp();
    return { ...phone, queueRows };
  }

  test('is reported', async () => {
    const phone = await launchWithUnreadableQueue();

    expect(phone.toastMessages).toEqual([UNREADABLE_QUEUE_MESSAGE]);
  });

  test('is not overwritten by later writes', async () => {
    const phone = await launchWithUnreadableQueue();

    phone.dispatch(saveExhibition(buildExhibition()));
    await advanceTime();

    expect([...phone.storedItems]).toEqual(expect.arrayContaining(phone.queueRows));
  });

  test('does not stop later writes from surviving a restart', async () => {
    const phone = await launchWithUnreadableQueue();
    phone.dispatch(saveExhibition(buildExhibition()));
    await advanceTime();

    await phone.launchApp();

    expect(phone.select(selectPendingWriteCount)).toBe(1);
  });
});

test('consecutive failed storage writes show one toast', async () => {
  const phone = await launchWithQueuedSave();
  jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  phone.dispatch(saveExhibition(buildExhibition()));
  phone.dispatch(saveExhibition(buildExhibition()));
  await advanceTime();

  expect(phone.toastMessages).toEqual([STORAGE_WRITE_MESSAGE]);
});

test('500 saves with the longest Hangul descriptions stay under Android’s row limit', async () => {
  const phone = await launchWithSaves(500, '빛'.repeat(MAX_DESCRIPTION_LENGTH));

  const rowSizes = [...phone.storedItems.values()].map((row) => Buffer.byteLength(row));

  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test('a confirmed save rewrites one row of the cache', async () => {
  const phone = await launchWithSaves(100);
  phone.api.addExhibitions(exhibition);
  const setItem = jest.spyOn(phone.storage, 'setItem');

  phone.dispatch(saveExhibition(exhibition));
  await advanceTime();

  expect(setItem.mock.calls.filter(([key]) => key.includes('/cache/'))).toHaveLength(1);
});
