import { useRef } from 'react';

/** Defers a sheet's action until the sheet is hidden, so that the action may present a modal. */
export function useActionAfterClose(onClose: () => void) {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeAndRun: (action: () => void) => {
      pendingAction.current = action;
      onClose();
    },
    runPendingAction: () => {
      pendingAction.current?.();
      pendingAction.current = null;
    },
  };
}
