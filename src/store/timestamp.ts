import type { AppThunk } from './store';

/** The injected clock's current time as an ISO string. */
export function getTimestamp(): AppThunk<string> {
  return (_dispatch, _getState, { services }) => new Date(services.clock.getTime()).toISOString();
}
