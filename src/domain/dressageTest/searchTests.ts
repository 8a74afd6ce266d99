const COMBINING_MARKS = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES = /[‘’]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .replace(/[øłđßæœ]/g, letter => BASE_LETTERS[letter]);
}

/** Returns the tests whose name contains every word of `query`, ignoring case and accents. */
export function searchTests<T extends {name: string}>(
  tests: T[],
  query: string,
): T[] {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  return tests.filter(test =>
    words.every(word => normalizeForSearch(test.name).includes(word)),
  );
}
