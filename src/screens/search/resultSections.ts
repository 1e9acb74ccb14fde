import { MAX_SEARCH_RESULT_COUNT } from '@hallway/core';

import type { Artist, Exhibition, PlacedHall, SearchResults } from '../../api/types';

const COLLAPSED_ROW_COUNT = 4;

export type SearchResult =
  | { type: 'exhibition'; record: Exhibition }
  | { type: 'artist'; record: Artist }
  | { type: 'hall'; record: PlacedHall };

export interface ResultSection {
  key: string;
  title: string;
  data: SearchResult[];
  totalCount: number;
}

/** Omits empty sections. Among several, each is collapsed, so that none pushes the others away. */
export function getResultSections(
  { exhibitions, artists, halls }: SearchResults,
  expandedKeys: readonly string[],
): ResultSection[] {
  const resultsByTitle: Record<string, SearchResult[]> = {
    Exhibitions: exhibitions.map((record) => ({ type: 'exhibition', record })),
    Artists: artists.map((record) => ({ type: 'artist', record })),
    Halls: halls.map((record) => ({ type: 'hall', record })),
  };
  const entries = Object.entries(resultsByTitle).filter(([, results]) => results.length > 0);
  return entries.map(([title, results]) => {
    const isExpanded = entries.length === 1 || expandedKeys.includes(title);
    const data = isExpanded ? results : results.slice(0, COLLAPSED_ROW_COUNT);
    return { key: title, title, data, totalCount: results.length };
  });
}

/** At the server's limit, more records may match than were returned. */
export function formatResultCount(resultCount: number): string {
  return resultCount < MAX_SEARCH_RESULT_COUNT ? `${resultCount} found` : `first ${resultCount}`;
}
