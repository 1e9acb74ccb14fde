import { buildExhibition, buildRoute } from '../../../dev/memory-api/factories';
import type { Fault } from '../../../dev/memory-api/memoryApi';
import { advanceTime, launchSignedIn } from '../../../dev/testing/testPhone';
import { getDayOptions } from './routes';
import {
  selectPendingWriteCount,
  selectRoute,
  selectRoutes,
  selectSavedExhibition,
} from './selectors';
import {
  createRoute,
  deleteRoute,
  renameRoute,
  saveExhibition,
  unsaveExhibition,
  updateRoute,
} from './writeThunks';

const exhibition = buildExhibition({ title: 'Slow Light' });
const otherExhibition = buildExhibition({ title: 'Paper Tides' });
const options = getDayOptions(buildRoute());
const routeInput = { name: 'Saturday', options, exhibitions: [exhibition] };

async function launchWithCatalog() {
  const phone = await launchSignedIn();
  phone.api.addExhibitions(exhibition, otherExhibition);
  return phone;
}

async function launchOffline() {
  const phone = await launchWithCatalog();
  await phone.setConnected(false);
  return phone;
}

test('a write made offline is visible at once', async () => {
  const phone = await launchOffline();

  phone.dispatch(saveExhibition(exhibition));

  expect(phone.select((state) => selectSavedExhibition(state, exhibition.id))).toBeDefined();
});

test('a write made offline survives a restart and is sent on reconnect', async () => {
  const phone = await launchOffline();
  phone.dispatch(saveExhibition(exhibition));
  await advanceTime();
  await phone.launchApp();

  await phone.setConnected(true);

  expect([...phone.account.saves.keys()]).toEqual([exhibition.id]);
  expect(phone.select(selectPendingWriteCount)).toBe(0);
});

test('writes replay in the order in which they were made, whatever the clock says', async () => {
  const phone = await launchOffline();
  phone.dispatch(saveExhibition(exhibition));
  phone.device.setTime('2020-01-01T00:00:00Z');
  phone.dispatch(unsaveExhibition(exhibition.id));

  await phone.setConnected(true);

  expect(phone.getWriteRequests()).toEqual([
    `PUT /saved/${exhibition.id}`,
    `DELETE /saved/${exhibition.id}`,
  ]);
});

test('a write is not sent before it is stored', async () => {
  const phone = await launchWithCatalog();
  jest.spyOn(phone.storage, 'setItem').mockReturnValue(new Promise(() => {}));

  phone.dispatch(saveExhibition(exhibition));
  await advanceTime();

  expect(phone.getWriteRequests()).toEqual([]);
});

test('a route created, renamed and deleted offline ends up deleted', async () => {
  const phone = await launchOffline();
  const routeId = phone.dispatch(createRoute(routeInput));
  phone.dispatch(renameRoute({ routeId, name: 'Sunday' }));
  phone.dispatch(deleteRoute(routeId));

  await phone.setConnected(true);

  expect(phone.account.routes.size).toBe(0);
  expect(phone.select(selectRoutes)).toEqual([]);
  expect(phone.toastMessages).toEqual([]);
});

test('a queued route has its stops computed on the device', async () => {
  const phone = await launchOffline();

  const routeId = phone.dispatch(createRoute(routeInput));

  expect(phone.select((state) => selectRoute(state, routeId))?.stops).toEqual([
    {
      exhibitionId: exhibition.id,
      title: 'Slow Light',
      arrive: '10:00',
      legMinutes: 0,
      legMeters: 0,
    },
  ]);
});

test('updating a route clears the options that the update leaves out', async () => {
  const phone = await launchWithCatalog();
  const routeId = phone.dispatch(
    createRoute({ ...routeInput, options: { ...options, finishTime: '15:00' } }),
  );

  phone.dispatch(
    updateRoute({
      routeId,
      exhibitions: [exhibition],
      options: { ...options, finishTime: undefined },
    }),
  );
  await advanceTime();

  expect(phone.account.routes.get(routeId)?.finishTime).toBeNull();
});

test('a lost response does not create a second route', async () => {
  const phone = await launchWithCatalog();
  phone.api.failRequests({ method: 'POST', count: 1, fault: 'lostResponse' });

  phone.dispatch(createRoute(routeInput));
  await advanceTime(1_000);

  expect(phone.getWriteRequests()).toEqual(['POST /routes', 'POST /routes']);
  expect(phone.account.routes.size).toBe(1);
});

test.each<Fault>(['network', 'timeout', { status: 408 }, { status: 429 }, { status: 500 }])(
  'a write is kept and retried after %j',
  async (fault) => {
    const phone = await launchWithCatalog();
    phone.api.failRequests({ method: 'PUT', count: 1, fault });

    phone.dispatch(saveExhibition(exhibition));
    await advanceTime(1_000);

    expect(phone.account.saves.has(exhibition.id)).toBe(true);
  },
);

test('the delay between retries doubles', async () => {
  const phone = await launchWithCatalog();
  phone.api.failRequests({ method: 'PUT', fault: { status: 503 } });

  phone.dispatch(saveExhibition(exhibition));
  await advanceTime(1_000 + 2_000 + 4_000);

  expect(phone.getWriteRequests()).toHaveLength(4);
});

test('a refusal rolls back only the refused write', async () => {
  const phone = await launchOffline();
  phone.api.failRequests({ path: `/saved/${exhibition.id}`, fault: { status: 409 } });
  phone.dispatch(saveExhibition(exhibition));
  phone.dispatch(saveExhibition(otherExhibition));

  await phone.setConnected(true);

  expect(phone.select((state) => selectSavedExhibition(state, exhibition.id))).toBeUndefined();
  expect(phone.select((state) => selectSavedExhibition(state, otherExhibition.id))).toBeDefined();
});

test('a refusal shows a toast with the subject and the reason', async () => {
  const phone = await launchWithCatalog();
  phone.api.failRequests({ method: 'PUT', fault: { status: 409, message: 'Your list is full.' } });

  phone.dispatch(saveExhibition(exhibition));
  await advanceTime();

  expect(phone.toastMessages).toEqual(['Couldn’t add “Slow Light”. Your list is full.']);
});

test('a refusal drops the writes that depend on the refused one', async () => {
  const phone = await launchOffline();
  phone.api.failRequests({ method: 'POST', fault: { status: 400 } });
  const routeId = phone.dispatch(createRoute(routeInput));
  phone.dispatch(renameRoute({ routeId, name: 'Sunday' }));

  await phone.setConnected(true);

  expect(phone.getWriteRequests()).toEqual(['POST /routes']);
});
