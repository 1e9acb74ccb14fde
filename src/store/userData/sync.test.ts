import { AppState } from 'react-native';

import {
  buildExhibition,
  buildFeedItem,
  buildFollow,
  buildSavedExhibition,
} from '../../../dev/memory-api/factories';
import { advanceTime, launchAsGuest, launchSignedIn } from '../../../dev/testing/testPhone';
import { catalogApi } from '../../api/catalogApi';
import { REQUEST_TIMEOUT_MS } from '../../api/client';
import { editorApi } from '../../api/editorApi';
import { selectIsOffline } from '../connectivity/connectivitySlice';
import {
  selectFeed,
  selectFollows,
  selectHomeFeed,
  selectIsRefreshing,
  selectLoadStatus,
  selectSavedExhibitions,
} from './selectors';
import { recordHomeVisit, syncUserData } from './syncThunks';
import {
  markFeedItemRead,
  markFollowSeen,
  restoreSavedExhibition,
  saveExhibition,
  unsaveExhibition,
} from './writeThunks';

const exhibition = buildExhibition();

async function launchWithSave(saved = buildSavedExhibition({ exhibition })) {
  const phone = await launchSignedIn({ isEditor: true });
  phone.api.addSaves(phone.userId, saved);
  await phone.dispatch(syncUserData());
  return phone;
}

describe('refetching', () => {
  test('a response that predates a confirmed write does not undo it', async () => {
    const phone = await launchWithSave();
    const releaseResponses = phone.api.holdResponses({ method: 'GET' });
    void phone.dispatch(syncUserData());
    await advanceTime();
    phone.dispatch(unsaveExhibition(exhibition.id));
    await advanceTime();

    releaseResponses();
    await advanceTime();

    expect(phone.select(selectSavedExhibitions)).toEqual([]);
  });

  test('an unchanged list keeps its identity', async () => {
    const phone = await launchWithSave();
    const savesBefore = phone.select(selectSavedExhibitions);

    await phone.dispatch(syncUserData());

    expect(phone.select(selectSavedExhibitions)).toBe(savesBefore);
  });

  test('a save keeps the identity of the other records', async () => {
    const phone = await launchWithSave();
    const [savedBefore] = phone.select(selectSavedExhibitions);

    phone.dispatch(saveExhibition(buildExhibition()));

    expect(phone.select(selectSavedExhibitions)[1]).toBe(savedBefore);
  });

  test('returning to the foreground refetches', async () => {
    const phone = await launchSignedIn();
    phone.api.addSaves(phone.userId, buildSavedExhibition());
    const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    reportAppState('background');
    reportAppState('active');
    await advanceTime();

    expect(phone.select(selectSavedExhibitions)).toHaveLength(1);
  });

  test('returning from a system prompt does not refetch', async () => {
    const phone = await launchSignedIn();
    phone.api.addSaves(phone.userId, buildSavedExhibition());
    const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    reportAppState('inactive');
    reportAppState('active');
    await advanceTime();

    expect(phone.select(selectSavedExhibitions)).toHaveLength(0);
  });

  test('reading a newer version of a saved exhibition refetches', async () => {
    const phone = await launchSignedIn();
    phone.api.addExhibitions(exhibition);
    phone.dispatch(saveExhibition(exhibition));
    await advanceTime();
    const updatedAt = '2027-01-15T00:00:00.000Z';
    phone.api.addExhibitions({ ...exhibition, published: false, updatedAt });

    void phone.dispatch(catalogApi.endpoints.getExhibition.initiate(exhibition.id));
    await advanceTime();

    expect(phone.select(selectSavedExhibitions)[0]?.exhibition.published).toBe(false);
  });

  test('a push message refetches', async () => {
    const phone = await launchSignedIn();
    phone.api.addFeedItems(phone.userId, buildFeedItem({ exhibition }));

    phone.services.pushGateway.emitMessage({
      title: '',
      body: '',
      exhibitionId: exhibition.id,
      wasTapped: false,
    });
    await advanceTime();

    expect(phone.select(selectFeed)).toHaveLength(1);
  });

  test('an editor’s write refetches', async () => {
    const phone = await launchWithSave();

    await phone.dispatch(
      editorApi.endpoints.updateExhibition.initiate({
        id: exhibition.id,
        patch: { title: 'Renamed' },
      }),
    );
    await advanceTime();

    expect(phone.select(selectSavedExhibitions)[0]?.exhibition.title).toBe('Renamed');
  });
});

describe('a slow or failing server', () => {
  test('cached lists are shown while the refetch runs', async () => {
    const phone = await launchWithSave();
    phone.api.holdResponses();

    await phone.launchApp();

    expect(phone.select(selectSavedExhibitions)).toHaveLength(1);
    expect(phone.select(selectLoadStatus)).toBe('loaded');
    expect(phone.select(selectIsRefreshing)).toBe(true);
  });

  test('a timeout after 10 s counts as offline', async () => {
    const phone = await launchSignedIn();
    phone.api.holdResponses();

    void phone.dispatch(syncUserData());
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(phone.select(selectIsOffline)).toBe(true);
    expect(phone.select(selectIsRefreshing)).toBe(false);
  });

  test('the app comes back online by itself when the server answers again', async () => {
    const phone = await launchSignedIn();
    const removeFault = phone.api.failRequests({ fault: 'timeout' });
    await phone.dispatch(syncUserData());

    removeFault();
    await advanceTime(1_000);

    expect(phone.select(selectIsOffline)).toBe(false);
  });

  test('one unreachable endpoint is retried with backoff', async () => {
    const phone = await launchAsGuest();
    phone.api.failRequests({ path: '/saved', fault: 'network' });

    await phone.signIn();
    await advanceTime(1_000 + 2_000 + 4_000);

    expect(phone.api.requests.filter(({ path }) => path === '/saved')).toHaveLength(4);
  });

  test('a failed first load is reported and not shown as empty lists', async () => {
    const phone = await launchAsGuest();
    phone.api.failRequests({ fault: { status: 500 } });

    await phone.signIn();

    expect(phone.select(selectLoadStatus)).toBe('failed');
  });
});

describe('marks', () => {
  test('undoing a removal restores the visited mark', async () => {
    const saved = buildSavedExhibition({ exhibition, visitedAt: '2027-01-09T03:00:00.000Z' });
    const phone = await launchWithSave(saved);
    phone.dispatch(unsaveExhibition(exhibition.id));

    phone.dispatch(restoreSavedExhibition(saved));
    await advanceTime();

    expect(phone.account.saves.get(exhibition.id)?.visitedAt).toBe(saved.visitedAt);
  });

  test('marking a follow as seen clears its badge', async () => {
    const follow = buildFollow({ hasNewExhibition: true });
    const phone = await launchSignedIn();
    phone.api.addFollows(phone.userId, follow);
    await phone.dispatch(syncUserData());

    phone.dispatch(markFollowSeen(follow));

    expect(phone.select(selectFollows)[0]?.hasNewExhibition).toBe(false);
  });

  test.each([
    ['stays on Home if it was published after', '2027-01-15T00:00:00.000Z', 1],
    ['leaves Home if it was published before', '2027-01-05T00:00:00.000Z', 0],
  ])('a read feed item %s the previous visit', async (_outcome, publishedAt, expectedCount) => {
    const phone = await launchSignedIn({ lastHomeVisitAt: '2027-01-10T00:00:00.000Z' });
    phone.api.addFeedItems(phone.userId, buildFeedItem({ exhibition, publishedAt }));
    await phone.dispatch(syncUserData());
    phone.dispatch(recordHomeVisit());

    phone.dispatch(markFeedItemRead(exhibition.id));

    expect(phone.select(selectHomeFeed)).toHaveLength(expectedCount);
  });
});
