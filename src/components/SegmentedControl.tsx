import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string; hasNewItems?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  // The labels share one line, which must fit a phone that is 320 wide.
  const maxFontScale = segments.length > 3 ? 1.1 : 1.3;
  return (
    <View role="tablist" style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            aria-label={segment.hasNewItems ? `${segment.label}, new` : segment.label}
            onPress={() => {
              onChange(segment.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale}
            >
              {segment.label}
            </Text>
            {segment.hasNewItems && <View style={styles.dot} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.surface },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
