import {normalizeTypedText, removeCodeSeparators} from '../typedInput';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** The number of times that one client can try a sign-in code. */
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

/**
 * Returns the sign-in code in `text`, such as a line pasted from the email, ignoring spaces and
 * hyphens. Returns undefined unless the code is its only number.
 */
export function parseSignInCode(text: string): string | undefined {
  const numbers = removeCodeSeparators(normalizeTypedText(text)).match(/\d+/g);
  return numbers?.length === 1 && numbers[0].length === SIGN_IN_CODE_LENGTH
    ? numbers[0]
    : undefined;
}
