import { NEARBY_RADIUS_METERS } from '@hallway/core';

import { formatDate } from '../../lib/dates';
import { formatCount, formatDistance } from '../../lib/format';
import type { SearchArea } from './searchArea';
import type { NearbySearch } from './useNearbySearch';

const RADIUS_TEXT = formatDistance(NEARBY_RADIUS_METERS);

export interface PanelSummary {
  status: 'loading' | 'failed' | 'empty' | 'loaded';
  title: string;
  subtitle?: string;
}

type SummaryInput = Pick<
  NearbySearch,
  | 'area'
  | 'date'
  | 'exhibitions'
  | 'error'
  | 'isFetching'
  | 'isLocating'
  | 'isOffline'
  | 'isTruncated'
>;

/** "today" or "on Mon 18 Jan" */
export function formatDay(date: string | undefined): string {
  return date ? `on ${formatDate(date)}` : 'today';
}

function getAreaTitles(area: SearchArea | null): { title: string; emptyTitle: string } {
  switch (area?.kind) {
    case 'nearby':
      return { title: `Within ${RADIUS_TEXT}`, emptyTitle: `No exhibitions within ${RADIUS_TEXT}` };
    case 'district':
      return { title: area.district.label, emptyTitle: `No exhibitions in ${area.district.label}` };
    case 'bounds':
      return { title: 'In this area', emptyTitle: 'No exhibitions in this area' };
    case undefined:
      return { title: 'Nearby', emptyTitle: 'Explore the map' };
  }
}

/** "No exhibitions" is said only of a search that succeeded. */
export function getPanelSummary(search: SummaryInput): PanelSummary {
  const { area, date, exhibitions, error, isFetching, isLocating, isOffline, isTruncated } = search;
  const count = exhibitions.length;
  const { title, emptyTitle } = getAreaTitles(area);
  if (isOffline) {
    return count > 0
      ? {
          status: 'loaded',
          title: 'Saved',
          subtitle: `${formatCount(count, 'exhibition')} on this phone`,
        }
      : { status: 'failed', title: 'You’re offline' };
  }
  if (count > 0) {
    const countText = isTruncated ? `${count}+ exhibitions` : formatCount(count, 'exhibition');
    return {
      status: 'loaded',
      title,
      subtitle: `${countText} open ${formatDay(date).toLowerCase()}`,
    };
  }
  if (isFetching) {
    const subtitle = isLocating ? 'finding your location…' : 'looking for exhibitions…';
    return { status: 'loading', title, subtitle };
  }
  return error
    ? { status: 'failed', title: 'Couldn’t load exhibitions' }
    : { status: 'empty', title: emptyTitle };
}
