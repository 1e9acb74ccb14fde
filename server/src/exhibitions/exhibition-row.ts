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
  (SELECT to_json(hall_fields) FROM (SELECT ${HALL_COLUMNS}) hall_fields) AS hall,
  (SELECT coalesce(json_agg(json_build_object('id', a.id, 'name', a.name) ORDER BY ea.position), '[]')
   FROM exhibition_artist ea JOIN artist a ON a.id = ea.artist_id
   WHERE ea.exhibition_id = e.id) AS artists`;

export const EXHIBITION_TABLES = 'exhibition e JOIN hall h ON h.id = e.hall_id';

/** A condition on `exhibition e` and `hall h`. */
export const IS_CURRENT_OR_UPCOMING = 'e.published AND e.end_date >= get_local_date(h.time_zone)';

export function toExhibition<HallType extends Hall>(
  { localDate, ...row }: ExhibitionRow<HallType>,
  date?: string,
): Omit<Exhibition, 'hall'> & { hall: HallType } {
  return {
    ...row,
    artistIds: row.artists.map((artist) => artist.id),
    availability: getAvailability(row, date ?? localDate),
  };
}
