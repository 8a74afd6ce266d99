import {normalizeTypedText, removeCodeSeparators} from '../typedInput';

/** Includes the bullets and the ideographic comma and full stop of phone keyboards. */
const PUNCTUATION = /[,.;:/\\|_·•、。]/g;

/** The parts of `->` and `=>`, angle quotation marks, and Unicode's arrow blocks. */
const ARROWS = /[>=»›\u2190-\u21ff\u2794-\u27be\u27f0-\u27ff\u2b95]/g;

/** Accents, as on the İ of a Turkish keyboard, and the selectors that follow an emoji arrow. */
const COMBINING_CHARACTERS = /[\u0300-\u036f]|\ufe0e|\ufe0f/g;

/**
 * Returns the characters of `text` in upper case, without separators.
 * A character that is not a marker is kept, so that the caller can report it.
 */
export function parseMarkers(text: string): string[] {
  const letters = removeCodeSeparators(normalizeTypedText(text))
    .normalize('NFD')
    .replace(COMBINING_CHARACTERS, '')
    .replace(PUNCTUATION, '')
    .replace(ARROWS, '');
  return [...letters.toUpperCase()];
}
