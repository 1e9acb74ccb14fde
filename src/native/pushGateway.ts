import type { PushGateway } from '../services/push';

/** No push vendor is configured, so registration is refused and no message ever arrives. */
export const pushGateway: PushGateway = {
  register: () => Promise.resolve(null),
  onMessage: () => () => undefined,
  unregister: () => Promise.resolve(),
};
