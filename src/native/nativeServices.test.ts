import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, Share } from 'react-native';

import { MAP_PALETTES } from '../theme/colors';
import { nativeServices } from './nativeServices';

it('reads back a stored item', async () => {
  await nativeServices.storage.setItem('key', 'value');

  expect(await nativeServices.storage.getItem('key')).toBe('value');
});

it('copies text to the clipboard', () => {
  nativeServices.copyText('12 Samcheong-ro');

  expect(Clipboard.setString).toHaveBeenCalledWith('12 Samcheong-ro');
});

it('passes the text and its subject to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeServices.shareText({ title: 'Saturday', message: '3 stops' });

  expect(share).toHaveBeenCalledWith(
    { title: 'Saturday', message: '3 stops' },
    { subject: 'Saturday', dialogTitle: 'Saturday' },
  );
});

it('puts MAPBOX_ACCESS_TOKEN in the tile URL', () => {
  const basemap = nativeServices.map.createBasemap(MAP_PALETTES.light, 'light');

  expect(JSON.stringify(basemap.sources)).toContain('access_token=pk.test');
});

it('refuses push registration', async () => {
  expect(await nativeServices.pushGateway.register()).toBeNull();
});

it('returns the system time', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1234);

  expect(nativeServices.clock.getTime()).toBe(1234);
});

it('returns a time zone that Intl accepts', () => {
  const timeZone = nativeServices.clock.getTimeZone();

  expect(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone).toBe(timeZone);
});

it.each([
  ['dark', 'dark'],
  [null, 'unspecified'],
] as const)('applies the color scheme %p to native views as %p', (colorScheme, expectedName) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeServices.setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedName);
});
