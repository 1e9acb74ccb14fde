import {
  addDays,
  DEFAULT_START_TIME,
  formatTime,
  MINUTES_PER_DAY,
  parseTime,
  type StartPoint,
} from '@hallway/core';

import type { Exhibition, PlacedHall } from '../../../api/types';
import type { UserLocation } from '../../../hooks/useUserLocation';
import type { LocalDateTime } from '../../../lib/dates';
import { canFitVisit } from '../../../lib/routeSchedule';
import {
  getHallStartPoint,
  getPositionStartPoint,
  isNearAnyHall,
  MAX_START_DISTANCE_METERS,
} from '../startPoint';
import { isVisitable, type LocalClock } from './selection';

const START_TIME_STEP_MINUTES = 5;

/** A value, with the explanation that the visitor reads when it is not the one they expect. */
export interface Resolved<Value> {
  value: Value;
  notice: string | null;
}

/** Null leaves the choice to `resolveStartPoint`. */
export type StartChoice = StartPoint | 'currentLocation' | null;

/** The device's date, or an earlier one on which a hall in another time zone is still open. */
export function getMinimumDate(
  exhibitions: readonly Exhibition[],
  today: string,
  getNow: LocalClock,
): string {
  return exhibitions.reduce((minimumDate, exhibition) => {
    const hallDate = getNow(exhibition.hall.timeZone).date;
    const isEarlier = hallDate < minimumDate && isVisitable(exhibition, hallDate, getNow);
    return isEarlier ? hallDate : minimumDate;
  }, today);
}

/** `today` is the device's date. Without a `requestedDate`, each hall's own date counts as today. */
export function resolveDate(
  requestedDate: string | undefined,
  exhibitions: readonly Exhibition[],
  today: string,
  getNow: LocalClock,
): Resolved<string> {
  if (requestedDate !== undefined && requestedDate > today) {
    return { value: requestedDate, notice: null };
  }
  const hallDates = exhibitions.flatMap((exhibition) => {
    const hallNow = getNow(exhibition.hall.timeZone);
    return canFitVisit(exhibition, hallNow.date, hallNow) ? hallNow.date : [];
  });
  const [hallDate] = hallDates;
  if (hallDate !== undefined && requestedDate !== today && !hallDates.includes(today)) {
    return { value: hallDate, notice: null };
  }
  if (
    exhibitions.some((exhibition) =>
      canFitVisit(exhibition, today, getNow(exhibition.hall.timeZone)),
    )
  ) {
    return { value: today, notice: null };
  }
  return {
    value: addDays(today, 1),
    notice: 'Nothing in your list can still be visited today, so this route is for tomorrow.',
  };
}

export function resolveStartTime(
  pickedTime: string | null,
  date: string,
  hallNow: LocalDateTime,
): Resolved<string> {
  const requestedTime = pickedTime ?? DEFAULT_START_TIME;
  if (date !== hallNow.date || requestedTime >= hallNow.time) {
    return { value: requestedTime, notice: null };
  }
  const stepCount = Math.ceil(parseTime(hallNow.time) / START_TIME_STEP_MINUTES);
  const value = formatTime(Math.min(stepCount * START_TIME_STEP_MINUTES, MINUTES_PER_DAY - 1));
  const notice = pickedTime && `${pickedTime} has passed, so the route starts at ${value}.`;
  return { value, notice };
}

const FALLBACK_REASONS: Record<UserLocation['status'], string> = {
  available: `You are more than ${MAX_START_DISTANCE_METERS / 1000} km away`,
  pending: 'Your location isn’t known yet',
  denied: 'Location is off',
  timedOut: 'Your location couldn’t be found',
};

/** The value is null only with neither a position nor a selected hall. */
export function resolveStartPoint(
  choice: StartChoice,
  location: UserLocation,
  selectedHalls: readonly PlacedHall[],
): Resolved<StartPoint | null> {
  if (choice !== null && choice !== 'currentLocation') {
    return { value: choice, notice: null };
  }
  const [firstHall] = selectedHalls;
  if (
    location.status === 'available' &&
    (choice !== null || !firstHall || isNearAnyHall(location.position, selectedHalls))
  ) {
    return { value: getPositionStartPoint(location.position), notice: null };
  }
  if (!firstHall) {
    return { value: null, notice: null };
  }
  return {
    value: getHallStartPoint(firstHall),
    notice: `${FALLBACK_REASONS[location.status]}, so the route starts at ${firstHall.name}.`,
  };
}
