import {normalizeTypedText, removeCodeSeparators} from './typedInput';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** The number of verifications after which a sign-in code is invalid. */
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

/** Returns the digits of a sign-in code, ignoring spaces and hyphens, or undefined if `text` is not one. */
export function parseSignInCode(text: string): string | undefined {
  const code = removeCodeSeparators(normalizeTypedText(text));
  return SIGN_IN_CODE_PATTERN.test(code) ? code : undefined;
}
