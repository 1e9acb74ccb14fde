import { getAvailability, STATUS_LABELS } from '../availability';
import { formatTime } from '../dates';
import { findOptimalRoute } from './exact-search';
import { findHeuristicRoute } from './heuristic';
import { createProblem, getLeg, type Problem, type Stop } from './problem';
import { getUnscheduledReason } from './reasons';
import {
  createInitialState,
  getStateSequence,
  getVisitedStops,
  type RouteState,
  simulateOrder,
} from './simulation';
import type {
  DayOptions,
  PlannedStop,
  PlannerExhibition,
  RoutePlan,
  ScheduledBreak,
  UnscheduledStop,
} from './types';

function createPlannedStop(origin: RouteState, stop: Stop, departureTime: number): PlannedStop {
  const leg = getLeg(origin.location, stop);
  const visitStart = departureTime - stop.visitMinutes;
  return {
    exhibitionId: stop.exhibitionId,
    arrive: formatTime(visitStart),
    departureTime: formatTime(departureTime),
    waitMinutes: visitStart - origin.time - leg.legMinutes,
    ...leg,
  };
}

function createRoutePlan(
  problem: Problem,
  route: RouteState,
  unscheduledStops: UnscheduledStop[],
): RoutePlan {
  const stops: PlannedStop[] = [];
  let scheduledBreak: ScheduledBreak | null = null;
  for (const { previous, stop, time } of getStateSequence(route)) {
    if (previous && stop) {
      stops.push(createPlannedStop(previous, stop, time));
    } else if (previous?.pendingBreak) {
      scheduledBreak = {
        afterStopCount: stops.length,
        startTime: formatTime(time - previous.pendingBreak.durationMinutes),
        endTime: formatTime(time),
      };
    }
  }
  return {
    stops,
    unscheduledStops,
    scheduledBreak,
    totalMinutes: route.time - problem.startTime,
    totalMeters: route.meters,
    isEstimated: true,
  };
}

/** The state after the last visit that precedes `stop` in input order. */
function getStateBefore(state: RouteState, stop: Stop): RouteState {
  const precedesStop = state.stop !== null && state.stop.index < stop.index;
  return precedesStop || !state.previous ? state : getStateBefore(state.previous, stop);
}

function getUnscheduledStops(
  date: string,
  exhibitions: readonly PlannerExhibition[],
  problem: Problem,
  route: RouteState,
  getOrigin: (stop: Stop) => RouteState,
): UnscheduledStop[] {
  const visitedStops = getVisitedStops(route);
  return exhibitions.flatMap((exhibition) => {
    const stop = problem.stops.find(({ exhibitionId }) => exhibitionId === exhibition.id);
    if (stop && visitedStops.includes(stop)) return [];
    const reason = stop
      ? getUnscheduledReason(problem, getOrigin(stop), stop)
      : STATUS_LABELS[getAvailability(exhibition, date).status];
    return [{ exhibitionId: exhibition.id, reason }];
  });
}

/**
 * The best route: most must-see stops, then most stops, then fewest minutes, then fewest meters.
 * The result does not depend on the order of `exhibitions`.
 */
export function planRoute(
  options: DayOptions,
  exhibitions: readonly PlannerExhibition[],
): RoutePlan {
  // Ties go to the route that is found first, so the search needs a canonical order.
  const sortedExhibitions = [...exhibitions].sort((a, b) => (a.id < b.id ? -1 : 1));
  const problem = createProblem(options, sortedExhibitions);
  const optimalRoute = findOptimalRoute(problem, findHeuristicRoute(problem));
  // Simulating the order again places the break exactly as scheduleRoute does on reopening.
  const route = simulateOrder(problem, getVisitedStops(optimalRoute));
  const unscheduledStops = getUnscheduledStops(
    options.date,
    sortedExhibitions,
    problem,
    route,
    () => createInitialState(problem),
  );
  return createRoutePlan(problem, route, unscheduledStops);
}

/** The times for `exhibitions` in the given order. A stop that does not fit is skipped. */
export function scheduleRoute(
  options: DayOptions,
  exhibitions: readonly PlannerExhibition[],
): RoutePlan {
  const problem = createProblem(options, exhibitions);
  const route = simulateOrder(problem, problem.stops);
  const unscheduledStops = getUnscheduledStops(options.date, exhibitions, problem, route, (stop) =>
    getStateBefore(route, stop),
  );
  return createRoutePlan(problem, route, unscheduledStops);
}
