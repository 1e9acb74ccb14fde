import type { Hours, WeeklyHours } from '@hallway/core';

import type { ArtistName } from './artists';

/** Days from the hall's local date at the time of seeding; negative values are in the past. */
export type DayOffset = number;

export interface DemoExhibition {
  /** Unique in the demo catalog; the demo visitor's data refers to it. */
  title: string;
  artists: ArtistName[];
  /** Start and end date, inclusive. */
  days: [DayOffset, DayOffset];
  description: string;
  /** Defaults to the hall's `admissionText`. */
  admissionText?: string;
  bookingUrl?: string;
  isReservationRequired?: boolean;
  hoursOverride?: WeeklyHours;
  extraClosedDays?: DayOffset[];
  /** Defaults to published. A `withdrawn` exhibition is published and then unpublished. */
  state?: 'draft' | 'withdrawn';
}

export interface DemoHall {
  name: string;
  address: string;
  coordinates: [lat: number, lng: number];
  weeklyHours: WeeklyHours;
  description: string;
  admissionText?: string;
  lastAdmissionMinutes?: number;
  closedDays?: DayOffset[];
  specialHours?: { day: DayOffset; hours: Hours }[];
  /** From a range that is never assigned: +1 212-555-01xx or +82 2-0000-xxxx. */
  phone?: string;
  websiteUrl?: string;
  exhibitions: DemoExhibition[];
}

export interface DemoDistrict {
  label: string;
  city: string;
  timeZone: string;
  center: [lat: number, lng: number];
  halls: DemoHall[];
}
