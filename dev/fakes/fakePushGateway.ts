import type { PushGateway, PushMessage } from '../../src/services/push';
import type { DeviceStore } from './deviceState';
import { createEmitter } from './emitter';

export interface FakePushGateway extends PushGateway {
  emitMessage: (message: PushMessage) => void;
}

function createPushToken(): string {
  return `fake-push-token-${Math.random().toString(36).slice(2)}`;
}

export function createFakePushGateway(store: DeviceStore): FakePushGateway {
  const messages = createEmitter<PushMessage>();
  return {
    register: async () => {
      const state = store.getState();
      const pushToken = state.isPushAllowed ? (state.pushToken ?? createPushToken()) : null;
      store.setState({ pushToken });
      return pushToken;
    },
    unregister: async () => store.setState({ pushToken: null }),
    onMessage: messages.subscribe,
    emitMessage: messages.emit,
  };
}
