import type { WeeklyHours } from '@hallway/core';
import { OmitType } from '@nestjs/swagger';

import { SpecialHours, WeeklyHoursField } from '../../common/hours.dto';

export class Hall {
  id!: string;
  name!: string;
  region!: string;
  address!: string;
  lat!: number | null;
  lng!: number | null;
  /** An IANA time zone name. */
  timeZone!: string;

  @WeeklyHoursField()
  weeklyHours!: WeeklyHours;

  closedDates!: string[];
  specialHours!: SpecialHours[];
  /** How long before closing the door shuts. */
  lastAdmissionMinutes!: number;
  description!: string;
  phone!: string | null;
  websiteUrl!: string | null;
  updatedAt!: string;
}

/** Every hall that a visitor sees has coordinates. */
export class PlacedHall extends OmitType(Hall, ['lat', 'lng']) {
  lat!: number;
  lng!: number;
}

export class HallPage {
  items!: Hall[];
  nextCursor!: string | null;
}
