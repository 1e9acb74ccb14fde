import {
  type ComponentRef,
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
} from 'react';
import { useWindowDimensions } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { useActionAfterClose } from '../../components/sheet/useActionAfterClose';
import { useModalLifecycle } from '../../components/sheet/useModalLifecycle';
import { ToastHost } from '../../components/ToastHost';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { DURATIONS_MS, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { NearbyList } from './NearbyList';
import { PanelHeader } from './PanelHeader';
import type { PanelSummary } from './panelSummary';
import type { NearbySearch } from './useNearbySearch';

const TOP_MARGIN = 8;

export type FullListSheetRef = ComponentRef<typeof RBSheet>;

interface FullListSheetProps {
  sheetRef: RefObject<FullListSheetRef | null>;
  onClose: () => void;
  search: NearbySearch;
  summary: PanelSummary;
}

/** Every result at full height. It is a modal, so the map cannot be panned while it is open. */
export function FullListSheet({ sheetRef, onClose, search, summary }: FullListSheetProps) {
  const styles = useStyles();
  const height = useWindowDimensions().height - useSafeAreaInsets().top - TOP_MARGIN;
  const bottomPadding = useBottomPadding();
  const isMotionReduced = useReducedMotion();
  const { closeAndRun, runPendingAction } = useActionAfterClose(onClose);
  return (
    <RBSheet
      ref={sheetRef}
      height={height}
      draggable
      closeOnPressBack
      openDuration={isMotionReduced ? 0 : DURATIONS_MS.standard}
      closeDuration={isMotionReduced ? 0 : DURATIONS_MS.fast}
      customStyles={{ ...styles, container: [styles.container, { maxHeight: height }] }}
      customModalProps={{
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        'aria-label': summary.title,
      }}
    >
      <SheetContent
        hasRows={summary.status === 'loaded'}
        onClose={onClose}
        onHidden={runPendingAction}
      >
        <PanelHeader
          title={summary.title}
          subtitle={summary.subtitle}
          action={<IconButton variant="plain" icon="close" label="Close" onPress={onClose} />}
        />
        <NearbyList
          exhibitions={search.exhibitions}
          date={search.date}
          origin={search.origin}
          runNavigation={closeAndRun}
          paddingBottom={bottomPadding}
        />
        {/* The app's own host lies under this modal, where Undo could not be reached. */}
        <ToastHost />
      </SheetContent>
    </RBSheet>
  );
}

interface SheetContentProps {
  hasRows: boolean;
  onClose: () => void;
  onHidden: () => void;
  children: ReactNode;
}

/** Mounted only while the sheet is on screen. */
function SheetContent({ hasRows, onClose, onHidden, children }: SheetContentProps) {
  useModalLifecycle(onClose, onHidden);
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (!hasRows) {
      closeSheet();
    }
  }, [hasRows]);
  return children;
}

const useStyles = createStylesHook((colors) => ({
  wrapper: { backgroundColor: colors.scrim },
  container: {
    borderTopLeftRadius: RADII.extraLarge,
    borderTopRightRadius: RADII.extraLarge,
    backgroundColor: colors.surface,
  },
  draggableIcon: { width: 44, height: 4, backgroundColor: colors.border },
}));
