import {
  MAX_BREAK_MINUTES,
  MAX_VISIT_MINUTES,
  MIN_BREAK_MINUTES,
  MIN_VISIT_MINUTES,
} from '../limits';
import type { BreakOptions, DayOptions, StopOptions } from './types';

/** The message that the visitor reads, for each invalid field. */
type DayOptionsErrors = Partial<
  Record<'visitMinutes' | 'stopOptions' | 'finishTime' | 'breakOptions', string>
>;

function isIntegerInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

function validateVisitMinutes(visitMinutes: number): string | null {
  return isIntegerInRange(visitMinutes, MIN_VISIT_MINUTES, MAX_VISIT_MINUTES)
    ? null
    : `A visit lasts ${MIN_VISIT_MINUTES} to ${MAX_VISIT_MINUTES} minutes`;
}

function validateStopOptions(stopOptions: readonly StopOptions[]): string | null {
  if (new Set(stopOptions.map(({ exhibitionId }) => exhibitionId)).size < stopOptions.length) {
    return 'A stop can have only one set of options';
  }
  const messages = stopOptions.map(({ visitMinutes }) =>
    typeof visitMinutes === 'number' ? validateVisitMinutes(visitMinutes) : null,
  );
  return messages.find((message) => message !== null) ?? null;
}

function validateFinishTime(startTime: string, finishTime: string): string | null {
  return finishTime > startTime ? null : `Pick a finish time after your ${startTime} start`;
}

function validateBreakOptions(breakOptions: BreakOptions): string | null {
  if (!isIntegerInRange(breakOptions.durationMinutes, MIN_BREAK_MINUTES, MAX_BREAK_MINUTES)) {
    return `A break lasts ${MIN_BREAK_MINUTES} to ${MAX_BREAK_MINUTES} minutes`;
  }
  return breakOptions.latestStartTime < breakOptions.earliestStartTime
    ? `The break’s latest start can’t be before ${breakOptions.earliestStartTime}`
    : null;
}

/** Checks ranges and the order of times, which must already be `HH:mm`. Valid options give `{}`. */
export function validateDayOptions(
  options: Omit<DayOptions, 'date' | 'startPoint'>,
): DayOptionsErrors {
  const { startTime, visitMinutes, stopOptions, finishTime, breakOptions } = options;
  const messages = {
    visitMinutes: validateVisitMinutes(visitMinutes),
    stopOptions: stopOptions && validateStopOptions(stopOptions),
    finishTime: finishTime && validateFinishTime(startTime, finishTime),
    breakOptions: breakOptions && validateBreakOptions(breakOptions),
  };
  return Object.fromEntries(Object.entries(messages).filter(([, message]) => message));
}

/** A route has one clock, so its halls must share a time zone. Returns the visitor's message. */
export function getTimeZoneConflict(
  exhibitions: readonly { hall: { name: string; timeZone: string } }[],
): string | null {
  const [firstHall, ...halls] = exhibitions.map(({ hall }) => hall);
  if (!firstHall) return null;
  const otherHall = halls.find(({ timeZone }) => timeZone !== firstHall.timeZone);
  if (!otherHall) return null;
  return `${firstHall.name} and ${otherHall.name} are in different time zones, so they can’t share a route`;
}
