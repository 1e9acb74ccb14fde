import type { GazetteerEntry, LocatedEntry } from '../gazetteer.types';
import { GENERIC_WORDS, isCjkText, joinTokens, type Token } from './address-tokens';
import { containsEntry } from './area-path';
import { coversIndex, type NameMatch } from './phrases';

/** The part of an address that holds the street and the house number. */
export interface StreetLine {
  words: Token[];
  houseNumber: string | null;
  /** The words and the house number in their written order. */
  tokens: Token[];
  /** False if the words name only districts, as in Japanese block addresses. */
  hasStreetName: boolean;
}

function takeLeadingWords(tokens: Token[]): Token[] {
  const numberIndex = tokens.findIndex((token) => token.isNumber);
  return numberIndex === -1 ? tokens : tokens.slice(0, numberIndex);
}

function parseSegment(segment: Token[], districtTokens: Set<Token>): StreetLine {
  const number = segment.find((token) => token.isNumber);
  const isNumberFirst = number === segment[0];
  const words = takeLeadingWords(segment.slice(isNumberFirst ? 1 : 0));
  return {
    words,
    houseNumber: number?.text ?? null,
    tokens: segment.slice(0, words.length + (number ? 1 : 0)),
    hasStreetName: words.some((word) => !districtTokens.has(word)),
  };
}

/** `entries` is what the address resolves to. The names of their areas are not the street. */
export function findStreetLine(
  tokens: Token[],
  matches: NameMatch[],
  entries: LocatedEntry[],
): StreetLine | undefined {
  const areas = matches.filter((area) => entries.some((entry) => containsEntry(area.entry, entry)));
  const getAreaTokens = (kinds: GazetteerEntry['kind'][]) =>
    new Set(
      tokens.filter((_, index) =>
        areas.some((area) => kinds.includes(area.entry.kind) && coversIndex(area, index)),
      ),
    );
  const cityTokens = getAreaTokens(['country', 'region', 'city']);
  const districtTokens = getAreaTokens(['district']);

  const localTokens = tokens.filter((token) => !cityTokens.has(token));
  const lines = [...new Set(localTokens.map((token) => token.segmentIndex))]
    .map((index) => localTokens.filter((token) => token.segmentIndex === index))
    .map((segment) => parseSegment(segment, districtTokens))
    .filter((line) => line.words.some((word) => !GENERIC_WORDS.has(word.text)));
  return lines.find((line) => line.houseNumber !== null) ?? lines[0];
}

/** Korean and Japanese put districts before the street, so there each suffix may be the street. */
export function getStreetKeys({ words }: StreetLine): string[] {
  return words.flatMap((word, index) =>
    index === 0 || isCjkText(word.text) ? [joinTokens(words.slice(index))] : [],
  );
}
