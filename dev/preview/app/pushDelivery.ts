import type { FakeDevice } from '../../fakes/fakeDevice';
import { fetchPushes, startPolling } from '../inbox';

async function deliverNewPushes(device: FakeDevice): Promise<void> {
  const { pushToken, isConnected } = device.getState();
  if (!pushToken || !isConnected) {
    return;
  }
  for (const { id, title, body, exhibitionId } of await fetchPushes(pushToken)) {
    const storageKey = `fake-device/delivered-push/${id}`;
    if (localStorage.getItem(storageKey) === null) {
      localStorage.setItem(storageKey, 'true');
      device.services.pushGateway.emitMessage({ title, body, exhibitionId, wasTapped: false });
    }
  }
}

/** Forwards each push of the dev relay to the fake gateway once. */
export function startPushDelivery(device: FakeDevice): void {
  startPolling(() => deliverNewPushes(device));
}
