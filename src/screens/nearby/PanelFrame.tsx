import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Touchable } from '../../components/Touchable';
import { MIN_TARGET_SIZE, RADII, SHADOWS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

/** Clears the grip. The rest of the handle's touch target lies over the panel's title. */
const CONTENT_TOP = 22;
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
    <View style={styles.panel}>
      {children}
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
  panel: {
    height: '46%',
    paddingTop: CONTENT_TOP,
    borderTopLeftRadius: RADII.extraLarge,
    borderTopRightRadius: RADII.extraLarge,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.panel,
  },
  handleArea: { position: 'absolute', top: 0, alignSelf: 'center' },
  handle: {
    width: 140,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    paddingTop: 9,
  },
  grip: { width: 44, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
}));
