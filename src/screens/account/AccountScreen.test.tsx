import { screen, waitFor } from '@testing-library/react-native';

import { buildExhibition } from '../../../dev/memory-api/factories';
import { renderApp } from '../../../dev/testing/renderApp';

async function openAccount(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ signedInAs: { email: 'ara@example.com' }, ...options });
  await app.user.press(await screen.findByRole('tab', { name: 'Account' }));
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));
  return { ...app, pressButton };
}

test('hides the editor console from a visitor', async () => {
  await openAccount();

  expect(screen.queryByRole('button', { name: 'Editor console' })).not.toBeOnTheScreen();
});

test('changes the display name', async () => {
  const { user, pressButton } = await openAccount();

  await pressButton('Edit display name');
  await user.paste(screen.getByLabelText('Display name'), 'Ara Kim');
  await pressButton('Save');

  expect(await screen.findByText('Ara Kim')).toBeOnTheScreen();
});

test('keeps the typed display name when offline', async () => {
  const { user, pressButton } = await openAccount({ deviceState: { isConnected: false } });

  await pressButton('Edit display name');
  await user.paste(screen.getByLabelText('Display name'), 'Ara Kim');
  await pressButton('Save');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ara Kim');
});

test('shows notifications as off, with the reason, when registration is refused', async () => {
  await openAccount({ deviceState: { isPushAllowed: false } });

  expect(await screen.findByText(/Notifications aren’t available/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Notify me of new shows' })).not.toBeChecked();
});

test('applies the chosen theme to the system', async () => {
  const { device, pressButton } = await openAccount();

  await pressButton(/^Theme/);
  await pressButton('Dark');

  await waitFor(() => expect(device.getState().colorSchemeOverride).toBe('dark'));
});

test('exports the data through the share sheet', async () => {
  const { device, pressButton } = await openAccount();

  await pressButton('Export my data');

  await waitFor(() =>
    expect(device.getState().sharedContents[0]?.message).toContain('"ara@example.com"'),
  );
});

test('asks before signing out with unsent writes', async () => {
  const exhibition = buildExhibition();
  const { api, openLink, pressButton } = await openAccount({
    seed: (memoryApi) => memoryApi.addExhibitions(exhibition),
  });
  api.failRequests({ method: 'PUT', path: '/saved', fault: { status: 500 } });
  await openLink(`hallway://exhibition/${exhibition.id}`);
  await pressButton('Add exhibition');
  await pressButton('Back');

  await pressButton('Sign out');

  expect(await screen.findByRole('heading', { name: /1 unsent change/ })).toBeOnTheScreen();
});

test('stays signed in when deletion is attempted offline', async () => {
  const { pressButton } = await openAccount({ deviceState: { isConnected: false } });

  await pressButton('Delete my data');
  await pressButton('Delete everything');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByText('ara@example.com')).toBeOnTheScreen();
});
