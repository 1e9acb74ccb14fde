import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Touchable } from '../../components/Touchable';
import { MIN_TARGET_SIZE, RADII, SHADOWS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

/** The half of the handle's touch target that lies inside the panel. */
const HANDLE_INSET = MIN_TARGET_SIZE / 2;
const DRAG_THRESHOLD = 12;

interface PanelFrameProps {
  /** When set, the panel has a handle that calls it on a tap or an upward drag. */
  onExpand?: () => void;
  children: ReactNode;
}

/** The docked panel. It is not modal, so the map above it stays interactive. */
export function PanelFrame({ onExpand, children }: PanelFrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.panel}>{children}</View>
      {onExpand && <PanelHandle onExpand={onExpand} />}
    </View>
  );
}

function PanelHandle({ onExpand }: { onExpand: () => void }) {
  const styles = useStyles();
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: -DRAG_THRESHOLD,
    onActivate: onExpand,
  });
  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.handleArea}>
        <Touchable aria-label="Open full list" onPress={onExpand} style={styles.handle}>
          <View style={styles.grip} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    height: '49%',
    marginTop: -HANDLE_INSET,
    paddingTop: HANDLE_INSET,
    pointerEvents: 'box-none',
  },
  panel: {
    flex: 1,
    paddingTop: HANDLE_INSET,
    borderTopLeftRadius: RADII.extraLarge,
    borderTopRightRadius: RADII.extraLarge,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.panel,
  },
  handleArea: { position: 'absolute', top: 0, alignSelf: 'center' },
  handle: {
    width: 160,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    paddingTop: HANDLE_INSET + 9,
  },
  grip: { width: 44, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
}));
