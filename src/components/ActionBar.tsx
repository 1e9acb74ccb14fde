import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { SCREEN_MARGIN } from '../theme/metrics';

/** The buttons pinned at the bottom of a screen. They stack when they do not fit in one row. */
export function ActionBar({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.bar, { paddingBottom }]}>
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
    paddingTop: 10,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
});
