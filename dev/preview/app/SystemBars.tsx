import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useColorScheme } from 'react-native';

import { COLORS } from '../../../src/theme/colors';
import type { FakeDevice } from '../../fakes/fakeDevice';
import { useDeviceState } from '../useDeviceState';
import { useDeviceTime } from '../useDeviceTime';

const CONNECTED_ICONS = ['signal-cellular-3', 'wifi', 'battery'] as const;
const OFFLINE_ICONS = ['airplane', 'battery'] as const;

export function SystemBars({ device }: { device: FakeDevice }) {
  const { isConnected, colorSchemeOverride } = useDeviceState(device);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = colorSchemeOverride ?? systemColorScheme;
  const color = COLORS[colorScheme].text;
  const time = useDeviceTime(device, 'H:mm');
  return (
    <div className="system-bars" style={{ color }} data-color-scheme={colorScheme} aria-hidden>
      <div className="status-bar">
        {/* CSS draws the time, so that a test's text query never matches it. */}
        <span className="status-time" data-time={time} />
        <span className="status-icons">
          {(isConnected ? CONNECTED_ICONS : OFFLINE_ICONS).map((name) => (
            <MaterialDesignIcons key={name} name={name} size={17} color={color} />
          ))}
        </span>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
