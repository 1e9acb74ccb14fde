import { type DayOptions, scheduleRoute, type StopOptions } from '@hallway/core';

import type { Exhibition, Route } from '../../api/types';

type RouteSchedule = Omit<Route, 'id' | 'name' | 'createdAt' | 'updatedAt'>;

export function getDayOptions(route: Route): DayOptions {
  const { date, startTime, startPoint, visitMinutes, stopOptions, finishTime, breakOptions } =
    route;
  return { date, startTime, startPoint, visitMinutes, stopOptions, finishTime, breakOptions };
}

export function filterStopOptions(
  allStopOptions: readonly StopOptions[] | undefined,
  exhibitions: readonly { id: string }[],
): StopOptions[] {
  return (allStopOptions ?? []).filter(({ exhibitionId }) =>
    exhibitions.some(({ id }) => id === exhibitionId),
  );
}

/**
 * Copies only the fields that the server accepts, and sets each optional one, so that a PATCH
 * clears what `options` leaves out.
 */
export function getPlanRequest(options: DayOptions, exhibitions: readonly Exhibition[]) {
  const { lat, lng, label } = options.startPoint;
  const exhibitionIds = exhibitions.map((exhibition) => exhibition.id);
  return {
    date: options.date,
    startTime: options.startTime,
    startPoint: { lat, lng, label },
    visitMinutes: options.visitMinutes,
    exhibitionIds,
    stopOptions: filterStopOptions(options.stopOptions, exhibitions),
    finishTime: options.finishTime ?? null,
    breakOptions: options.breakOptions ?? null,
  };
}

/** Computes the fields that the server stores for `exhibitions` visited in the given order. */
export function getRouteSchedule(
  options: DayOptions,
  exhibitions: readonly Exhibition[],
): RouteSchedule {
  const planRequest = getPlanRequest(options, exhibitions);
  const { stops, totalMinutes } = scheduleRoute(planRequest, exhibitions);
  const titlesById = new Map(exhibitions.map(({ id, title }) => [id, title]));
  return {
    ...planRequest,
    stops: stops.map(({ exhibitionId, arrive, legMinutes, legMeters }) => ({
      exhibitionId,
      title: titlesById.get(exhibitionId) ?? '',
      arrive,
      legMinutes,
      legMeters,
    })),
    totalMinutes,
    exhibitions: [...exhibitions],
  };
}
