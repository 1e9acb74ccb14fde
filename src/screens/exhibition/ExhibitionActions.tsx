import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Exhibition } from '../../api/types';
import { Button } from '../../components/Button';
import { useHallDirections } from '../../components/detail/useHallDirections';
import { IconButton } from '../../components/IconButton';
import { useSaveToggle } from '../../hooks/useSaveToggle';
import { BUTTON_HEIGHT } from '../../theme/metrics';

/** The screen width that both labels need at the default text size. */
const MIN_WIDTH_FOR_LABELS = 375;

/** Always one row: where both labels do not fit, the map button keeps only its icon. */
export function ExhibitionActions({ exhibition }: { exhibition: Exhibition }) {
  const { width, fontScale } = useWindowDimensions();
  const { isSaved, toggleSaved } = useSaveToggle(exhibition);
  const { openDirections, mapAppSheet } = useHallDirections(exhibition.hall);
  const mapButtonProps = {
    icon: 'navigation-variant-outline',
    label: 'Open in map app',
    onPress: openDirections,
  } as const;
  return (
    <View style={styles.row}>
      {width >= MIN_WIDTH_FOR_LABELS * fontScale ? (
        <Button {...mapButtonProps} variant="secondary" style={styles.mapButton} />
      ) : (
        <IconButton {...mapButtonProps} style={styles.mapIconButton} />
      )}
      <Button
        variant={isSaved ? 'tonal' : 'primary'}
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? 'Remove' : 'Add exhibition'}
        onPress={toggleSaved}
        style={styles.saveButton}
      />
      {mapAppSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  mapButton: { paddingHorizontal: 14 },
  mapIconButton: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT },
  saveButton: { flex: 1, paddingHorizontal: 8 },
});
