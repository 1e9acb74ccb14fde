import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exhibition } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { useLocalNow } from '../../hooks/useNow';
import { formatDate } from '../../lib/dates';
import { TONE_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { getDayAnswer } from './dayAnswer';

interface DayBadgeProps {
  exhibition: Exhibition;
  /** Defaults to the hall's current date. */
  initialDate?: string;
}

export function DayBadge({ exhibition, initialDate }: DayBadgeProps) {
  const { colors } = useTheme();
  const hallNow = useLocalNow(exhibition.hall.timeZone);
  const [pickedDate, setPickedDate] = useState(initialDate);
  const date = pickedDate ?? hallNow.date;
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    value: date,
    onConfirm: setPickedDate,
  });
  const { tone, text } = getDayAnswer(exhibition, date, hallNow);
  const { container, content } = TONE_COLORS[tone];
  // The neutral container is too close to the screen's background to read as a control.
  const backgroundColor = tone === 'neutral' ? colors.surface : colors[container];
  return (
    <>
      <Touchable
        accessibilityHint="Picks another date"
        onPress={openPicker}
        style={[styles.badge, { backgroundColor }]}
      >
        <Icon
          name={tone === 'positive' ? 'check-circle-outline' : 'close-circle-outline'}
          size={24}
          color={content}
        />
        <View aria-live="polite" style={styles.text}>
          <Text variant="bodyStrong" color={content}>
            Open on {formatDate(date)}?
          </Text>
          <Text variant="caption" color={content}>
            {text}
          </Text>
        </View>
        <Icon name="calendar-blank-outline" size={22} color={content} />
      </Touchable>
      {picker}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADII.medium,
  },
  text: { flex: 1 },
});
