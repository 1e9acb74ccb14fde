import { Pressable, Text } from 'react-native';

import { MIN_TARGET_SIZE, RADII } from '../../../src/theme/metrics';
import { createStylesHook } from '../../../src/theme/theme';
import { TEXT_STYLES } from '../../../src/theme/typography';

interface PickerCellProps {
  text: string;
  label: string;
  columnCount: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function PickerCell(props: PickerCellProps) {
  const { text, label, columnCount, isSelected, isDisabled, onPress } = props;
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        { width: `${100 / columnCount}%` },
        isSelected && styles.selectedCell,
        isDisabled && styles.disabledCell,
      ]}
    >
      <Text style={[styles.text, isSelected && styles.selectedText]}>{text}</Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedCell: { backgroundColor: colors.primary },
  disabledCell: { opacity: 0.3 },
  text: { ...TEXT_STYLES.bodyStrong, color: colors.text },
  selectedText: { color: colors.onPrimary },
}));
