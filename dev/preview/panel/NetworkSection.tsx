import { useEffect, useState } from 'react';

import type { PushMessage } from '../../../src/services/push';
import type { FakeDevice } from '../../fakes/fakeDevice';
import { useDeviceState } from '../useDeviceState';
import { Choices, Section } from './controls';

const CONNECTIVITY_OPTIONS = [
  { label: 'Online', value: true },
  { label: 'Offline', value: false },
];
const PUSH_OPTIONS = [
  { label: 'Allowed', value: true },
  { label: 'Refused', value: false },
];

export function NetworkSection({ device }: { device: FakeDevice }) {
  const { isConnected, isPushAllowed } = useDeviceState(device);
  const { pushGateway } = device.services;
  const [push, setPush] = useState<PushMessage>();
  useEffect(() => pushGateway.onMessage(setPush), [pushGateway]);
  return (
    <Section title="Network and push">
      <Choices
        label="Connectivity"
        options={CONNECTIVITY_OPTIONS}
        value={isConnected}
        onChange={(value) => device.setState({ isConnected: value })}
      />
      <Choices
        label="Push permission"
        options={PUSH_OPTIONS}
        value={isPushAllowed}
        onChange={(value) => device.setState({ isPushAllowed: value })}
      />
      {push && (
        <fieldset>
          <legend>
            Latest push: {push.title}. {push.body}
          </legend>
          <button onClick={() => pushGateway.emitMessage({ ...push, wasTapped: true })}>
            Tap notification
          </button>
        </fieldset>
      )}
    </Section>
  );
}
