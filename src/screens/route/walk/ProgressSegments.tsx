import { View } from 'react-native';

import { RADII } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';

interface ProgressSegmentsProps {
  finishedCount: number;
  totalCount: number;
}

/** Decorative: the text below it gives the same counts. */
export function ProgressSegments({ finishedCount, totalCount }: ProgressSegmentsProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.segments}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < finishedCount && styles.finished]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  segments: { flexDirection: 'row', gap: 5 },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  finished: { backgroundColor: colors.primary },
}));
