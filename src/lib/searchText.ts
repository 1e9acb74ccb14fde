const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and accents. Recomposing keeps Hangul syllables whole. */
function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').normalize('NFC').toLowerCase();
}

/** Whether `text` contains every word of `query`, whole or in part. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
