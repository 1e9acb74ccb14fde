import { useContext, useEffect, useRef } from 'react';
import { Keyboard, type View } from 'react-native';

import { FormScrollContext } from './FormScrollView';

/** Scrolls to the returned ref's view when it has the first error, or the keyboard opens for it. */
export function useFieldScroll(fieldName: string, isFocused = false) {
  const viewRef = useRef<View>(null);
  const { firstError, scrollToView } = useContext(FormScrollContext) ?? {};

  useEffect(() => {
    if (firstError?.fieldName === fieldName) scrollToView?.(viewRef.current);
  }, [firstError, fieldName, scrollToView]);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      scrollToView?.(viewRef.current);
    });
    return () => subscription.remove();
  }, [isFocused, scrollToView]);

  return viewRef;
}
