import { Linking } from 'react-native';

import { links } from './links';

it('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));

  await expect(links.openUrl('nmap://route/walk')).rejects.toThrow('No handler');
});

it('returns the URL that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('hallway://hall/1');

  expect(await links.getInitialUrl()).toBe('hallway://hall/1');
});

it('reports a URL that opens the running app', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'hallway://hall/1' });

  expect(listener).toHaveBeenCalledWith('hallway://hall/1');
});
