import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { MIN_TARGET_SIZE, RADII, SHADOWS, TAB_BAR_HEIGHT } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home-variant-outline',
  Nearby: 'compass-outline',
  Saved: 'bookmark-outline',
  Collection: 'view-grid-outline',
  Account: 'account-outline',
};

/** A floating pill in which only the active tab shows its label. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const bottom = useBottomPadding();
  return (
    <View style={[styles.container, { bottom }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const selectTab = () => {
            // useScrollToTop listens for this event.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            // Merging keeps the tab's params, such as the selected segment.
            navigation.navigate(name, undefined, { merge: true });
          };
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={selectTab}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon
                name={TAB_ICONS[name as keyof TabParamList]}
                size={21}
                color={isSelected ? 'onPrimary' : 'textMuted'}
              />
              {isSelected && (
                <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1}>
                  {name}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: 6,
    right: 6,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 328,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.floatingSurface,
    boxShadow: SHADOWS.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.pill,
  },
  selectedTab: { paddingHorizontal: 12, backgroundColor: colors.primary },
}));
