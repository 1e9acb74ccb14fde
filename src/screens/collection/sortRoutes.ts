import { getDayDifference } from '@hallway/core';

/** Today's and upcoming routes first, soonest first; then past routes, most recent first. */
export function sortRoutes<Route extends { date: string }>(
  routes: readonly Route[],
  today: string,
): Route[] {
  const upcoming = routes.filter(({ date }) => date >= today);
  const past = routes.filter(({ date }) => date < today);
  return [
    ...upcoming.sort((a, b) => getDayDifference(b.date, a.date)),
    ...past.sort((a, b) => getDayDifference(a.date, b.date)),
  ];
}
