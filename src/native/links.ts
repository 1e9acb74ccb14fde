import { Linking } from 'react-native';

import type { LinkService } from '../services/services';

export const links: LinkService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
