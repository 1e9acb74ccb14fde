import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

const THUMB_TRAVEL = 18;

export function Toggle({ label, isOn, onChange, isDisabled = false }: ToggleProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.fast }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => {
        onChange(!isOn);
      }}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  track: { width: 44, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill, backgroundColor: colors.surface },
}));
