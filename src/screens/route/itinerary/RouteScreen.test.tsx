import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildWeeklyHours } from '../../../../dev/memory-api/factories';
import { openSavedRoute } from '../../../../dev/testing/openSavedRoute';
import { buildStop, findButton } from '../../../../dev/testing/routeFixtures';

const near = buildStop('Near', 300);
const far = buildStop('Far', 600);

function getStopLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /^Stop \d/ })
    .map((stop) => stop.props.accessibilityLabel as string);
}

test('keeps the saved order although another is better', async () => {
  await openSavedRoute({ exhibitions: [far, near] });

  expect(getStopLabels()).toEqual([
    expect.stringContaining('Far'),
    expect.stringContaining('Near'),
  ]);
  expect(screen.getByText('Another order saves 5 min.')).toBeOnTheScreen();
});

test('re-optimizes without writing to the saved route', async () => {
  const { user, api, route } = await openSavedRoute({ exhibitions: [far, near] });

  await user.press(await findButton('Re-optimize'));

  expect(await findButton(/^Stop 1, .*Near/)).toBeOnTheScreen();
  expect(api.requests.filter(({ path }) => path.startsWith(`/routes/${route.id}`))).toEqual([]);
});

test('replaces the saved route when asked to', async () => {
  const { user, api, userId, route } = await openSavedRoute({ exhibitions: [far, near] });
  await user.press(await findButton('Re-optimize'));
  await user.press(await findButton('Save changes'));

  await user.press(await findButton('Replace “Saturday”'));

  await waitFor(() =>
    expect(api.getAccount(userId).routes.get(route.id)?.exhibitionIds).toEqual([near.id, far.id]),
  );
});

test('asks before leaving with unsaved changes', async () => {
  const { user } = await openSavedRoute({ exhibitions: [far, near] });
  await user.press(await findButton('Re-optimize'));

  await user.press(await findButton('Back'));

  expect(await findButton('Keep editing')).toBeOnTheScreen();
});

test('says why a moved stop no longer fits', async () => {
  const early = buildStop('Early', 300, { weeklyHours: buildWeeklyHours(['10:00', '11:00']) });
  const { user } = await openSavedRoute({ exhibitions: [early, far] });
  await user.press(await findButton('Change order'));

  await user.press(await findButton('Move Early down'));

  expect(screen.getByText('Closes at 11:00, before you could finish')).toBeOnTheScreen();
});

test('restores the optimum with Best order', async () => {
  const { user } = await openSavedRoute({ exhibitions: [near, far] });
  await user.press(await findButton('Change order'));
  await user.press(await findButton('Move Far up'));

  await user.press(await findButton('Best order'));

  expect(await findButton('Move Near up')).toBeDisabled();
});

test('updates the times when a stop is removed', async () => {
  const { user } = await openSavedRoute({ exhibitions: [near, far] });
  await user.press(await findButton('Change order'));

  await user.press(await findButton('Remove Near'));

  expect(screen.getByText(/^10:11–10:56/)).toBeOnTheScreen();
});

test('gives a stop its own visit length', async () => {
  const { user } = await openSavedRoute({ exhibitions: [near] });
  await user.press(await findButton(/^Stop 1/));

  await user.press(await findButton('Increase this visit'));

  expect(screen.getByRole('heading', { name: 'Stop 1, 10:06–11:06' })).toBeOnTheScreen();
});

test('applies a suggestion', async () => {
  const late = buildStop('Late', 300, { weeklyHours: buildWeeklyHours(['11:00', '18:00']) });
  const { user } = await openSavedRoute({ exhibitions: [late] });

  await user.press(await findButton('Start at 10:50 to skip the wait'));

  expect(screen.getByRole('heading', { name: 'Sat 16 Jan, 10:50–11:45' })).toBeOnTheScreen();
});

test('flags a stop that is closed that day', async () => {
  const closed = buildStop('Closed', 100, { closedDates: ['2027-01-16'] });

  await openSavedRoute({ exhibitions: [closed, near] });

  expect(screen.getByText('1 stop is closed that day')).toBeOnTheScreen();
});

test('drops a withdrawn stop on Re-optimize when no order is better', async () => {
  const { user } = await openSavedRoute({ exhibitions: [{ ...near, published: false }, far] });

  await user.press(await findButton('Re-optimize'));

  expect(screen.queryByRole('button', { name: /Near/ })).not.toBeOnTheScreen();
});

test('does not offer to walk today’s route after closing time', async () => {
  await openSavedRoute({ exhibitions: [near] }, { time: '2027-01-16T21:00:00+09:00' });

  expect(screen.queryByRole('button', { name: 'Start walking' })).not.toBeOnTheScreen();
});

test('plans a past route for another day with its stops selected', async () => {
  const { user } = await openSavedRoute({ date: '2027-01-09', exhibitions: [near, far] });

  await user.press(await findButton('Plan for another day'));

  expect(await findButton('Build route · 2 stops')).toBeOnTheScreen();
});

test('shares the itinerary as text', async () => {
  const { user, device } = await openSavedRoute({ exhibitions: [near] });

  await user.press(await findButton('Share route'));

  expect(device.getState().sharedContents).toEqual([
    { title: 'Saturday', message: expect.stringContaining('1. 10:06–10:51 Near\nNear Hall') },
  ]);
});

test('hands a short leg to the map app as a walk', async () => {
  const { user, device } = await openSavedRoute({ exhibitions: [near] });
  await user.press(await findButton(/Directions to Near Hall/));

  await user.press(await findButton('Apple Maps'));

  await waitFor(() => expect(device.getState().openedUrls[0]).toContain('dirflg=w'));
});

test('announces the result to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await openSavedRoute({ exhibitions: [near, far] });

  expect(announce).toHaveBeenCalledWith('Route with 2 stops, from 10:00 to 11:42.');
});
