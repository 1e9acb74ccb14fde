import type { LinkService } from '../../src/services/services';
import type { DeviceStore } from './deviceState';
import { createEmitter } from './emitter';

export interface FakeLinks extends LinkService {
  /** Delivers `url` to the running app. */
  emitUrl: (url: string) => void;
}

export function createFakeLinks(store: DeviceStore, initialUrl: string | null): FakeLinks {
  const incomingUrls = createEmitter<string>();
  return {
    openUrl: async (url) => {
      const { unsupportedUrlSchemes, openedUrls } = store.getState();
      if (unsupportedUrlSchemes.some((scheme) => url.startsWith(`${scheme}:`))) {
        throw new Error(`No installed app handles ${url}`);
      }
      store.setState({ openedUrls: [...openedUrls, url] });
    },
    getInitialUrl: async () => initialUrl,
    subscribe: incomingUrls.subscribe,
    emitUrl: incomingUrls.emit,
  };
}
