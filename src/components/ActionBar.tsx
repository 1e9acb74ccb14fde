import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { type ColorName } from '../theme/colors';
import { SCREEN_MARGIN } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface ActionBarProps {
  /** The color behind the scrolling content above the bar. */
  color?: ColorName;
  children: ReactNode;
}

/** The buttons pinned at the bottom of a screen. They stack when they do not fit in one row. */
export function ActionBar({ color = 'background', children }: ActionBarProps) {
  const paddingBottom = useBottomPadding();
  const backgroundColor = useTheme().colors[color];
  // A shadow in the background's color fades out the content that scrolls under the bar.
  const boxShadow = `0 -4px 10px 6px ${backgroundColor}`;
  return (
    <View style={[styles.bar, { paddingBottom, backgroundColor, boxShadow }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.action}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 6,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
});
