import type { Clock } from '../services/services';

export const clock: Clock = {
  getTime: () => Date.now(),
  // Not cached, because the time zone changes when the user travels.
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
