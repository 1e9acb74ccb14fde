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
  const { user } = await startWalk();
  await user.press(await findButton('Mark as visited'));

  await user.press(await findButton('Skip'));

  expect(await findHeading('That was your day')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('ends the walk when its summary is closed', async () => {
  const { user } = await startWalk();
  await user.press(await findButton('Finish walk now'));

  await user.press(await findButton('Done'));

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
