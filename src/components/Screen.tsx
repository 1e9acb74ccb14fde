import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme';

interface ScreenProps {
  children: ReactNode;
  /** Lets the content, a map for example, run under the status bar. */
  isFullBleed?: boolean;
}

/** The root of every screen. It shrinks above the keyboard, which keeps an `ActionBar` visible. */
export function Screen({ children, isFullBleed = false }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge Android no longer resizes the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.content, !isFullBleed && { paddingTop: insets.top }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
