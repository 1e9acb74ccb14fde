import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../theme/metrics';

interface ScreenScrollViewProps extends ScrollViewProps {
  /** From `useTabBarPadding` or `useBottomPadding`, unless an `ActionBar` follows. */
  paddingBottom?: number;
  ref?: React.Ref<ScrollView>;
}

/** Scrolling content inside the screen's margins. */
export function ScreenScrollView({
  paddingBottom = 20,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
});
