import type { WeeklyHours } from '@hallway/core';

import { ArtistSummary } from '../../artists/dto/artist.dto';
import { Availability, WeeklyHoursField } from '../../common/hours.dto';
import { Hall, PlacedHall } from '../../halls/dto/hall.dto';

class ExhibitionBase {
  id!: string;
  title!: string;
  hallId!: string;
  artistIds!: string[];
  startDate!: string;
  /** Inclusive. */
  endDate!: string;

  /** Replaces the hall's weekly hours. */
  @WeeklyHoursField()
  hoursOverride!: WeeklyHours | null;

  extraClosedDates!: string[];
  posterUrl!: string | null;
  description!: string;
  admissionText!: string | null;
  bookingUrl!: string | null;
  isReservationRequired!: boolean;
  published!: boolean;
  /** The first publication. Null for a draft. */
  publishedAt!: string | null;
  updatedAt!: string;
  artists!: ArtistSummary[];
  /** On the requested date, or else on the hall's local date. */
  availability!: Availability;
}

export class Exhibition extends ExhibitionBase {
  hall!: PlacedHall;
}

export class EditorExhibition extends ExhibitionBase {
  hall!: Hall;
}

export class EditorExhibitionPage {
  items!: EditorExhibition[];
  nextCursor!: string | null;
}

export class FollowerCount {
  /** The followers whom saving the exhibition as published would notify. */
  followerCount!: number;
}
