import { isRouteOver, type RouteDay } from '../lib/routeSchedule';
import { useAppSelector } from '../store/hooks';
import { selectUserRecords } from '../store/userData/selectors';
import { useNow } from './useNow';

export function useIsRouteOver(route: RouteDay): boolean {
  const nowMs = useNow();
  return useAppSelector((state) => isRouteOver(route, selectUserRecords(state).saves, nowMs));
}
