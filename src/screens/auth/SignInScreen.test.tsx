import { fireEvent, screen } from '@testing-library/react-native';

import { buildExhibition } from '../../../dev/memory-api/factories';
import { renderApp } from '../../../dev/testing/renderApp';

const EMAIL = 'ara@example.com';

async function openGuestGate() {
  const exhibition = buildExhibition({ title: 'The Low Sun' });
  const app = await renderApp({
    link: `hallway://exhibition/${exhibition.id}`,
    seed: (api) => api.addExhibitions(exhibition),
  });
  const pressButton = async (name: string) =>
    app.user.press(await screen.findByRole('button', { name }));
  const sendCode = async () => {
    await app.user.paste(await screen.findByLabelText('Email'), EMAIL);
    await pressButton('Send code');
  };
  // userEvent.paste reads the input after its last event, when a correct code has unmounted it.
  const enterCode = async (code: string) =>
    fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
  const getCode = () => app.api.getSignInCode(EMAIL) ?? '';
  await pressButton('Add exhibition');
  return { ...app, pressButton, sendCode, enterCode, getCode };
}

test('names the gated action', async () => {
  await openGuestGate();

  expect(await screen.findByText('to add “the low sun”')).toBeOnTheScreen();
});

test('accepts a pasted code that contains spaces', async () => {
  const { sendCode, enterCode, getCode } = await openGuestGate();
  await sendCode();

  await enterCode(` ${getCode().slice(0, 3)} ${getCode().slice(3)}`);

  expect(await screen.findByRole('button', { name: 'Remove' })).toBeOnTheScreen();
});

test('shows the error of a wrong code', async () => {
  const { sendCode, enterCode, getCode } = await openGuestGate();
  await sendCode();

  await enterCode(getCode() === '000000' ? '111111' : '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
});

test('keeps the typed email when offline', async () => {
  const { sendCode, setDeviceState } = await openGuestGate();
  await setDeviceState({ isConnected: false });

  await sendCode();

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('accepts the earlier code when a second one is refused', async () => {
  const { api, pressButton, sendCode, enterCode, getCode } = await openGuestGate();
  await sendCode();
  await pressButton('Change email');
  api.failRequests({ path: '/auth/code', fault: { status: 429, message: 'Too soon' } });
  await pressButton('Send code');

  await pressButton('i already have a code');
  await enterCode(getCode());

  expect(await screen.findByRole('button', { name: 'Remove' })).toBeOnTheScreen();
});

test('discards the gated action on cancel', async () => {
  const { user, pressButton } = await openGuestGate();
  await pressButton('Cancel sign-in');
  await pressButton('Back');

  await user.press(await screen.findByRole('tab', { name: 'Account' }));
  await pressButton('Sign in');

  expect(await screen.findByText('welcome to hallway')).toBeOnTheScreen();
});
