import {
  addDays,
  AVAILABILITY_STATUSES,
  getAvailability,
  getDistanceMeters,
  NEARBY_RADIUS_METERS,
  WEEKDAYS,
} from '@hallway/core';
import { describe, expect, it } from 'vitest';

import { DEMO_DISTRICTS } from '../catalog/districts';
import { buildExhibitionInput, buildHallInput } from './catalog-inputs';
import { ROUTES, SAVED_TITLES } from './demo-visitor';

const PREVIEW_LOCATION = { lat: 37.5796, lng: 126.981 };
const SEED_DATES = WEEKDAYS.map((weekday) => addDays('2027-01-10', weekday));

function buildExhibitions(today: string) {
  return DEMO_DISTRICTS.flatMap((district) =>
    district.halls.flatMap((hall) =>
      hall.exhibitions.map((exhibition) => ({
        ...buildExhibitionInput(exhibition, hall, today),
        published: exhibition.state === undefined,
        hall: buildHallInput(hall, district, today),
      })),
    ),
  );
}

function getOpenExhibitions(today: string, date = today) {
  return buildExhibitions(today).filter(
    (exhibition) => getAvailability(exhibition, date).status === 'open',
  );
}

describe.each(SEED_DATES)('the demo catalog seeded on %s', (today) => {
  it('has at least four open exhibitions near the preview location', () => {
    const nearbyExhibitions = getOpenExhibitions(today).filter(
      ({ hall }) => getDistanceMeters(hall, PREVIEW_LOCATION) <= NEARBY_RADIUS_METERS,
    );

    expect(nearbyExhibitions.length).toBeGreaterThanOrEqual(4);
  });

  it('has an open exhibition in every district', () => {
    const regions = getOpenExhibitions(today).map(({ hall }) => hall.region);

    expect(new Set(regions)).toEqual(new Set(DEMO_DISTRICTS.map(({ label }) => label)));
  });

  it("has every status among the visitor's saved exhibitions", () => {
    const statuses = buildExhibitions(today)
      .filter(({ title }) => SAVED_TITLES.includes(title))
      .map((exhibition) => getAvailability(exhibition, today).status);

    expect(new Set(statuses)).toEqual(new Set(AVAILABILITY_STATUSES));
  });

  it('has every route stop open on its date, except the withdrawn one', () => {
    const unavailableTitles = ROUTES.flatMap(({ day, titles }) => {
      const openTitles = getOpenExhibitions(today, addDays(today, day)).map(({ title }) => title);
      return titles.filter((title) => !openTitles.includes(title));
    });

    expect(unavailableTitles).toEqual(['Night Garden']);
  });
});
