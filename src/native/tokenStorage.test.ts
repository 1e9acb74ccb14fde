import { keychainModule } from '../../dev/native-mocks/nativeModules';
import { tokenStorage } from './tokenStorage';

it('returns the stored token', async () => {
  await tokenStorage.setToken('token-1');

  expect(await tokenStorage.getToken()).toBe('token-1');
});

it('returns null after the token is removed', async () => {
  await tokenStorage.setToken('token-1');

  await tokenStorage.removeToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('binds the token to this device', async () => {
  await tokenStorage.setToken('token-1');

  expect(keychainModule.setGenericPasswordForOptions.mock.lastCall?.[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

it('rejects when the keychain does not store the token', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(tokenStorage.setToken('token-1')).rejects.toThrow('did not store the token');
});
