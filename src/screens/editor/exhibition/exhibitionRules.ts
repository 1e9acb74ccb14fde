import {
  MAX_ARTISTS_PER_EXHIBITION,
  validateArtistIds,
  validateEndDate,
  validateHallForPublishing,
} from '@hallway/core';

import type { ArtistSummary, Hall } from '../../../api/types';
import { type ExhibitionValues, getArtistIds } from './exhibitionValues';

export const TITLE_REQUIRED_MESSAGE = 'Enter a title';

export type RequiredValues = Pick<
  ExhibitionValues,
  'title' | 'hallId' | 'artists' | 'startDate' | 'endDate'
>;

/** `hall` is undefined while it loads, which leaves the coordinates to the server's check. */
export function validateHall(hallId: string, hall: Hall | undefined, isPublished: boolean) {
  if (hallId === '') return 'Choose a hall';
  return isPublished && hall ? validateHallForPublishing(hall) : null;
}

export function validateArtists(artists: readonly ArtistSummary[]): string | null {
  return artists.length > MAX_ARTISTS_PER_EXHIBITION
    ? `Use at most ${MAX_ARTISTS_PER_EXHIBITION} artists`
    : validateArtistIds(getArtistIds(artists));
}

export function validateStartDateField(startDate: string): string | null {
  return startDate === '' ? 'Choose a start date' : null;
}

export function validateEndDateField(
  endDate: string,
  { startDate }: RequiredValues,
): string | null {
  return endDate === '' ? 'Choose an end date' : validateEndDate(startDate, endDate);
}

export function getPublishBlockers(values: RequiredValues, hall: Hall | undefined): string[] {
  return [
    values.title.trim() === '' ? TITLE_REQUIRED_MESSAGE : null,
    validateHall(values.hallId, hall, true),
    validateArtists(values.artists),
    validateStartDateField(values.startDate),
    validateEndDateField(values.endDate, values),
  ].filter((message) => message !== null);
}
