import { getDistanceMeters } from '@hallway/core';

import { GENERIC_WORDS, isCjkText, type Token } from './address-tokens';
import { areInSameCity, containsEntry } from './area-path';
import {
  areOverlapping,
  coversIndex,
  isLocatedMatch,
  type LocatedMatch,
  type NameMatch,
} from './phrases';

interface Candidate {
  match: LocatedMatch;
  tokens: Token[];
  /** The other names in the address that agree with the match: its areas and its city's parts. */
  relatedMatches: NameMatch[];
}

const MAX_CITY_RADIUS_METERS = 50_000;

function createCandidate(match: LocatedMatch, tokens: Token[], matches: NameMatch[]): Candidate {
  const relatedMatches = matches.filter(
    (other) =>
      !areOverlapping(other, match) &&
      (containsEntry(other.entry, match.entry) || areInSameCity(other.entry, match.entry)),
  );
  return { match, tokens, relatedMatches };
}

function getUnmatchedTokens({ tokens, relatedMatches }: Candidate, start: number, end?: number) {
  return tokens
    .slice(start, end)
    .filter(
      (token, offset) =>
        !token.isNumber && !relatedMatches.some((other) => coversIndex(other, start + offset)),
    );
}

/** False for the Rome of "Rue de Rome", which continues another name. */
function startsWesternName({ match, tokens, relatedMatches }: Candidate): boolean {
  if (isCjkText(match.key)) return false;

  const precedingTokens = tokens.slice(0, match.startIndex);
  const previous = precedingTokens.at(-1);
  const secondPrevious = precedingTokens.at(-2);
  if (!previous || previous.segmentIndex !== tokens[match.startIndex]?.segmentIndex) return true;

  const followsStreet = GENERIC_WORDS.has(previous.text) && secondPrevious?.isNumber === false;
  const followsDutchPostcode = /^\d{4} [a-z]{2}$/.test(
    `${secondPrevious?.text ?? ''} ${previous.text}`,
  );
  const followsRelatedName = relatedMatches.some((other) => other.endIndex === match.startIndex);
  return previous.isNumber || followsStreet || followsDutchPostcode || followsRelatedName;
}

/** Korean and Japanese order: only its own areas precede the name. */
function startsAddress(candidate: Candidate): boolean {
  const { match, relatedMatches } = candidate;
  const usesLeadingOrder =
    isCjkText(match.key) ||
    (match.entry.kind === 'district' &&
      relatedMatches.some((other) => other.endIndex === match.startIndex));
  return usesLeadingOrder && getUnmatchedTokens(candidate, 0, match.startIndex).length === 0;
}

/** Western order: only its own areas and a postcode follow the name. */
function endsAddress(candidate: Candidate): boolean {
  return (
    startsWesternName(candidate) &&
    getUnmatchedTokens(candidate, candidate.match.endIndex).length === 0
  );
}

/** With the country named, an unknown county or province code may follow a city. */
function precedesItsCountry(candidate: Candidate): boolean {
  const { match, tokens, relatedMatches } = candidate;
  const isCountyOrCode = (token: Token) =>
    token.segmentIndex !== tokens[match.startIndex]?.segmentIndex ||
    (token.text.length === 2 && !GENERIC_WORDS.has(token.text));
  const unmatchedTokens = getUnmatchedTokens(candidate, match.endIndex);
  return (
    match.entry.kind === 'city' &&
    relatedMatches.some((other) => other.entry.kind === 'country') &&
    (startsWesternName(candidate)
      ? unmatchedTokens.every(isCountyOrCode)
      : match.entry.isMajor && unmatchedTokens.length === 0)
  );
}

/** After a street and a postcode, an unknown district may follow a city: 13347 Berlin-Wedding. */
function followsPostcode({ match, tokens }: Candidate): boolean {
  const previousIndex = match.startIndex - 1;
  return (
    match.entry.kind === 'city' &&
    match.entry.isMajor &&
    /^\d{5}$/.test(tokens[previousIndex]?.text ?? '') &&
    tokens.slice(0, previousIndex).some((token) => token.isNumber) &&
    tokens.at(-1)?.segmentIndex === tokens[match.startIndex]?.segmentIndex
  );
}

/** True for the town of Texas in Australia, unless the address also names Queensland. */
function isNamesakeOfRegion({ match, relatedMatches }: Candidate, matches: NameMatch[]): boolean {
  if (match.entry.isMajor || relatedMatches.some((other) => other.entry.kind === 'region')) {
    return false;
  }
  return matches.some(
    (other) =>
      !isLocatedMatch(other) && other.key === match.key && !containsEntry(other.entry, match.entry),
  );
}

/** True for Seoul's Jung-gu in an address that names Busan. */
function isPartOfAnotherCity({ match }: Candidate, matches: NameMatch[]): boolean {
  const cityMatches = matches.filter(
    (other) => other.entry.kind === 'city' && other.entry.isMajor && !areOverlapping(other, match),
  );
  return (
    match.entry.kind !== 'city' &&
    cityMatches.length > 0 &&
    !cityMatches.some((city) => containsEntry(city.entry, match.entry))
  );
}

/** True for a distant town called Mitte in "Stuttgart, Mitte". */
function followsDistantCity({ match, tokens }: Candidate, matches: NameMatch[]): boolean {
  const startsSegment = ({ startIndex }: NameMatch) =>
    tokens[startIndex - 1]?.segmentIndex !== tokens[startIndex]?.segmentIndex;
  return matches.some(
    (other) =>
      other.entry.kind === 'city' &&
      other.entry.isMajor &&
      other.endIndex === match.startIndex &&
      startsSegment(other) &&
      getDistanceMeters(other.entry, match.entry) > MAX_CITY_RADIUS_METERS,
  );
}

/**
 * An anchor is an exact name whose position in the address determines the city. Every result lies
 * in the city of an anchor, which is what rules out namesakes.
 */
export function findAnchors(tokens: Token[], matches: NameMatch[]): LocatedMatch[] {
  const exactMatches = matches.filter((match) => match.similarity === 1);
  const candidates = exactMatches
    .filter(isLocatedMatch)
    .map((match) => createCandidate(match, tokens, exactMatches))
    .filter((candidate) => !isNamesakeOfRegion(candidate, exactMatches))
    .filter((candidate) => !isPartOfAnotherCity(candidate, exactMatches))
    .filter((candidate) => !followsDistantCity(candidate, exactMatches));

  const anchors = candidates.filter(
    (candidate) => startsAddress(candidate) || endsAddress(candidate),
  );
  const fallbackAnchors = candidates.filter(
    (candidate) => precedesItsCountry(candidate) || followsPostcode(candidate),
  );
  return (anchors.length > 0 ? anchors : fallbackAnchors).map((candidate) => candidate.match);
}
