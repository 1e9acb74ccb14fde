import moment from 'moment';

import type { FakeDevice } from '../../fakes/fakeDevice';
import { useDeviceState } from '../useDeviceState';
import { useDeviceTime } from '../useDeviceTime';
import { Choices, Section } from './controls';

const TIME_ZONES = [
  { label: 'Seoul', value: 'Asia/Seoul' },
  { label: 'New York', value: 'America/New_York' },
];
const OFFSET_STEPS = [
  { label: '−1 h', stepMs: moment.duration(-1, 'hour').asMilliseconds() },
  { label: '+15 min', stepMs: moment.duration(15, 'minutes').asMilliseconds() },
  { label: '+1 h', stepMs: moment.duration(1, 'hour').asMilliseconds() },
  { label: '+1 day', stepMs: moment.duration(1, 'day').asMilliseconds() },
];

export function ClockSection({ device }: { device: FakeDevice }) {
  const { clockOffsetMs, timeZone } = useDeviceState(device);
  const time = useDeviceTime(device, 'ddd D MMM, HH:mm');
  return (
    <Section title="Clock">
      <fieldset className="row">
        <legend>{time} (the server keeps the real time)</legend>
        <button
          aria-pressed={clockOffsetMs === 0}
          onClick={() => device.setState({ clockOffsetMs: 0 })}
        >
          Now
        </button>
        {OFFSET_STEPS.map(({ label, stepMs }) => (
          <button
            key={label}
            onClick={() => device.setState({ clockOffsetMs: clockOffsetMs + stepMs })}
          >
            {label}
          </button>
        ))}
      </fieldset>
      <Choices
        label="Time zone"
        options={TIME_ZONES}
        value={timeZone}
        onChange={(value) => device.setState({ timeZone: value })}
      />
    </Section>
  );
}
