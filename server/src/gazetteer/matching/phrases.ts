import type { GazetteerEntry, LocatedEntry } from '../gazetteer.types';
import { joinTokens, type Token } from './address-tokens';

/** A run of tokens. `endIndex` is exclusive. */
export interface Phrase {
  key: string;
  startIndex: number;
  endIndex: number;
}

export interface NameMatch<Entry extends GazetteerEntry = GazetteerEntry> extends Phrase {
  entry: Entry;
  /** Trigram similarity of the phrase and the name; 1 if they are equal. */
  similarity: number;
}

export type LocatedMatch = NameMatch<LocatedEntry>;

const MAX_PHRASE_TOKEN_COUNT = 8;

/** Every run of words that could be a name. */
export function getPhrases(tokens: Token[]): Phrase[] {
  return tokens.flatMap((firstToken, startIndex) => {
    const run: Token[] = [];
    const phrases: Phrase[] = [];
    for (const token of tokens.slice(startIndex, startIndex + MAX_PHRASE_TOKEN_COUNT)) {
      if (token.isNumber || token.segmentIndex !== firstToken.segmentIndex) break;
      run.push(token);
      phrases.push({ key: joinTokens(run), startIndex, endIndex: startIndex + run.length });
    }
    return phrases;
  });
}

export const coversIndex = (phrase: Phrase, index: number) =>
  phrase.startIndex <= index && index < phrase.endIndex;

export const areOverlapping = (first: Phrase, second: Phrase) =>
  first.startIndex < second.endIndex && second.startIndex < first.endIndex;

export const isLocatedMatch = (match: NameMatch): match is LocatedMatch =>
  match.entry.kind !== 'country' && match.entry.kind !== 'region';
