const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with at most one scheduled attempt. */
export interface RetryTimer {
  scheduleRetry: (attempt: () => void) => void;
  /** Cancels the scheduled attempt and returns to the initial delay. */
  reset: () => void;
  /** Returns to the initial delay, unless an attempt is scheduled. */
  resetIfIdle: () => void;
}

export function createRetryTimer(): RetryTimer {
  let timeoutId: ReturnType<typeof setTimeout> | null = null;
  let delayMs = INITIAL_DELAY_MS;
  return {
    scheduleRetry: (attempt) => {
      if (timeoutId !== null) return;
      timeoutId = setTimeout(() => {
        timeoutId = null;
        attempt();
      }, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    resetIfIdle: () => {
      if (timeoutId === null) delayMs = INITIAL_DELAY_MS;
    },
    reset: () => {
      if (timeoutId !== null) clearTimeout(timeoutId);
      timeoutId = null;
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
