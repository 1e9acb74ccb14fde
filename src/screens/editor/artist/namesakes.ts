import { matchesSearchQuery } from '../../../lib/searchText';

function normalizeSeparators(name: string): string {
  return name.replace(/[-.,]/g, ' ');
}

/** Ignores case, accents, punctuation and word order: "Seo, Mina" is "mina seo". */
export function isSameName(a: string, b: string): boolean {
  const [first, second] = [normalizeSeparators(a), normalizeSeparators(b)];
  return matchesSearchQuery(first, second) && matchesSearchQuery(second, first);
}
