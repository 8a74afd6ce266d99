/** Zero-width and text direction characters, which copying from a message can add. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** White space, the hyphen, and the dashes that smart punctuation replaces it with. */
const CODE_SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;

/** Unicode normalisation takes quadratic time in the length of a run of combining marks. */
const MAX_NORMALIZED_LENGTH = 1000;

/** Removes invisible characters and trims. Up to `MAX_NORMALIZED_LENGTH`, also converts full-width characters to ASCII. */
export function normalizeTypedText(text: string): string {
  const normalizedText =
    text.length > MAX_NORMALIZED_LENGTH ? text : text.normalize('NFKC');
  return normalizedText.replace(INVISIBLE_CHARACTERS, '').trim();
}

export function removeCodeSeparators(text: string): string {
  return text.replace(CODE_SEPARATORS, '');
}
