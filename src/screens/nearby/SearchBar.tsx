import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { formatDate } from '../../lib/dates';
import { MIN_TARGET_SIZE, RADII, SHADOWS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const BAR_PADDING = 4;
export const SEARCH_BAR_HEIGHT = MIN_TARGET_SIZE + 2 * BAR_PADDING;
/** The bar's height is fixed, because the map's camera is padded by it. */
const MAX_FONT_SCALE = 1.3;

interface SearchBarProps {
  today: string;
  /** Undefined means today. */
  date: string | undefined;
  onDateChange: (date: string) => void;
}

/** The floating pill that opens Search and holds the date chip. */
export function SearchBar({ today, date, onDateChange }: SearchBarProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    value: date ?? today,
    minimumDate: today,
    onConfirm: onDateChange,
  });
  const dateLabel = date && date !== today ? formatDate(date) : 'Today';
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label="Search shows, artists, halls"
        onPress={() => navigation.navigate('Search')}
        style={styles.search}
      >
        <Icon name="magnify" size={22} color="text" />
        <Text
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.placeholder}
        >
          Shows, artists, halls
        </Text>
      </Touchable>
      <Touchable aria-label={`Date: ${dateLabel}`} onPress={openPicker} style={styles.dateChip}>
        <Icon name="calendar-blank-outline" size={17} color="onPrimaryContainer" />
        <Text variant="label" color="onPrimaryContainer" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {dateLabel}
        </Text>
      </Touchable>
      {picker}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    alignSelf: 'stretch',
    height: SEARCH_BAR_HEIGHT,
    flexDirection: 'row',
    padding: BAR_PADDING - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  search: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 12 },
  placeholder: { flex: 1, marginRight: 4 },
  dateChip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
