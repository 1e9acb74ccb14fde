import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { RADII, SHADOWS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

interface MapStatusProps {
  isOffline: boolean;
  isTruncated: boolean;
  /** Set while the visible area differs from the one that was searched. */
  onSearchViewport?: () => void;
}

/** The one pill under the search bar: the offline notice, "Search this area" or the cap hint. */
export function MapStatus({ isOffline, isTruncated, onSearchViewport }: MapStatusProps) {
  const styles = useStyles();
  if (isOffline) {
    return <MapNotice icon="cloud-off-outline" text="Offline – showing saved only" />;
  }
  if (onSearchViewport) {
    return (
      <Button
        isCompact
        variant="inverse"
        icon="refresh"
        label="Search this area"
        onPress={onSearchViewport}
        style={styles.floating}
      />
    );
  }
  return isTruncated && <MapNotice icon="magnify-plus-outline" text="Zoom in to see them all" />;
}

function MapNotice({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.notice, styles.floating]}>
      <Icon name={icon} size={17} color="textSecondary" />
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  floating: { maxWidth: '100%', boxShadow: SHADOWS.floating },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
