import { type DayOptions, planRoute } from '@hallway/core';

import type { Exhibition, RoutePlan } from '../api/types';
import { selectIsOffline } from './connectivity/connectivitySlice';
import { sendRequest } from './sendRequest';
import { selectIsSignedIn } from './session/sessionSlice';
import type { AppThunk } from './store';
import { getPlanRequest } from './userData/routes';

export const PLAN_TIMEOUT_MS = 300;

/** Resolves to the server's plan, or to the device's when the server is unavailable or slow. */
export function requestPlan(
  options: DayOptions,
  exhibitions: readonly Exhibition[],
): AppThunk<Promise<RoutePlan>> {
  return async (dispatch, getState) => {
    if (selectIsOffline(getState()) || !selectIsSignedIn(getState())) {
      return planRoute(options, exhibitions);
    }

    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), PLAN_TIMEOUT_MS);
    const body = getPlanRequest(options, exhibitions);
    try {
      return await dispatch(
        sendRequest<RoutePlan>({
          method: 'POST',
          path: '/routes/plan',
          body,
          signal: controller.signal,
        }),
      );
    } catch {
      return planRoute(options, exhibitions);
    } finally {
      clearTimeout(timeoutId);
    }
  };
}
