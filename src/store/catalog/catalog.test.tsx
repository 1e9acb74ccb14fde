import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import {
  buildArtist,
  buildExhibition,
  buildFollow,
  buildHall,
} from '../../../dev/memory-api/factories';
import { advanceTime, launchSignedIn, type TestPhone } from '../../../dev/testing/testPhone';
import { catalogApi } from '../../api/catalogApi';
import { type Services, ServicesContext } from '../../services/services';
import { signOut } from '../session/sessionThunks';
import { followTarget, saveExhibition } from '../userData/writeThunks';
import { useArtist, useExhibition, useHall, useSearch } from './hooks';
import { MAX_RECENTLY_VIEWED } from './recentlyViewedSlice';
import { selectRecentlyViewedExhibitions } from './selectors';

const hall = buildHall({ name: '갤러리 온유' });
const exhibition = buildExhibition({
  title: 'Été Bleu',
  hall,
  artists: [buildArtist({ name: 'Mira Seo' })],
});

async function renderStoreHook<Result>(phone: TestPhone, useResult: () => Result) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={phone.services as unknown as Services}>
      <Provider store={phone.getStore()}>{children}</Provider>
    </ServicesContext>
  );
  const { result } = renderHook(useResult, { wrapper });
  await act(advanceTime);
  return result;
}

async function viewExhibition(phone: TestPhone, viewed = buildExhibition()) {
  phone.api.addExhibitions(viewed);
  await phone.dispatch(catalogApi.endpoints.getExhibition.initiate(viewed.id));
}

async function launchOfflineWithSave() {
  const phone = await launchSignedIn();
  await phone.setConnected(false);
  phone.dispatch(saveExhibition(exhibition));
  return phone;
}

test('a viewed exhibition opens offline after a restart', async () => {
  const phone = await launchSignedIn();
  await viewExhibition(phone, exhibition);
  await phone.setConnected(false);
  await phone.launchApp();

  const result = await renderStoreHook(phone, () => useExhibition(exhibition.id));

  expect(result.current).toMatchObject({ data: { title: 'Été Bleu' }, isFromCache: true });
});

test('the oldest viewed exhibition is evicted at the limit', async () => {
  const phone = await launchSignedIn();
  await viewExhibition(phone, exhibition);

  for (let count = 0; count < MAX_RECENTLY_VIEWED; count += 1) await viewExhibition(phone);

  const viewedIds = phone.select(selectRecentlyViewedExhibitions).map(({ id }) => id);
  expect(viewedIds).toHaveLength(MAX_RECENTLY_VIEWED);
  expect(viewedIds).not.toContain(exhibition.id);
});

test('an exhibition that failed to load is fetched on reconnect', async () => {
  const phone = await launchSignedIn();
  phone.api.addExhibitions(exhibition);
  await phone.setConnected(false);
  const result = await renderStoreHook(phone, () => useExhibition(exhibition.id));

  await act(() => phone.setConnected(true));

  expect(result.current).toMatchObject({ data: { id: exhibition.id }, error: null });
});

test('an open screen refetches its data after a sign-out', async () => {
  const phone = await launchSignedIn();
  phone.api.addExhibitions(exhibition);
  const result = await renderStoreHook(phone, () => useExhibition(exhibition.id));

  await act(() => phone.dispatch(signOut()));
  await act(advanceTime);

  expect(result.current.data?.id).toBe(exhibition.id);
});

test('a hall opens offline with its cached exhibitions', async () => {
  const phone = await launchOfflineWithSave();

  const result = await renderStoreHook(phone, () => useHall(hall.id));

  expect(result.current.data).toEqual({ ...hall, exhibitions: [exhibition] });
});

test('a followed artist opens offline without an earlier view', async () => {
  const phone = await launchOfflineWithSave();
  const follow = buildFollow({ name: 'Jun Ito' });
  phone.dispatch(followTarget(follow));

  const result = await renderStoreHook(phone, () => useArtist(follow.targetId));

  expect(result.current.data?.name).toBe('Jun Ito');
});

test.each(['ete', 'BLE', '온유', 'seo bleu'])(
  'offline search finds a saved exhibition by “%s”',
  async (query) => {
    const phone = await launchOfflineWithSave();

    const result = await renderStoreHook(phone, () => useSearch(query));

    expect(result.current.data?.exhibitions).toEqual([exhibition]);
  },
);
