import { type Coordinates, getDistanceMeters } from '@hallway/core';

interface RankableDistrict {
  city: string;
  centerLat: number;
  centerLng: number;
  exhibitionCount: number;
}

export interface CityDistricts<District> {
  city: string;
  districts: District[];
}

export function getDistrictCenter(district: RankableDistrict): Coordinates {
  return { lat: district.centerLat, lng: district.centerLng };
}

/**
 * Groups districts by city, busiest district first. Cities are ordered by their distance from
 * `origin`, or by their busiest district when `origin` is null.
 */
export function rankDistricts<District extends RankableDistrict>(
  districts: readonly District[],
  origin: Coordinates | null,
): CityDistricts<District>[] {
  const busiestFirst = [...districts].sort((a, b) => b.exhibitionCount - a.exhibitionCount);
  const getDistance = (district: District) =>
    origin ? getDistanceMeters(origin, getDistrictCenter(district)) : 0;
  const nearestFirst = [...busiestFirst].sort((a, b) => getDistance(a) - getDistance(b));
  return [...new Set(nearestFirst.map((district) => district.city))].map((city) => ({
    city,
    districts: busiestFirst.filter((district) => district.city === city),
  }));
}

/** The center of a district in the city that names `timeZone`: New York for America/New_York. */
export function findTimeZoneCityCenter(
  districts: readonly RankableDistrict[],
  timeZone: string,
): Coordinates | null {
  const district = districts.find(({ city }) => timeZone.endsWith(`/${city.replaceAll(' ', '_')}`));
  return district ? getDistrictCenter(district) : null;
}
