import lookUpTimeZone from '@photostructure/tz-lookup';
import { isTimeZone } from 'class-validator';

import type { Hall } from './dto/hall.dto';

const validTimeZones = new Set<string>();

export function getDefaultTimeZone({ lat, lng }: Pick<Hall, 'lat' | 'lng'>): string {
  return lat === null || lng === null ? 'UTC' : lookUpTimeZone(lat, lng);
}

/** Cached, because the check constructs an Intl.DateTimeFormat, which dominates a bulk import. */
export function isIanaTimeZone(timeZone: string): boolean {
  if (!validTimeZones.has(timeZone) && isTimeZone(timeZone)) validTimeZones.add(timeZone);
  return validTimeZones.has(timeZone);
}
