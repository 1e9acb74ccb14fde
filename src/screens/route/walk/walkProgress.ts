import {
  type Coordinates,
  type DayOptions,
  estimateLeg,
  formatTime,
  getDistanceMeters,
  type Leg,
  parseTime,
  type PlannedStop,
  planRoute,
  type RoutePlan,
  scheduleRoute,
} from '@hallway/core';

import type { Exhibition } from '../../../api/types';
import type { Checkpoint, Walk } from '../../../store/walk/walkSchema';
import type { WalkPlan } from '../../../store/walk/walkSlice';
import { getHallStartPoint, getPositionStartPoint } from '../startPoint';
import { getStopOptions, upsertStopOptions } from '../stopOptions';

/** Wide enough for a large hall, and for the drift of a position indoors. */
const ARRIVAL_RADIUS_METERS = 80;

export interface WalkSituation {
  walk: Walk;
  nextExhibition: Exhibition;
  laterExhibitions: Exhibition[];
  position: Coordinates | null;
  /** `HH:mm` in the halls' time zone. */
  time: string;
}

export interface WalkProgress {
  /** Where and when the projection starts. */
  origin: Checkpoint;
  /** From `origin` to the next stop. */
  leg: Leg;
  hasArrived: boolean;
  /** Null unless the break is the current step. */
  breakEndTime: string | null;
  /** Negative when the visitor is ahead of the plan. */
  delayMinutes: number;
  /** The rest of the day in the current order. Its unscheduled stops no longer fit. */
  projection: RoutePlan;
}

function isAtHall(point: Coordinates, { hall }: Exhibition): boolean {
  return getDistanceMeters(point, hall) <= ARRIVAL_RADIUS_METERS;
}

function getLaterTime(time: string, otherTime: string): string {
  return time > otherTime ? time : otherTime;
}

function getBreakEndTime({ walk, nextExhibition }: WalkSituation): string | null {
  const { breakOptions } = walk.options;
  if (!breakOptions || walk.exhibitionIdAfterBreak !== nextExhibition.id) {
    return null;
  }
  const startTime = getLaterTime(walk.checkpoint.time, breakOptions.earliestStartTime);
  return formatTime(parseTime(startTime) + breakOptions.durationMinutes);
}

/** The checkpoint to record when the position has just entered or left the next stop's hall. */
export function getNewCheckpoint(situation: WalkSituation): Checkpoint | null {
  const { walk, nextExhibition, position, time } = situation;
  if (!position || getBreakEndTime(situation) !== null) {
    return null;
  }
  const hasArrived = isAtHall(position, nextExhibition);
  if (hasArrived === isAtHall(walk.checkpoint.point, nextExhibition)) {
    return null;
  }
  const point = hasArrived
    ? getHallStartPoint(nextExhibition.hall)
    : getPositionStartPoint(position);
  return { point, time };
}

/** A visit counts from the arrival. With no position, the visitor is assumed to be on the way. */
function getOrigin(situation: WalkSituation): Checkpoint {
  const { walk, nextExhibition, position, time } = situation;
  const point = position ? getPositionStartPoint(position) : walk.checkpoint.point;
  const breakEndTime = getBreakEndTime(situation);
  if (breakEndTime !== null) {
    return { point, time: getLaterTime(time, breakEndTime) };
  }
  const isEnRoute = position !== null && !isAtHall(position, nextExhibition);
  return isEnRoute ? { point, time } : (getNewCheckpoint(situation) ?? walk.checkpoint);
}

function getOptionsFrom(origin: Checkpoint, situation: WalkSituation): DayOptions {
  const { options } = situation.walk;
  // During the break, `origin.time` is already its end.
  const breakOptions = getBreakEndTime(situation) === null ? options.breakOptions : null;
  return { ...options, breakOptions, startPoint: origin.point, startTime: origin.time };
}

/** A visit that is not marked as visited lasts at least until now. Null if it does not fit. */
function projectNextVisit(options: DayOptions, situation: WalkSituation): PlannedStop | null {
  const { stops } = scheduleRoute({ ...options, breakOptions: null }, [situation.nextExhibition]);
  const [visit] = stops;
  return visit
    ? { ...visit, departureTime: getLaterTime(visit.departureTime, situation.time) }
    : null;
}

function projectDay(options: DayOptions, situation: WalkSituation, nextVisit: PlannedStop | null) {
  const { walk, nextExhibition, laterExhibitions } = situation;
  const nextStopOptions = getStopOptions(options.stopOptions, nextExhibition.id);
  const visitMinutes = nextVisit
    ? parseTime(nextVisit.departureTime) - parseTime(nextVisit.arrive)
    : nextStopOptions.visitMinutes;
  return scheduleRoute(
    {
      ...options,
      stopOptions: upsertStopOptions(options.stopOptions, { ...nextStopOptions, visitMinutes }),
      breakOptions: walk.exhibitionIdAfterBreak === null ? null : options.breakOptions,
    },
    [nextExhibition, ...laterExhibitions],
  );
}

export function getWalkProgress(situation: WalkSituation): WalkProgress {
  const { walk, nextExhibition } = situation;
  const origin = getOrigin(situation);
  const options = getOptionsFrom(origin, situation);
  const leg = estimateLeg(origin.point, nextExhibition.hall);
  const nextVisit = projectNextVisit(options, situation);
  const plannedTimes = walk.plannedTimes[nextExhibition.id];
  const delayMinutes = nextVisit
    ? parseTime(nextVisit.departureTime) - parseTime(plannedTimes?.departureTime ?? origin.time)
    : parseTime(origin.time) + leg.legMinutes - parseTime(plannedTimes?.arrive ?? origin.time);
  return {
    origin,
    leg,
    hasArrived: isAtHall(origin.point, nextExhibition),
    breakEndTime: getBreakEndTime(situation),
    delayMinutes,
    projection: projectDay(options, situation, nextVisit),
  };
}

/** The best plan from the current position and time. A visit or break in progress is kept. */
export function replanWalk(situation: WalkSituation): WalkPlan {
  const { walk, nextExhibition, laterExhibitions, time } = situation;
  const origin = getOrigin(situation);
  const options = getOptionsFrom(origin, situation);
  const exhibitions = [nextExhibition, ...laterExhibitions];

  const breakEndTime = getBreakEndTime(situation);
  if (breakEndTime !== null) {
    const { stops } = planRoute(options, exhibitions);
    const scheduledBreak = { afterStopCount: 0, startTime: time, endTime: breakEndTime };
    return { checkpoint: walk.checkpoint, plan: { stops, scheduledBreak } };
  }

  const visit = projectNextVisit(options, situation);
  if (visit && visit.arrive < time && isAtHall(origin.point, nextExhibition)) {
    const departure = { point: getHallStartPoint(nextExhibition.hall), time: visit.departureTime };
    const rest = planRoute(getOptionsFrom(departure, situation), laterExhibitions);
    const scheduledBreak = rest.scheduledBreak && {
      ...rest.scheduledBreak,
      afterStopCount: rest.scheduledBreak.afterStopCount + 1,
    };
    return { checkpoint: origin, plan: { stops: [visit, ...rest.stops], scheduledBreak } };
  }

  const checkpoint = { point: origin.point, time };
  return { checkpoint, plan: planRoute(getOptionsFrom(checkpoint, situation), exhibitions) };
}
