const MAX_TERM_COUNT = 8;

export interface SearchCondition {
  /** True for a row that matches every term. It uses the parameters after `precedingValueCount`. */
  sql: string;
  terms: string[];
}

export function getSearchTerms(query: string): string[] {
  const terms = query.normalize('NFKC').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [];
  return terms.slice(0, MAX_TERM_COUNT);
}

/**
 * One LIKE per term, because the trigram index cannot serve LIKE ALL. Use it in an unnamed
 * statement: the best plan depends on how common the terms are.
 */
export function createSearchCondition(
  column: string,
  query: string | undefined,
  precedingValueCount = 0,
): SearchCondition {
  const terms = getSearchTerms(query ?? '');
  const comparisons = terms.map(
    (_term, index) => `${column} LIKE to_search_pattern($${precedingValueCount + index + 1})`,
  );
  return { sql: comparisons.join(' AND ') || 'TRUE', terms };
}
