import { type Coordinates, getDistanceMeters, type StartPoint } from '@hallway/core';

export const CURRENT_LOCATION_LABEL = 'Current location';

/** Beyond this distance from every hall, the visitor is planning for somewhere else. */
export const MAX_START_DISTANCE_METERS = 50_000;

export function getPositionStartPoint({ lat, lng }: Coordinates): StartPoint {
  return { lat, lng, label: CURRENT_LOCATION_LABEL };
}

export function getHallStartPoint({ lat, lng, name }: Coordinates & { name: string }): StartPoint {
  return { lat, lng, label: name };
}

export function isNearAnyHall(position: Coordinates, halls: readonly Coordinates[]): boolean {
  return halls.some((hall) => getDistanceMeters(position, hall) <= MAX_START_DISTANCE_METERS);
}
