import type { Coordinates, SpecialHours, WeeklyHours } from '@hallway/core';

import type { Hall, HallInput } from '../../../api/types';
import { type FormDefinition, toNullableText } from '../form/formDefinition';
import { createWeeklyHours, DEFAULT_HOURS } from '../schedule/weeklyHours';

export interface HallValues {
  name: string;
  address: string;
  coordinates: Coordinates | null;
  region: string;
  weeklyHours: WeeklyHours;
  lastAdmissionMinutes: number;
  closedDates: string[];
  specialHours: SpecialHours[];
  /** Null leaves the zone to the server, which derives it from the coordinates. */
  timeZone: string | null;
  phone: string;
  websiteUrl: string;
  description: string;
}

/** The server's zone for a hall with neither coordinates nor a chosen zone. */
const UNPLACED_TIME_ZONE = 'UTC';

const EMPTY_VALUES: HallValues = {
  name: '',
  address: '',
  coordinates: null,
  region: '',
  weeklyHours: createWeeklyHours(DEFAULT_HOURS),
  lastAdmissionMinutes: 0,
  closedDates: [],
  specialHours: [],
  timeZone: null,
  phone: '',
  websiteUrl: '',
  description: '',
};

function toHallValues(hall: Hall): HallValues {
  const { lat, lng } = hall;
  const coordinates = lat === null || lng === null ? null : { lat, lng };
  return {
    name: hall.name,
    address: hall.address,
    coordinates,
    region: hall.region,
    weeklyHours: hall.weeklyHours,
    lastAdmissionMinutes: hall.lastAdmissionMinutes,
    closedDates: hall.closedDates,
    specialHours: hall.specialHours,
    timeZone: !coordinates && hall.timeZone === UNPLACED_TIME_ZONE ? null : hall.timeZone,
    phone: hall.phone ?? '',
    websiteUrl: hall.websiteUrl ?? '',
    description: hall.description,
  };
}

export function toHallInput(values: HallValues, baseHall: Hall | undefined): HallInput {
  const { coordinates, timeZone, ...fields } = values;
  // An unchanged zone is left out, so that the server lets a derived zone follow the pin.
  const isTimeZoneChosen = timeZone !== null && timeZone !== baseHall?.timeZone;
  return {
    ...fields,
    ...(isTimeZoneChosen && { timeZone }),
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
    phone: toNullableText(values.phone),
    websiteUrl: toNullableText(values.websiteUrl),
  };
}

export const HALL_FORM: FormDefinition<Hall, HallValues> = {
  noun: 'hall',
  fieldLabels: {
    name: 'name',
    address: 'address',
    coordinates: 'pin',
    region: 'region',
    weeklyHours: 'weekly hours',
    lastAdmissionMinutes: 'last admission',
    closedDates: 'closed dates',
    specialHours: 'special hours',
    timeZone: 'time zone',
    phone: 'phone',
    websiteUrl: 'website',
    description: 'description',
  },
  serverFieldNames: { lat: 'coordinates', lng: 'coordinates' },
  toValues: (hall) => (hall ? toHallValues(hall) : EMPTY_VALUES),
};
