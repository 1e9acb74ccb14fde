import { type ReactNode, useEffect, useState } from 'react';
import {
  type HostInstance,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { DURATIONS_MS, RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { ActionBar } from '../ActionBar';
import { IconButton } from '../IconButton';
import { Title } from '../Title';
import { useModalLifecycle } from './useModalLifecycle';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Called once the sheet has left the screen: iOS cannot present another modal before then. */
  onHidden?: () => void;
  /** Buttons pinned below the content, as an `ActionBar` takes them. */
  actions?: ReactNode;
  /** Gives the sheet its maximum height and no scroll view, for content that is itself a list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

const SLIDE_DISTANCE = 48;

/** A modal bottom sheet as tall as its content. The Android back button closes it. */
export function Sheet(props: SheetProps) {
  const { isVisible } = props;
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isVisible || !isMounted) {
      return;
    }
    const timer = setTimeout(() => {
      setIsMounted(false);
    }, DURATIONS_MS.fast);
    return () => {
      clearTimeout(timer);
    };
  }, [isVisible, isMounted]);

  return isMounted && <SheetModal {...props} />;
}

function SheetModal({
  isVisible,
  title,
  onClose,
  onHidden,
  actions,
  isFullHeight,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const { scrimStyle, panelStyle } = useSheetAnimation(isVisible);
  useModalLifecycle(onClose, onHidden);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      onShow={Platform.OS === 'android' ? refocusInput : undefined}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { marginTop: insets.top + 8 },
            isFullHeight && styles.fill,
            panelStyle,
          ]}
        >
          <View style={styles.header}>
            <Title
              variant="section"
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
              style={styles.fill}
            >
              {title}
            </Title>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {isFullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {actions ? <ActionBar>{actions}</ActionBar> : <View style={{ height: bottomPadding }} />}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** On Android `autoFocus` runs before the modal's window has the focus, and raises no keyboard. */
function refocusInput(): void {
  setTimeout(() => {
    const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
    input?.blur();
    input?.focus();
  }, DURATIONS_MS.standard);
}

function useSheetAnimation(isVisible: boolean) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const duration = isVisible ? DURATIONS_MS.standard : DURATIONS_MS.fast;
    progress.set(withTiming(isVisible ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isVisible, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return { scrimStyle, panelStyle };
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.extraLarge,
    borderTopRightRadius: RADII.extraLarge,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SCREEN_MARGIN,
    paddingBottom: 10,
  },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 2, paddingBottom: 14 },
}));
