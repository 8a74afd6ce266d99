import {z} from 'zod';

import {normalizeTypedText} from './typedInput';

/** The longest address that SMTP carries (RFC 5321). */
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.string().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** Returns the trimmed, lower-case address, or undefined if `text` is not an email address. */
export function parseEmail(text: string): string | undefined {
  return emailSchema.safeParse(normalizeTypedText(text).toLowerCase()).data;
}
