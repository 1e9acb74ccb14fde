import { getAvailability } from '@hallway/core';

import type { Hall, PlacedHall } from '../halls/dto/hall.dto';
import { HALL_COLUMNS } from '../halls/hall-columns';
import type { Exhibition } from './dto/exhibition.dto';

export interface ExhibitionRow<HallType extends Hall = PlacedHall> extends Omit<
  Exhibition,
  'hall' | 'artistIds' | 'availability'
> {
  hall: HallType;
  /** Today in the hall's time zone. */
  localDate: string;
}

/** The fields of an ExhibitionRow, from `exhibition e` and `hall h`. */
export const EXHIBITION_COLUMNS = `
  e.id, e.title, e.hall_id AS "hallId", e.start_date AS "startDate", e.end_date AS "endDate",
  e.hours_override AS "hoursOverride", e.extra_closed_dates AS "extraClosedDates",
  e.poster_url AS "posterUrl", e.description, e.admission_text AS "admissionText",
  e.booking_url AS "bookingUrl", e.is_reservation_required AS "isReservationRequired",
  e.published, to_iso_string(e.published_at) AS "publishedAt",
  to_iso_string(e.updated_at) AS "updatedAt", get_local_date(h.time_zone) AS "localDate",
  e.artists, (SELECT to_json(hall_fields) FROM (SELECT ${HALL_COLUMNS}) hall_fields) AS hall`;

export const EXHIBITION_TABLES = 'exhibition e JOIN hall h ON h.id = e.hall_id';

/** A condition on `exhibition e` and `hall h`. */
export const IS_CURRENT_OR_UPCOMING = 'e.published AND e.end_date >= get_local_date(h.time_zone)';

/** Names each field, so `row` may have further columns. */
export function toExhibition<HallType extends Hall>(
  row: ExhibitionRow<HallType>,
  date?: string,
): Omit<Exhibition, 'hall'> & { hall: HallType } {
  return {
    id: row.id,
    title: row.title,
    hallId: row.hallId,
    startDate: row.startDate,
    endDate: row.endDate,
    hoursOverride: row.hoursOverride,
    extraClosedDates: row.extraClosedDates,
    posterUrl: row.posterUrl,
    description: row.description,
    admissionText: row.admissionText,
    bookingUrl: row.bookingUrl,
    isReservationRequired: row.isReservationRequired,
    published: row.published,
    publishedAt: row.publishedAt,
    updatedAt: row.updatedAt,
    hall: row.hall,
    artists: row.artists,
    artistIds: row.artists.map((artist) => artist.id),
    availability: getAvailability(row, date ?? row.localDate),
  };
}
