import type { WeeklyHours } from '@hallway/core';

import type { ArtistSummary, EditorExhibition, ExhibitionInput } from '../../../api/types';
import { type FormDefinition, toNullableText } from '../form/formDefinition';

/** `hallId` and the dates are empty strings until they are chosen. */
export interface ExhibitionValues {
  title: string;
  hallId: string;
  artists: ArtistSummary[];
  startDate: string;
  endDate: string;
  hoursOverride: WeeklyHours | null;
  extraClosedDates: string[];
  posterUrl: string;
  description: string;
  admissionText: string;
  bookingUrl: string;
  isReservationRequired: boolean;
  published: boolean;
}

function toExhibitionValues(exhibition: Partial<EditorExhibition> = {}): ExhibitionValues {
  return {
    title: exhibition.title ?? '',
    hallId: exhibition.hallId ?? '',
    artists: exhibition.artists ?? [],
    startDate: exhibition.startDate ?? '',
    endDate: exhibition.endDate ?? '',
    hoursOverride: exhibition.hoursOverride ?? null,
    extraClosedDates: exhibition.extraClosedDates ?? [],
    posterUrl: exhibition.posterUrl ?? '',
    description: exhibition.description ?? '',
    admissionText: exhibition.admissionText ?? '',
    bookingUrl: exhibition.bookingUrl ?? '',
    isReservationRequired: exhibition.isReservationRequired ?? false,
    published: exhibition.published ?? false,
  };
}

/** A copy starts as a draft, so that saving it unchanged notifies nobody. */
export function toDuplicateValues(source: EditorExhibition): ExhibitionValues {
  return { ...toExhibitionValues(source), published: false };
}

export function getArtistIds(artists: readonly ArtistSummary[]): string[] {
  return artists.map((artist) => artist.id);
}

export function toExhibitionInput({ artists, ...values }: ExhibitionValues): ExhibitionInput {
  return {
    ...values,
    artistIds: getArtistIds(artists),
    posterUrl: toNullableText(values.posterUrl),
    admissionText: toNullableText(values.admissionText),
    bookingUrl: toNullableText(values.bookingUrl),
  };
}

export const EXHIBITION_FORM: FormDefinition<EditorExhibition, ExhibitionValues> = {
  noun: 'exhibition',
  fieldLabels: {
    title: 'title',
    hallId: 'hall',
    artists: 'artists',
    startDate: 'start date',
    endDate: 'end date',
    published: 'publishing',
    posterUrl: 'poster link',
    description: 'description',
    admissionText: 'admission',
    bookingUrl: 'booking link',
    isReservationRequired: 'reservation',
    extraClosedDates: 'extra closed dates',
    hoursOverride: 'opening hours',
  },
  serverFieldNames: { artistIds: 'artists' },
  toValues: toExhibitionValues,
};
