import { useMemo } from 'react';
import { PanResponder, View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { MIN_TARGET_SIZE, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

/** The half of the handle's touch target that lies above the panel. */
export const HANDLE_OVERHANG = MIN_TARGET_SIZE / 2;

const MIN_DRAG_DISTANCE = 6;

export type PanelSize = 'small' | 'default' | 'large';

interface PanelHandleProps {
  panelSize: PanelSize;
  onChange: (panelSize: PanelSize) => void;
}

/** A drag changes the size by one step. A press toggles between the small and default sizes. */
export function PanelHandle({ panelSize, onChange }: PanelHandleProps) {
  const styles = useStyles();
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dy }) => Math.abs(dy) > MIN_DRAG_DISTANCE,
        onPanResponderRelease: (_event, { dy }) => {
          const extremeSize = dy < 0 ? 'large' : 'small';
          const isReturning = panelSize !== 'default' && panelSize !== extremeSize;
          onChange(isReturning ? 'default' : extremeSize);
        },
      }),
    [panelSize, onChange],
  );
  return (
    <View {...panHandlers} style={styles.dragArea}>
      <Touchable
        aria-label={panelSize === 'default' ? 'Enlarge map' : 'Show map and details'}
        onPress={() => onChange(panelSize === 'default' ? 'small' : 'default')}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dragArea: { zIndex: 1, alignSelf: 'center', marginBottom: -HANDLE_OVERHANG },
  handle: {
    width: 140,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    paddingTop: HANDLE_OVERHANG + 9,
  },
  grip: { width: 44, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
}));
