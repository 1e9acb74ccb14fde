import type { Coordinates } from '@hallway/core';

import type { GeocodeResult } from './dto/geocode.dto';

export type Location = Omit<GeocodeResult, 'timeZone'>;

interface EntryName {
  nameKey: string;
  /** The containing areas and the entry itself, such as KR/11/Seoul/Jongno-gu. */
  areaPath: string;
  label: string;
  /** Wins over its namesakes: a listed major city, or one of its districts or streets. */
  isMajor: boolean;
}

/** A country or region only qualifies a city, and is never a result. */
export interface QualifierEntry extends EntryName {
  kind: 'country' | 'region';
}

export interface LocatedEntry extends EntryName, Coordinates {
  kind: 'city' | 'district' | 'street';
}

export type GazetteerEntry = QualifierEntry | LocatedEntry;

/** The address of a placed hall, or one from an OpenAddresses file. */
export interface KnownAddress extends Coordinates {
  label: string;
}

export interface ImportedAddress extends KnownAddress {
  streetKey: string;
  houseNumber: string;
}
