import type { Connect, Plugin } from 'vite';

import { API_PATH, OFFLINE_COOKIE } from '../proxyPaths.mts';

function dropOfflineRequests({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use(API_PATH, (request, _response, next) => {
    if (request.headers.cookie?.includes(OFFLINE_COOKIE)) {
      request.socket.destroy();
    } else {
      next();
    }
  });
}

/** Gives an offline fake device real network errors, while the preview's pages still load. */
export function createOfflinePlugin(): Plugin {
  return {
    name: 'offline',
    configureServer: dropOfflineRequests,
    configurePreviewServer: dropOfflineRequests,
  };
}
