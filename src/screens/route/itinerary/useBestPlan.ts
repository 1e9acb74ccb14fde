import { type DayOptions, planRoute, type RoutePlan } from '@hallway/core';
import { useEffect, useMemo, useState } from 'react';

import type { Exhibition } from '../../../api/types';
import { useAppDispatch } from '../../../store/hooks';
import { requestPlan } from '../../../store/requestPlan';

/**
 * The device's plan at once, then the server's. They differ only when the catalog has changed
 * since the last sync.
 */
export function useBestPlan(
  options: DayOptions,
  exhibitions: readonly Exhibition[],
  shouldRequestPlan: boolean,
): RoutePlan {
  const dispatch = useAppDispatch();
  const localPlan = useMemo(() => planRoute(options, exhibitions), [options, exhibitions]);
  const [response, setResponse] = useState<{ localPlan: RoutePlan; plan: RoutePlan }>();

  useEffect(() => {
    let isCurrent = true;
    if (shouldRequestPlan && exhibitions.length > 0) {
      void dispatch(requestPlan(options, exhibitions)).then((plan) => {
        if (isCurrent) {
          setResponse({ localPlan, plan });
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, options, exhibitions, localPlan, shouldRequestPlan]);

  return response?.localPlan === localPlan ? response.plan : localPlan;
}
