import {normalizeTypedText} from '../typedInput';

/** The longest address that SMTP carries (RFC 5321). */
const MAX_EMAIL_LENGTH = 254;

/** Unlike `z.email()`, accepts `&` and `=` in the local part, and a Punycode top-level domain. */
const EMAIL_PATTERN =
  /^[\w&'+=-]+(\.[\w&'+=-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

/** `Name <address>`, as a mail app copies it. */
const NAMED_ADDRESS_PATTERN = /^[^<>@\r\n]*<([^<>]+)>$/;

/** Returns the trimmed, lower-case address, or undefined if `text` is not an email address. */
export function parseEmail(text: string): string | undefined {
  const email = normalizeTypedText(text)
    .toLowerCase()
    .replace(NAMED_ADDRESS_PATTERN, '$1')
    .replace(/^mailto:/, '')
    .replace(/’/g, "'");
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid ? email : undefined;
}
