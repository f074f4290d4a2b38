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

interface IndexEntry<Item> {
  item: Item;
  /** The name comes first. */
  terms: string[];
  /** Every term, with a space before each word. */
  spacedText: string;
  /** Every term without its own spaces, with a space between two terms. */
  unspacedText: string;
}

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

function createIndexEntry<Item>(item: Item, terms: string[]): IndexEntry<Item> {
  return {
    item,
    terms,
    spacedText: ` ${terms.join(' ')}`,
    unspacedText: terms.map(removeSpaces).join(' '),
  };
}

function findMatches<Item>(entries: IndexEntry<Item>[], query: string): Item[] {
  const wordPrefixes = query.split(' ').map((word) => ` ${word}`);
  const unspacedQuery = removeSpaces(query);
  const exactMatches: Item[] = [];
  const nameMatches: Item[] = [];
  const wordMatches: Item[] = [];
  const substringMatches: Item[] = [];

  for (const { item, terms, spacedText, unspacedText } of entries) {
    if (terms.includes(query)) exactMatches.push(item);
    else if (terms[0]?.startsWith(query)) nameMatches.push(item);
    else if (wordPrefixes.every((prefix) => spacedText.includes(prefix))) wordMatches.push(item);
    else if (unspacedText.includes(unspacedQuery)) substringMatches.push(item);
  }
  return [...exactMatches, ...nameMatches, ...wordMatches, ...substringMatches];
}

/**
 * Returns a function that lists the `items` matching a query, best match first. The first of an
 * item's terms is its name. Equal matches keep their order, and an empty query matches every item.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getTerms: (item: Item) => string[],
): (query: string) => Item[] {
  const entries = items.map((item) =>
    createIndexEntry(item, getTerms(item).map(normalizeSearchText)),
  );
  return (query) => findMatches(entries, normalizeSearchText(query));
}
