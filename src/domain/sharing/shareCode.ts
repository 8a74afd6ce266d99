import {normalizeTypedText, removeCodeSeparators} from '../typedInput';

/** Omits 0, O, 1 and I, which readers confuse. */
export const SHARE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const SHARE_CODE_LENGTH = 6;

const SHARE_LINK_PREFIX = 'wheeltrack://import/';
const SHARE_LINK_PATTERN = new RegExp(`${SHARE_LINK_PREFIX}([A-Z0-9-]+)`, 'i');
const SHARE_CODE_PATTERN = new RegExp(
  `^[${SHARE_CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}$`,
);

const PASTED_PUNCTUATION = /[.,:;!"'“”‘’()]/g;

export function isShareLink(text: string): boolean {
  return SHARE_LINK_PATTERN.test(text);
}

export function buildShareLink(code: string): string {
  return `${SHARE_LINK_PREFIX}${code}`;
}

/**
 * Returns the upper-case share code in `text`, or undefined if there is none.
 * `text` is a code in any case with optional spaces and punctuation, a share link,
 * or a message that contains a share link.
 */
export function parseShareCode(text: string): string | undefined {
  const normalizedText = normalizeTypedText(text);
  const linkedCode = SHARE_LINK_PATTERN.exec(normalizedText)?.[1];
  const code = removeCodeSeparators(
    linkedCode ?? normalizedText.replace(PASTED_PUNCTUATION, ''),
  ).toUpperCase();
  return SHARE_CODE_PATTERN.test(code) ? code : undefined;
}

/** `getRandomInt` returns an integer in [0, `exclusiveMax`). */
export function generateShareCode(
  getRandomInt: (exclusiveMax: number) => number,
): string {
  return Array.from(
    {length: SHARE_CODE_LENGTH},
    () => SHARE_CODE_ALPHABET[getRandomInt(SHARE_CODE_ALPHABET.length)],
  ).join('');
}
