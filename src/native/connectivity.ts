import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../services/services';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability check polls a Google URL. API timeouts already detect a dead network.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state (null) counts as connected, so that requests are still attempted.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
  };
}
