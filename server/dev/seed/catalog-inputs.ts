import { addDays } from '@hallway/core';

import type { DemoDistrict, DemoExhibition, DemoHall } from '../catalog/types';

const DISTRICT_ZOOM = 14.5;

export function buildDistrictInput({ label, city, center: [centerLat, centerLng] }: DemoDistrict) {
  return { label, city, centerLat, centerLng, zoom: DISTRICT_ZOOM };
}

export function buildHallInput(hall: DemoHall, district: DemoDistrict, today: string) {
  const {
    coordinates: [lat, lng],
    closedDays = [],
    specialHours = [],
  } = hall;
  return {
    name: hall.name,
    region: district.label,
    address: hall.address,
    lat,
    lng,
    timeZone: district.timeZone,
    weeklyHours: hall.weeklyHours,
    closedDates: closedDays.map((day) => addDays(today, day)),
    specialHours: specialHours.map(({ day, hours }) => ({ date: addDays(today, day), hours })),
    lastAdmissionMinutes: hall.lastAdmissionMinutes ?? 0,
    description: hall.description,
    phone: hall.phone ?? null,
    websiteUrl: hall.websiteUrl ?? null,
  };
}

/** The caller adds `hallId`, `artistIds` and `published`. */
export function buildExhibitionInput(exhibition: DemoExhibition, hall: DemoHall, today: string) {
  const {
    days: [startDay, endDay],
    extraClosedDays = [],
  } = exhibition;
  return {
    title: exhibition.title,
    startDate: addDays(today, startDay),
    endDate: addDays(today, endDay),
    hoursOverride: exhibition.hoursOverride ?? null,
    extraClosedDates: extraClosedDays.map((day) => addDays(today, day)),
    description: exhibition.description,
    admissionText: exhibition.admissionText ?? hall.admissionText ?? null,
    bookingUrl: exhibition.bookingUrl ?? null,
    isReservationRequired: exhibition.isReservationRequired ?? false,
  };
}
