import { getAvailability } from '@hallway/core';

import type { Exhibition, FeedItem, Route, SavedExhibition } from '../../api/types';
import { getLocalDateTime } from '../../lib/dates';
import { canFitVisit, isRouteOver } from '../../lib/routeSchedule';
import { getEndingTag } from '../../lib/statusTags';

export function getGreeting(time: string): string {
  if (time >= '05:00' && time < '12:00') {
    return 'Good morning';
  }
  return time >= '12:00' && time < '18:00' ? 'Good afternoon' : 'Good evening';
}

/** The name of the followed artist or hall that put `item` in the feed. */
export function getFeedReason({ reason, targetId, exhibition }: FeedItem): string {
  const artist = reason === 'artist' && exhibition.artists.find(({ id }) => id === targetId);
  return artist ? artist.name : exhibition.hall.name;
}

function getHallDate(exhibition: Exhibition, nowMs: number): string {
  return getLocalDateTime(nowMs, exhibition.hall.timeZone).date;
}

/** Saved exhibitions that the user has not visited, those ending soonest first. */
export function getSavedSuggestions(saved: readonly SavedExhibition[], nowMs: number) {
  const unvisited = saved
    .filter(({ visitedAt }) => visitedAt === null)
    .map(({ exhibition }) => exhibition)
    .sort((a, b) => Number(a.endDate > b.endDate) - Number(a.endDate < b.endDate));
  return {
    openToday: unvisited.filter(
      (exhibition) => getAvailability(exhibition, getHallDate(exhibition, nowMs)).status === 'open',
    ),
    endingSoon: unvisited.flatMap((exhibition) => {
      const tag = getEndingTag(exhibition.endDate, getHallDate(exhibition, nowMs));
      return exhibition.published && tag ? { exhibition, subtitle: exhibition.hall.name, tag } : [];
    }),
  };
}

/** The label matches the builder's default date. */
export function getPlanLabel(openToday: readonly Exhibition[], nowMs: number): string {
  const canVisitToday = openToday.some((exhibition) => {
    const hallNow = getLocalDateTime(nowMs, exhibition.hall.timeZone);
    return canFitVisit(exhibition, hallNow.date, hallNow);
  });
  return canVisitToday ? 'Build today’s route' : 'Plan tomorrow';
}

export function findNextRoute(
  routes: readonly Route[],
  savesById: Readonly<Record<string, SavedExhibition>>,
  nowMs: number,
): Route | undefined {
  const getStart = ({ date, startTime }: Route) => `${date} ${startTime}`;
  return routes
    .filter((route) => !isRouteOver(route, savesById, nowMs))
    .sort((a, b) => getStart(a).localeCompare(getStart(b)))[0];
}
