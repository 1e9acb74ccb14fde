import { useWindowDimensions } from 'react-native';

/** In points of unscaled text: a 390-wide phone falls below it at about 165% text. */
const MIN_REGULAR_WIDTH = 240;

/** True when text is so large for the screen that rows drop their pictures to keep words whole. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
