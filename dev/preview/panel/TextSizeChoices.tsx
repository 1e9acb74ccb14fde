import type { FakeDevice } from '../../fakes/fakeDevice';
import { useDeviceState } from '../useDeviceState';
import { Choices } from './controls';

const FONT_SCALE_OPTIONS = [1, 1.5, 2].map((value) => ({ label: `${value * 100}%`, value }));

export function TextSizeChoices({ device }: { device: FakeDevice }) {
  const { fontScale } = useDeviceState(device);
  return (
    <Choices
      label="Text size"
      options={FONT_SCALE_OPTIONS}
      value={fontScale}
      onChange={(value) => device.setState({ fontScale: value })}
    />
  );
}
