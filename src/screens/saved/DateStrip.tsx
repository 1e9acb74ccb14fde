import { addDays } from '@hallway/core';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../lib/dates';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const DAY_COUNT = 14;
const MIN_CELL_WIDTH = 50;
export const CELL_GAP = 6;
const MAX_FONT_SCALE = 1.2;

export interface DateStripProps {
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** The next two weeks, followed by `selectedDate` when that is later. */
export function DateStrip({ today, selectedDate, onSelect }: DateStripProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(MIN_CELL_WIDTH);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const upcomingDates = useMemo(
    () => Array.from({ length: DAY_COUNT }, (_, index) => addDays(today, index)),
    [today],
  );
  const dates = [...new Set([...upcomingDates, selectedDate])];
  const selectedIndex = dates.indexOf(selectedDate);

  // A whole number of cells fills the strip, and scrolling snaps to them, so none is cut off.
  const visibleCount = Math.max(1, Math.floor((width + CELL_GAP) / (MIN_CELL_WIDTH + CELL_GAP)));
  const cellInterval = (width + CELL_GAP) / visibleCount;

  useEffect(() => {
    const x = Math.max(0, selectedIndex - Math.floor(visibleCount / 2)) * cellInterval;
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedIndex, visibleCount, cellInterval, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Date"
      snapToInterval={cellInterval}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map((date) => (
        <DateCell
          key={date}
          date={date}
          width={Math.max(MIN_CELL_WIDTH, cellInterval - CELL_GAP)}
          isToday={date === today}
          isSelected={date === selectedDate}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

interface DateCellProps extends Pick<DateStripProps, 'onSelect'> {
  date: string;
  width: number;
  isToday: boolean;
  isSelected: boolean;
}

const DateCell = memo(function DateCell({
  date,
  width,
  isToday,
  isSelected,
  onSelect,
}: DateCellProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${isToday ? 'Today, ' : ''}${formatDate(date, 'long')}`}
      onPress={() => onSelect(date)}
      style={[styles.cell, { width }, isSelected && styles.selectedCell]}
    >
      <Text variant="meta" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {isToday ? 'today' : formatDate(date, 'weekday').toLowerCase()}
      </Text>
      <Text variant="section" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, 'dayOfMonth')}
      </Text>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  strip: { flex: 1, borderRadius: RADII.medium },
  content: { gap: CELL_GAP },
  cell: {
    alignItems: 'center',
    paddingTop: 8,
    paddingBottom: 6,
    borderRadius: RADII.medium,
    backgroundColor: colors.surface,
  },
  selectedCell: { backgroundColor: colors.primary },
}));
