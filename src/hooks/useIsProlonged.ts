import { useEffect, useState } from 'react';

const THRESHOLD_MS = 1000;

/** True once `isActive` has been true for a second, so that a quick request shows no indicator. */
export function useIsProlonged(isActive: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const timer = setTimeout(() => setHasElapsed(true), THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isActive]);
  return isActive && hasElapsed;
}
