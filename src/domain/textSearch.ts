const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Characters that Unicode decomposition leaves unchanged, with what is typed for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/**
 * Returns a function that finds the items whose text contains every word of a query, ignoring case
 * and accents. The index is built once, at the first query that is not blank.
 */
export function createTextSearch<T>(
  items: readonly T[],
  getText: (item: T) => string,
): (query: string) => readonly T[] {
  let index: { item: T; text: string }[] | undefined;
  return (query) => {
    if (query.trim() === '') return items;
    index ??= items.map((item) => ({ item, text: normalizeText(getText(item)) }));
    const words = normalizeText(query).trim().split(/\s+/);
    return index
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ item }) => item);
  };
}
