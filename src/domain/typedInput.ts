/** Zero-width and text direction characters, which copying from a message can add. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** White space, the hyphen, and the dashes that smart punctuation replaces it with. */
const CODE_SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;

/** Converts full-width characters to ASCII, removes invisible characters and trims. */
export function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
}

export function removeCodeSeparators(text: string): string {
  return text.replace(CODE_SEPARATORS, '');
}
