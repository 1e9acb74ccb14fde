import { useState } from 'react';

/** Spread `sheetProps` on a `Sheet`, or on a component that wraps one. */
export function useSheetState() {
  const [isVisible, setIsVisible] = useState(false);
  return {
    openSheet: () => {
      setIsVisible(true);
    },
    sheetProps: {
      isVisible,
      onClose: () => {
        setIsVisible(false);
      },
    },
  };
}
