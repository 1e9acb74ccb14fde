import { View } from 'react-native';

import { RADII, SHADOWS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

/** A pill that floats over a map and lets touches through. */
export function MapNotice({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.notice}>
      <Icon name={icon} size={17} color="textSecondary" />
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.15} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function OfflineMapNotice() {
  return <MapNotice icon="cloud-off-outline" text="Offline – showing saved only" />;
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    minHeight: 36,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
