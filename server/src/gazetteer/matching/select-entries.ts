import { getDistanceMeters } from '@hallway/core';

import type { LocatedEntry } from '../gazetteer.types';
import type { Token } from './address-tokens';
import { areInSameCity, containsEntry, getCountryCode } from './area-path';
import { findAnchors } from './find-anchors';
import {
  areOverlapping,
  coversIndex,
  isLocatedMatch,
  type LocatedMatch,
  type NameMatch,
} from './phrases';

/** A street is listed under one district, but may run through its neighbors. */
const NEIGHBOR_DISTRICT_METERS = 3_000;

function supportsMatch(area: NameMatch, match: LocatedMatch): boolean {
  if (areOverlapping(area, match)) return false;
  if (containsEntry(area.entry, match.entry)) return true;
  return (
    match.entry.kind === 'street' &&
    area.entry.kind === 'district' &&
    getDistanceMeters(area.entry, match.entry) <= NEIGHBOR_DISTRICT_METERS
  );
}

/** True for a street when the address names only districts of its city that are far from it. */
function contradictsDistrict(match: LocatedMatch, matches: NameMatch[]): boolean {
  const districts = matches.filter(
    (other) =>
      other.entry.kind === 'district' &&
      areInSameCity(other.entry, match.entry) &&
      !areOverlapping(other, match),
  );
  return (
    match.entry.kind === 'street' &&
    districts.length > 0 &&
    !districts.some((district) => supportsMatch(district, match))
  );
}

/** The number of characters of the address that the match and its areas account for. */
function getScore(match: LocatedMatch, tokens: Token[], matches: NameMatch[]): number {
  const areas = matches.filter((area) => area.similarity === 1 && supportsMatch(area, match));
  const areaTokens = tokens.filter((_, index) => areas.some((area) => coversIndex(area, index)));
  const areaLength = areaTokens.reduce((length, token) => length + token.text.length, 0);
  return areaLength + match.entry.nameKey.length * match.similarity;
}

function selectHighest<Item>(items: Item[], getValue: (item: Item) => number): Item[] {
  const values = items.map(getValue);
  const highestValue = Math.max(...values);
  return items.filter((_, index) => values[index] === highestValue);
}

/**
 * Returns the entries that account for most of the address: several if they do so equally, and
 * none if those lie in different countries.
 */
export function selectEntries(tokens: Token[], matches: NameMatch[]): LocatedEntry[] {
  const anchors = findAnchors(tokens, matches);
  const candidates = matches
    .filter(isLocatedMatch)
    .filter((match) => anchors.some((anchor) => areInSameCity(anchor.entry, match.entry)))
    .filter((match) => !contradictsDistrict(match, matches));

  const bestMatches = selectHighest(candidates, (match) => getScore(match, tokens, matches));
  const entries = selectHighest(
    bestMatches.map((match) => match.entry),
    (entry) => Number(entry.isMajor),
  );
  if (new Set(entries.map(getCountryCode)).size > 1) return [];

  const isInNamedDistrict = (entry: LocatedEntry) =>
    matches.some((area) => area.entry.kind === 'district' && containsEntry(area.entry, entry));
  return selectHighest(entries, (entry) => Number(isInNamedDistrict(entry)));
}
