import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '../theme/metrics';

const MIN_BOTTOM_PADDING = 14;
const TAB_BAR_GAP = 14;

/** Keeps content clear of the home indicator, and of the screen edge on a phone without one. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
}

/** Keeps the content of a tab screen clear of the floating tab bar. */
export function useTabBarPadding(): number {
  return useBottomPadding() + TAB_BAR_HEIGHT + TAB_BAR_GAP;
}
