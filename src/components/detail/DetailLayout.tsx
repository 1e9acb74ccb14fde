import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { MIN_TARGET_SIZE, RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { ActionBar } from '../ActionBar';
import { BackButton } from '../BackButton';
import { Screen } from '../Screen';
import { ScreenScrollView } from '../ScreenScrollView';
import { Text } from '../Text';

const HERO_MARGIN = 10;
const BAR_PADDING = 12;
const BAR_HEIGHT = MIN_TARGET_SIZE + 2 * BAR_PADDING;

export function useHeroWidth(): number {
  return useWindowDimensions().width - 2 * HERO_MARGIN;
}

interface DetailLayoutProps {
  /** Appears in the top bar once the hero has scrolled out of view. */
  title: string;
  hero: ReactNode;
  heroHeight: number;
  /** A control opposite the back button. */
  barAction?: ReactNode;
  /** Buttons, as an `ActionBar` takes them. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The screen of one record: a picture or map under a floating top bar, then its details. */
export function DetailLayout({
  title,
  hero,
  heroHeight,
  barAction,
  actions,
  children,
}: DetailLayoutProps) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  return (
    <Screen>
      <View style={styles.content}>
        <View style={[styles.bar, isHeroHidden && styles.opaqueBar]}>
          <BackButton />
          <View aria-hidden style={styles.barTitle}>
            {isHeroHidden && (
              <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
            )}
          </View>
          {barAction}
        </View>
        <ScreenScrollView
          paddingBottom={actions ? undefined : bottomPadding}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => {
            setIsHeroHidden(nativeEvent.contentOffset.y > heroHeight - BAR_HEIGHT);
          }}
        >
          <View style={[styles.hero, { height: heroHeight }]}>{hero}</View>
          {children}
        </ScreenScrollView>
      </View>
      {actions && <ActionBar>{actions}</ActionBar>}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flex: 1, marginTop: 4 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: HERO_MARGIN + BAR_PADDING,
    paddingVertical: BAR_PADDING,
    pointerEvents: 'box-none',
  },
  opaqueBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  barTitle: { flex: 1 },
  hero: {
    marginHorizontal: HERO_MARGIN - SCREEN_MARGIN,
    marginBottom: 16,
    overflow: 'hidden',
    borderRadius: RADII.extraLarge,
    backgroundColor: colors.border,
  },
}));
