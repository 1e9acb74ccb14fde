import {
  MAX_ARTISTS_PER_EXHIBITION,
  validateArtistIds,
  validateEndDate,
  validateHallForPublishing,
} from '@hallway/core';

import type { ArtistSummary, Hall } from '../../../api/types';
import { formatCount } from '../../../lib/format';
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

export function validateFirstDay(startDate: string): string | null {
  return startDate === '' ? 'Choose a start date' : null;
}

export function validateLastDay(endDate: string, { startDate }: RequiredValues): string | null {
  return endDate === '' ? 'Choose an end date' : validateEndDate(startDate, endDate);
}

export function getPublishBlockers(values: RequiredValues, hall: Hall | undefined): string[] {
  return [
    values.title.trim() === '' ? TITLE_REQUIRED_MESSAGE : null,
    validateHall(values.hallId, hall, true),
    validateArtists(values.artists),
    validateFirstDay(values.startDate),
    validateLastDay(values.endDate, values),
  ].filter((message) => message !== null);
}

export interface PublishState {
  isPublished: boolean;
  /** Whether the saved version is published. */
  wasPublished: boolean;
  hasEnded: boolean;
  /** Followers who have not been told yet. Undefined while unknown. */
  followerCount: number | undefined;
}

/** What saving does, with the Publish toggle in its current position. */
export function describePublishing(state: PublishState): string {
  const { isPublished, wasPublished, hasEnded, followerCount } = state;
  if (wasPublished && !isPublished) {
    return 'Saving takes it off the map. Visitors who saved it will see that it’s no longer listed.';
  }
  if (hasEnded) return 'It has already ended, so no one will be told.';
  if (wasPublished) {
    return followerCount
      ? `It’s live. ${formatCount(followerCount, 'more follower')} will be told when you save.`
      : 'It’s live. Visitors see your changes when you save.';
  }
  if (followerCount === 0)
    return 'There are no followers to tell. Visitors will find it on the map.';
  const audience =
    followerCount === undefined ? 'Followers' : formatCount(followerCount, 'follower');
  return `${audience} will be told when you ${isPublished ? 'save' : 'publish'}.`;
}
