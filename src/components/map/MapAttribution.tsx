import { View } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { MapCredit } from '../../services/map';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Extends a one-line link to the minimum touch target without covering more of the map. */
const LINK_HIT_SLOP = { top: 10, bottom: 10 };

interface MapAttributionProps {
  credits: MapCredit[];
  bottomInset: number;
}

export function MapAttribution({ credits, bottomInset }: MapAttributionProps) {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  return (
    <View style={[styles.container, { bottom: bottomInset + 4 }]}>
      <View style={styles.credits}>
        {credits.map(({ label, url }) =>
          url === undefined ? (
            <CreditLabel key={label} label={label} />
          ) : (
            <Touchable key={label} role="link" hitSlop={LINK_HIT_SLOP} onPress={() => openUrl(url)}>
              <CreditLabel label={label} />
            </Touchable>
          ),
        )}
      </View>
    </View>
  );
}

function CreditLabel({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={1} style={styles.label}>
      {label}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: 12,
    right: 12,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  credits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    paddingHorizontal: 8,
    borderRadius: RADII.small,
    backgroundColor: colors.background,
    opacity: 0.85,
  },
  label: { paddingVertical: 5 },
}));
