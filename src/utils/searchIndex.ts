const COMBINING_MARKS = /[\u0300-\u036f]/g;
const IGNORED_PUNCTUATION = /[.'’]/g;
const WORD_SEPARATORS = /[\s,()-]+/g;

/** Removes differences of case, accents, punctuation and spacing: " São  Paulo" → "sao paulo". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(IGNORED_PUNCTUATION, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

/** Returns 0 for the best match, larger numbers for weaker ones, and null for no match. */
function getMatchRank(terms: string[], query: string): number | null {
  if (terms.includes(query)) return 0;
  if (terms[0]?.startsWith(query)) return 1;
  const text = ` ${terms.join(' ')}`;
  if (query.split(' ').every((word) => text.includes(` ${word}`))) return 2;
  const unspacedQuery = query.replace(/ /g, '');
  return terms.some((term) => term.replace(/ /g, '').includes(unspacedQuery)) ? 3 : null;
}

/**
 * Returns a function that lists the `items` matching a query, best match first. The first of an
 * item's terms is its name. Equal matches keep their order, and an empty query matches every item.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getTerms: (item: Item) => string[],
): (query: string) => Item[] {
  const entries = items.map((item) => ({ item, terms: getTerms(item).map(normalizeSearchText) }));

  return (query) => {
    const normalizedQuery = normalizeSearchText(query);
    return entries
      .flatMap(({ item, terms }) => {
        const rank = getMatchRank(terms, normalizedQuery);
        return rank === null ? [] : { item, rank };
      })
      .sort((first, second) => first.rank - second.rank)
      .map(({ item }) => item);
  };
}
