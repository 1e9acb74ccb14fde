import { PermissionsAndroid } from 'react-native';

export type LocationPermission = 'precise' | 'approximate' | 'denied';

async function checkPermission(): Promise<LocationPermission> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_FINE_LOCATION)) {
    return 'precise';
  }
  return (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) ? 'approximate' : 'denied';
}

/**
 * Returns a function that resolves to Android's current location permission. It prompts at most
 * once, because closing the prompt foregrounds the app, which restarts the watch and calls it again.
 */
export function createAndroidPermissionRequester(): () => Promise<LocationPermission> {
  let prompt: Promise<unknown> | undefined;

  return async function requestPermission() {
    if ((await checkPermission()) === 'denied') {
      const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
      // Android 12 and later ignore a request for the fine permission alone.
      prompt ??= PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
      await prompt;
    }
    return checkPermission();
  };
}
