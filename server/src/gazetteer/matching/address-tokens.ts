export interface Token {
  text: string;
  /** A house number or postcode. The 24 of "24th Street" and the 5 of "북촌로5길" are words. */
  isNumber: boolean;
  /** Commas and brackets separate segments. */
  segmentIndex: number;
}

const CJK_CHARACTERS = String.raw`\p{sc=Hangul}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}`;
const CJK_PATTERN = new RegExp(`[${CJK_CHARACTERS}]`, 'u');
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(?<ordinal>\d+)(?:st|nd|rd|th)\b`,
    String.raw`\d+(?=[가-힣]?길|[a-z]{0,4}[- ]?gil\b)`,
    // 12, 12b, 85-7, and the parts of British and Canadian postcodes
    String.raw`(?<number>\d+(?:-\d+)*(?:[a-z]{1,2}\d?\b)?|[a-z]{1,2}\d{1,2}[a-z]?\b)`,
    // These scripts are often written without spaces, so a name can start at any character.
    `[${CJK_CHARACTERS}]`,
    String.raw`(?:(?![${CJK_CHARACTERS}])[\p{L}\p{M}])+`,
  ].join('|'),
  'gu',
);

/** Letters that Unicode does not decompose into a base letter and an accent. */
const REPLACEMENT_BY_LETTER = new Map(
  Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' }),
);
const ABBREVIATION_BY_WORD = new Map(
  Object.entries({
    street: 'st',
    saint: 'st',
    avenue: 'ave',
    av: 'ave',
    road: 'rd',
    boulevard: 'blvd',
    bd: 'blvd',
    parkway: 'pkwy',
    drive: 'dr',
    lane: 'ln',
    place: 'pl',
    square: 'sq',
    north: 'n',
    east: 'e',
    south: 's',
    west: 'w',
  }),
);

/** Abbreviations, and the suffixes of romanized Korean and Japanese addresses. */
export const GENERIC_WORDS = new Set([
  ...ABBREVIATION_BY_WORD.values(),
  ...['way', 'str', 'ro', 'daero', 'gil', 'dong', 'gu', 'ku'],
]);

export const isCjkText = (text: string) => CJK_PATTERN.test(text);

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[^ -~]/g, (letter) => REPLACEMENT_BY_LETTER.get(letter) ?? letter)
    .replace(/strasse\b/g, 'str');
}

/** Rewrites the forms in which a number would be separated from its street. */
function attachNumbers(text: string): string {
  return text
    .replace(/^\s*(\d[\d-]*[a-z]?)\s*,/, '$1 ')
    .replace(/,\s*(\d{1,4}[a-z]?)\s*(?=,|$)/, ' $1')
    .replace(/\b([ew]|east|west)\.? (\d+) (?=st\b|street\b)/, '$1 $2th ');
}

/** Removes what follows a city without being an area, and names the country of a UK postcode. */
function normalizeSuffixes(text: string): string {
  return text
    .replace(/\b(\d+(st|nd|rd|th)|ground|first|second) floor\b|\b(floor|suite|unit) \d\w*/g, '')
    .replace(/(?<=\bparis) (\d+ ?(er|eme|e)|[ivx]+e?)( arrondissement)?\b|\bcedex\b/g, '')
    .replace(/\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b(?! st)/, ', uk,');
}

export function tokenizeAddress(address: string): Token[] {
  const segments = attachNumbers(normalizeSuffixes(foldText(address))).split(/[,;()、\n]/);
  return segments.flatMap((segment, segmentIndex) =>
    Array.from(segment.matchAll(TOKEN_PATTERN), ({ 0: text, groups }) => ({
      text: groups?.ordinal ?? ABBREVIATION_BY_WORD.get(text) ?? text,
      isNumber: groups?.number !== undefined,
      segmentIndex,
    })),
  );
}

export const joinTokens = (tokens: Token[]) => tokens.map((token) => token.text).join('');

/** Equal for spellings that differ in case, accents, spacing, hyphens or abbreviations. */
export const getNameKey = (name: string) => joinTokens(tokenizeAddress(name));
