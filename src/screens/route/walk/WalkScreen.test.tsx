import { screen, waitFor } from '@testing-library/react-native';

import { buildWeeklyHours } from '../../../../dev/memory-api/factories';
import { openSavedRoute } from '../../../../dev/testing/openSavedRoute';
import { TODAY } from '../../../../dev/testing/renderApp';
import { buildStop, findButton } from '../../../../dev/testing/routeFixtures';
import type { Route } from '../../../api/types';

const first = buildStop('First', 300);
const second = buildStop('Second', 600);

async function startWalk(overrides: Partial<Route> = {}, time = '10:00') {
  const app = await openSavedRoute(
    { exhibitions: [first, second], ...overrides },
    { time: `${TODAY}T${time}:00+09:00` },
  );
  await app.user.press(await findButton('Start walking'));
  return app;
}

/** Withdraws `first` during a walk. The app syncs when it reconnects. */
async function startWalkAndWithdrawStop() {
  const app = await startWalk();
  await app.setDeviceState({ isConnected: false });
  const { exhibitions, createTimestamp } = app.api.database;
  exhibitions.set(first.id, { ...first, published: false, updatedAt: createTimestamp() });
  await app.setDeviceState({ isConnected: true });
  await screen.findByText('“First” was withdrawn.');
  return app;
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

test('shows the next stop with its walk and closing time', async () => {
  await startWalk();

  expect(await screen.findByText('6 min walk · 390 m')).toBeOnTheScreen();
  expect(screen.getByText('Open until 18:00')).toBeOnTheScreen();
});

test('syncs a visited mark', async () => {
  const { user, api, userId } = await startWalk();

  await user.press(await findButton('Mark as visited'));

  await waitFor(() => expect(api.getAccount(userId).saves.get(first.id)?.visitedAt).toBeTruthy());
});

test('is ahead after skipping a stop', async () => {
  const { user } = await startWalk();

  await user.press(await findButton('Skip'));

  expect(await screen.findByText('46 min ahead')).toBeOnTheScreen();
});

test('returns to a skipped stop with Undo', async () => {
  const { user } = await startWalk();
  await user.press(await findButton('Skip'));

  await user.press(await findButton('Undo'));

  expect(await findHeading('First')).toBeOnTheScreen();
});

test('drops a stop that no order can fit when replanning', async () => {
  const early = buildStop('Early', 600, { weeklyHours: buildWeeklyHours(['10:00', '12:00']) });
  const { user } = await startWalk({ exhibitions: [first, early] }, '11:30');

  await user.press(await findButton('Replan from here'));

  expect(await screen.findByText('next · stop 1 of 1')).toBeOnTheScreen();
});

test('continues to the next stop after the break', async () => {
  const breakOptions = {
    durationMinutes: 30,
    earliestStartTime: '10:00',
    latestStartTime: '10:15',
  };
  const { user } = await startWalk({ breakOptions });

  await user.press(await findButton('End break'));

  expect(await findHeading('First')).toBeOnTheScreen();
});

test('continues at the same stop after a restart', async () => {
  const { user, restartApp } = await startWalk();
  await user.press(await findButton('Mark as visited'));

  await restartApp();
  await user.press(await findButton('Continue walking'));

  expect(await screen.findByText('next · stop 2 of 2')).toBeOnTheScreen();
});

test('summarizes the day after the last stop', async () => {
  const { user, device } = await startWalk();
  await user.press(await findButton('Mark as visited'));
  device.setTime(`${TODAY}T11:00:00+09:00`);

  await user.press(await findButton('Skip'));

  expect(await findHeading('That was your day')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('ends the walk when its summary is closed', async () => {
  const { user } = await startWalk();
  await user.press(await findButton('Finish walk now'));

  await user.press(await findButton('Done'));

  await user.press(await findButton('Back'));
  await user.press(await screen.findByRole('tab', { name: 'Home' }));
  expect(screen.queryByRole('button', { name: 'See your day' })).not.toBeOnTheScreen();
});

test('shows a walk from an earlier day as ended', async () => {
  const { user, device, restartApp } = await startWalk();
  device.setTime('2027-01-17T09:00:00+09:00');

  await restartApp();
  await user.press(await findButton(/^(Continue walking|See your day)/));

  expect(await findHeading('This walk has ended')).toBeOnTheScreen();
});

test('finishes one stop on a double tap', async () => {
  const { user, device } = await startWalk();
  const { clock } = device.services;
  jest.spyOn(clock, 'getTime').mockReturnValue(clock.getTime());
  await user.press(await findButton('Mark as visited'));

  await user.press(await findButton('Mark as visited'));

  expect(screen.getByText('next · stop 2 of 2')).toBeOnTheScreen();
});

test('shows no pace for a withdrawn stop', async () => {
  await startWalkAndWithdrawStop();

  expect(screen.queryByText('On time')).not.toBeOnTheScreen();
});

test('can be continued from its route after a stop is withdrawn', async () => {
  const { user } = await startWalkAndWithdrawStop();

  await user.press(await findButton('Close walking mode'));

  expect(await findButton('Continue walking')).toBeOnTheScreen();
});

test('returns from the summary to the route with its unsaved changes', async () => {
  const { user } = await openSavedRoute({ exhibitions: [second, first] });
  await user.press(await findButton('Re-optimize'));
  await user.press(await findButton('Start walking'));
  await user.press(await findButton('Finish walk now'));

  await user.press(await findButton('Done'));

  expect(await findButton('Save changes')).toBeOnTheScreen();
});

test('plans a walk without visits for another day', async () => {
  const { user } = await startWalk();
  await user.press(await findButton('Finish walk now'));

  await user.press(await findButton('Plan for another day'));

  expect(await findButton('Build route · 2 stops')).toBeOnTheScreen();
});

test('says that it is offline', async () => {
  const { setDeviceState } = await startWalk();

  await setDeviceState({ isConnected: false });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});
