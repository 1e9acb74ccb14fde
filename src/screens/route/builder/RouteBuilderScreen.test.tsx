import { screen, within } from '@testing-library/react-native';

import { buildSavedExhibition, buildWeeklyHours } from '../../../../dev/memory-api/factories';
import { renderApp, TODAY } from '../../../../dev/testing/renderApp';
import { buildStop, findButton } from '../../../../dev/testing/routeFixtures';
import { pickDate, pickTime } from '../../../../dev/testing/TestDateTimePicker';
import type { Exhibition } from '../../../api/types';

type RenderOptions = Parameters<typeof renderApp>[0];

function renderWithSaves(exhibitions: Exhibition[], options?: RenderOptions) {
  const saves = exhibitions.map((exhibition) => buildSavedExhibition({ exhibition }));
  return renderApp({
    signedInAs: {},
    seed: (api, userId) => api.addSaves(userId, ...saves),
    ...options,
  });
}

/** Opens the builder from My exhibitions, and selects every exhibition. */
async function openBuilder(exhibitions: Exhibition[], options?: RenderOptions) {
  const app = await renderWithSaves(exhibitions, options);
  await app.user.press(await screen.findByRole('tab', { name: 'Saved' }));
  await app.user.press(await findButton('Plan this day'));
  await app.user.press(await findButton(/^select all/));
  return app;
}

test('preselects the nearest region when opened from Home', async () => {
  const { user } = await renderWithSaves([
    buildStop('Near', 300),
    buildStop('Far', 5000, { region: 'Hannam' }),
  ]);

  await user.press(await findButton(/^Build today.s route/));

  expect(await screen.findByRole('checkbox', { name: /Near/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /Far/ })).not.toBeChecked();
});

test('says that the route is for tomorrow once everything has closed', async () => {
  await openBuilder([buildStop('Tide Tables', 300)], { time: `${TODAY}T19:00:00+09:00` });

  expect(screen.getByText(/so this route is for tomorrow/)).toBeOnTheScreen();
});

test('does not preselect an exhibition that closes before a visit would end', async () => {
  const late = buildStop('Late', 600, { weeklyHours: buildWeeklyHours(['10:00', '21:00']) });
  const { user } = await renderWithSaves([buildStop('Early', 300), late], {
    time: `${TODAY}T17:50:00+09:00`,
  });

  await user.press(await findButton(/^Build today.s route/));

  expect(await findButton('Build route · 1 stop')).toBeOnTheScreen();
});

test('moves to the new day at midnight', async () => {
  const { device } = await openBuilder([buildStop('Tide Tables', 300)]);

  device.setTime('2027-01-17T00:01:00+09:00');

  expect(await screen.findByText('Sun 17 Jan', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('shows an exhibition that was withdrawn since the last sync as unlisted', async () => {
  const exhibition = buildStop('Tide Tables', 300);
  const { user, api } = await renderWithSaves([exhibition]);
  const buildButton = await findButton(/^Build today.s route/);
  api.database.exhibitions.set(exhibition.id, { ...exhibition, published: false });

  await user.press(buildButton);

  expect(await screen.findByRole('checkbox', { name: /No longer listed/ })).toBeDisabled();
});

test('deselects and names an exhibition that is closed on the new date', async () => {
  const { user } = await openBuilder([
    buildStop('Tide Tables', 300),
    buildStop('Three Doors', 600, { closedDates: ['2027-01-18'] }),
  ]);

  await user.press(await findButton(/^Date/));
  await pickDate('2027-01-18');

  expect(screen.getByText('Deselected “Three Doors”: not open on Mon 18 Jan.')).toBeOnTheScreen();
  expect(await findButton('Build route · 1 stop')).toBeEnabled();
});

test('explains the limit when an 11th exhibition is selected', async () => {
  await openBuilder(Array.from({ length: 11 }, (_, index) => buildStop(`Stop ${index}`, 300)));

  expect(await screen.findByText(/A route has at most 10 stops/)).toBeOnTheScreen();
});

test('starts the route at the chosen hall', async () => {
  const { user } = await openBuilder([buildStop('Tide Tables', 300)]);
  await user.press(await findButton(/^Start from/));
  await user.press(await findButton('Tide Tables Hall'));
  await within(await findButton('Start from')).findByText('Tide Tables Hall');

  await user.press(await findButton(/^Build route/));

  expect(await findButton(/^Stop 1, 10:00 to 10:45/)).toBeOnTheScreen();
});

test('shows the error of a finish time before the start', async () => {
  const { user } = await openBuilder([buildStop('Tide Tables', 300)]);
  await user.press(await findButton('More options'));

  await user.press(await findButton(/^Finish time/));
  await pickTime('09:30');

  expect(screen.getByText('Pick a finish time after your 10:00 start')).toBeOnTheScreen();
});

test('schedules the break that the visitor asked for', async () => {
  const { user } = await openBuilder([
    buildStop('Tide Tables', 300, { weeklyHours: buildWeeklyHours(['14:00', '18:00']) }),
  ]);
  await user.press(await findButton('More options'));
  await user.press(await screen.findByRole('switch', { name: 'Take a break' }));
  await user.press(await findButton('Done'));

  await user.press(await findButton(/^Build route/));

  expect(await screen.findByText('1 h · to 13:00')).toBeOnTheScreen();
});

test('builds the route offline', async () => {
  const { user, setDeviceState } = await openBuilder([buildStop('Tide Tables', 300)]);
  await setDeviceState({ isConnected: false });

  await user.press(await findButton(/^Build route/));

  expect(await findButton(/^Stop 1, 10:06 to 10:51/)).toBeOnTheScreen();
});

test('disables Save and gives the reason when no stop fits', async () => {
  const { user } = await openBuilder([
    buildStop('Tide Tables', 300, { weeklyHours: buildWeeklyHours(['09:00', '10:30']) }),
  ]);

  await user.press(await findButton(/^Build route/));

  expect(await findButton('Save route')).toBeDisabled();
  expect(screen.getByText('Closes at 10:30, before you could finish')).toBeOnTheScreen();
});
