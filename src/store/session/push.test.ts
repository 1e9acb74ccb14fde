import { launchAsGuest, launchSignedIn } from '../../../dev/testing/testPhone';
import { setNotificationsEnabled } from './pushThunks';
import { selectIsNotificationEnabled, selectIsPushRefused } from './sessionSlice';
import { signOut } from './sessionThunks';

async function launchWithRefusedPush() {
  const phone = await launchAsGuest();
  phone.device.setState({ isPushAllowed: false });
  await phone.signIn();
  return phone;
}

test('signing in sends the device’s push token to the server', async () => {
  const phone = await launchSignedIn();

  expect(phone.account.pushToken).toEqual(expect.any(String));
  expect(phone.account.pushToken).toBe(phone.device.getState().pushToken);
});

test('a user with notifications off is not registered', async () => {
  const phone = await launchSignedIn({ notifyNew: false });

  expect(phone.device.getState().pushToken).toBeNull();
});

test('a refused registration shows notifications as off', async () => {
  const phone = await launchWithRefusedPush();

  expect(phone.select(selectIsNotificationEnabled)).toBe(false);
  expect(phone.select(selectIsPushRefused)).toBe(true);
});

test('turning notifications on registers again after a refusal', async () => {
  const phone = await launchWithRefusedPush();
  phone.device.setState({ isPushAllowed: true });

  await phone.dispatch(setNotificationsEnabled(true));

  expect(phone.select(selectIsNotificationEnabled)).toBe(true);
});

test('turning notifications off updates the server', async () => {
  const phone = await launchSignedIn();

  await phone.dispatch(setNotificationsEnabled(false));

  expect(phone.account.user.notifyNew).toBe(false);
});

test('signing out offline unregisters the device', async () => {
  const phone = await launchSignedIn();
  await phone.setConnected(false);

  await phone.dispatch(signOut());

  expect(phone.device.getState().pushToken).toBeNull();
});
