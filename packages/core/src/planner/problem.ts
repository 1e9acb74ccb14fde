// The planner's numeric model of a day. Every time is in minutes after midnight.
import { getAvailability, type Hours } from '../availability';
import { MINUTES_PER_DAY, parseTime } from '../dates';
import { type Coordinates, estimateLeg, type Leg } from '../geo';
import { MAX_ROUTE_STOPS } from '../limits';
import type { DayOptions, PlannerExhibition } from './types';

/** The start point or a stop. */
export interface Location extends Coordinates {
  /** The position in `Problem.stops`; for the start point, the stop count. */
  index: number;
  /** The walk to each stop, by stop index. */
  edges: Edge[];
  /** The same edges, shortest first. */
  edgesByDistance: Edge[];
}

export interface Edge {
  stop: Stop;
  leg: Leg;
}

export interface Stop extends Location {
  /** `1 << index`, for bit masks of stops. */
  bit: number;
  exhibitionId: string;
  visitMinutes: number;
  /** What a route gains by including the stop. */
  weight: number;
  openTime: number;
  closeTime: number;
  lastAdmissionTime: number;
  entryTime: number | null;
  /** The range in which the visit can start; empty when `latestStart < earliestStart`. */
  earliestStart: number;
  latestStart: number;
  /** `latestStart + visitMinutes`. */
  deadline: number;
}

export interface BreakWindow {
  durationMinutes: number;
  earliestStart: number;
  latestStart: number;
}

export interface Problem {
  /** The exhibitions that are open on the date, in input order. */
  stops: Stop[];
  start: Location;
  startTime: number;
  finishTime: number;
  /** `null` when no break was requested or its window ends before `startTime`. */
  breakWindow: BreakWindow | null;
}

/** One must-see stop outweighs all other stops together. */
export const MUST_SEE_WEIGHT = MAX_ROUTE_STOPS + 1;

function getFinishTime(options: DayOptions): number {
  return options.finishTime ? parseTime(options.finishTime) : MINUTES_PER_DAY;
}

function createStop(
  options: DayOptions,
  exhibition: PlannerExhibition,
  hours: Hours,
  index: number,
): Stop {
  const stopOptions = options.stopOptions?.find((entry) => entry.exhibitionId === exhibition.id);
  const visitMinutes = stopOptions?.visitMinutes ?? options.visitMinutes;
  const entryTime = stopOptions?.entryTime ? parseTime(stopOptions.entryTime) : null;
  const openTime = parseTime(hours[0]);
  const closeTime = parseTime(hours[1]);
  const lastAdmissionTime = closeTime - exhibition.hall.lastAdmissionMinutes;
  const latestEnd = Math.min(closeTime, getFinishTime(options));
  const latestStart = Math.min(latestEnd - visitMinutes, lastAdmissionTime, entryTime ?? closeTime);
  return {
    lat: exhibition.hall.lat,
    lng: exhibition.hall.lng,
    index,
    edges: [],
    edgesByDistance: [],
    bit: 1 << index,
    exhibitionId: exhibition.id,
    visitMinutes,
    weight: stopOptions?.isMustSee ? MUST_SEE_WEIGHT : 1,
    openTime,
    closeTime,
    lastAdmissionTime,
    entryTime,
    earliestStart: Math.max(openTime, entryTime ?? openTime),
    latestStart,
    deadline: latestStart + visitMinutes,
  };
}

function createBreakWindow({ breakOptions, startTime }: DayOptions): BreakWindow | null {
  if (!breakOptions || breakOptions.latestStartTime < startTime) return null;
  return {
    durationMinutes: breakOptions.durationMinutes,
    earliestStart: parseTime(breakOptions.earliestStartTime),
    latestStart: parseTime(breakOptions.latestStartTime),
  };
}

export function getLeg(from: Location, to: Stop): Leg {
  const edge = from.edges[to.index];
  if (!edge) throw new RangeError(`No edge from location ${from.index} to stop ${to.index}`);
  return edge.leg;
}

export function createProblem(
  options: DayOptions,
  exhibitions: readonly PlannerExhibition[],
): Problem {
  if (exhibitions.length > MAX_ROUTE_STOPS) {
    throw new RangeError(
      `exhibitions.length must be at most ${MAX_ROUTE_STOPS}, received ${exhibitions.length}`,
    );
  }
  const stops: Stop[] = [];
  for (const exhibition of exhibitions) {
    const { hours } = getAvailability(exhibition, options.date);
    if (hours) stops.push(createStop(options, exhibition, hours, stops.length));
  }
  const { lat, lng } = options.startPoint;
  const start: Location = { lat, lng, index: stops.length, edges: [], edgesByDistance: [] };
  for (const location of [start, ...stops]) {
    location.edges = stops.map((stop) => ({ stop, leg: estimateLeg(location, stop) }));
    location.edgesByDistance = [...location.edges].sort(
      (a, b) => a.leg.legMeters - b.leg.legMeters,
    );
  }
  return {
    stops,
    start,
    startTime: parseTime(options.startTime),
    finishTime: getFinishTime(options),
    breakWindow: createBreakWindow(options),
  };
}
