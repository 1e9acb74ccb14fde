import { getDistanceMeters } from '@hallway/core';

import type { ImportedAddress, KnownAddress, LocatedEntry, Location } from '../gazetteer.types';
import { type Token, tokenizeAddress } from './address-tokens';
import type { StreetLine } from './street-line';

/** How far a known address may lie from the entry that the rest of the address resolves to. */
const RADIUS_METERS_BY_KIND = { street: 8_000, district: 8_000, city: 25_000 };

function containsTokens(tokens: Token[], sequence: Token[]): boolean {
  const formatTokens = (run: Token[]) => ` ${run.map((token) => token.text).join(' ')} `;
  return formatTokens(tokens).includes(formatTokens(sequence));
}

export function matchHall(hall: KnownAddress, line: StreetLine): Location | undefined {
  const hallTokens = tokenizeAddress(hall.label);
  if (line.houseNumber !== null && containsTokens(hallTokens, line.tokens)) {
    return { ...hall, precision: 'address' };
  }
  const isOnStreet = line.hasStreetName && containsTokens(hallTokens, line.words);
  return isOnStreet ? { ...hall, precision: 'street' } : undefined;
}

export function matchImportedAddress(address: ImportedAddress, line: StreetLine): Location {
  const { label, lat, lng, houseNumber } = address;
  return { label, lat, lng, precision: houseNumber === line.houseNumber ? 'address' : 'street' };
}

/** A known address must lie near an entry, or hold every word of the query. */
export function isInQueriedArea(
  address: KnownAddress,
  tokens: Token[],
  entries: LocatedEntry[],
): boolean {
  const isNear = (entry: LocatedEntry) =>
    getDistanceMeters(entry, address) <= RADIUS_METERS_BY_KIND[entry.kind];
  const addressWords = new Set(tokenizeAddress(address.label).map((token) => token.text));
  return (
    entries.some(isNear) || tokens.every((token) => token.isNumber || addressWords.has(token.text))
  );
}
