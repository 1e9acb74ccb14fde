import { createContext, type ReactNode, useCallback, useMemo, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenScrollView } from '../../../components/ScreenScrollView';

interface FormScroll {
  /** The first invalid field of the last submit. A new object asks for a new scroll. */
  firstError: { fieldName: string } | null;
  scrollToView: (view: View | null) => void;
}

const SCROLL_MARGIN = 12;

export const FormScrollContext = createContext<FormScroll | null>(null);

export function FormScrollView({
  firstError,
  children,
}: Pick<FormScroll, 'firstError'> & { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  const scrollToView = useCallback(
    (view: View | null) => {
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_x, y) => {
        const offset = Math.max(0, y - SCROLL_MARGIN);
        scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
      });
    },
    [isMotionReduced],
  );
  const formScroll = useMemo(() => ({ firstError, scrollToView }), [firstError, scrollToView]);

  return (
    <ScreenScrollView ref={scrollViewRef} paddingBottom={20}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FormScrollContext value={formScroll}>{children}</FormScrollContext>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
});
