import {
  type Coordinates,
  getAvailability,
  getDistanceMeters,
  getTimeZoneConflict,
  MAX_ROUTE_STOPS,
} from '@hallway/core';

import type { Exhibition } from '../../../api/types';
import { formatDate, type LocalDateTime } from '../../../lib/dates';
import { getStatusTag } from '../../../lib/statusTags';

export const STOP_LIMIT_MESSAGE = `A route has at most ${MAX_ROUTE_STOPS} stops. Deselect one to add another.`;

/** Returns the current date and time in a time zone. */
export type LocalClock = (timeZone: string) => LocalDateTime;

/** Open on `date`, and still admitting visitors if that is the hall's current date. */
export function isVisitable(exhibition: Exhibition, date: string, getNow: LocalClock): boolean {
  const hallNow = getNow(exhibition.hall.timeZone);
  if (date !== hallNow.date) {
    return date > hallNow.date && getAvailability(exhibition, date).status === 'open';
  }
  return getStatusTag(exhibition, date, hallNow).tone === 'positive';
}

/** Adds `additions` in order, up to the first one that the route cannot take. */
export function addToSelection(
  selected: readonly Exhibition[],
  additions: readonly Exhibition[],
): { selected: Exhibition[]; refusal: string | null } {
  const result = [...selected];
  for (const exhibition of additions.filter((addition) => !selected.includes(addition))) {
    const refusal =
      result.length >= MAX_ROUTE_STOPS
        ? STOP_LIMIT_MESSAGE
        : getTimeZoneConflict([...result, exhibition]);
    if (refusal !== null) {
      return { selected: result, refusal };
    }
    result.push(exhibition);
  }
  return { selected: result, refusal: null };
}

/**
 * The exhibitions of one region, those ending soonest first, up to the stop limit. The region is
 * the nearest to `position`, or without a position the one with the most exhibitions.
 */
export function getPreselection(
  exhibitions: readonly Exhibition[],
  position: Coordinates | null,
): Exhibition[] {
  const regionCounts = new Map<string, number>();
  for (const { hall } of exhibitions) {
    regionCounts.set(hall.region, (regionCounts.get(hall.region) ?? 0) + 1);
  }
  const getRank = ({ hall }: Exhibition) =>
    position ? getDistanceMeters(position, hall) : -(regionCounts.get(hall.region) ?? 0);
  const bestHall = [...exhibitions].sort((a, b) => getRank(a) - getRank(b))[0]?.hall;
  return exhibitions
    .filter(({ hall }) => hall.region === bestHall?.region && hall.timeZone === bestHall.timeZone)
    .sort((a, b) => a.endDate.localeCompare(b.endDate))
    .slice(0, MAX_ROUTE_STOPS);
}

export function getDeselectionNotice(
  deselected: readonly Exhibition[],
  date: string,
): string | null {
  if (deselected.length === 0) {
    return null;
  }
  const titles = deselected.map(({ title }) => `“${title}”`).join(', ');
  return `Deselected ${titles}: not open on ${formatDate(date)}.`;
}
