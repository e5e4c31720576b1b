import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '../dates/time';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const EMAIL_CODE_RESEND_DELAY_MS = 30 * SECOND_MS;
export const MAX_EMAIL_CODE_ATTEMPT_COUNT = 5;

/** The longest address that SMTP carries. */
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an address like name@example.com.';

/** Zero-width and text direction marks, which come along when text is copied from another app. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const STANDALONE_CODE = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

function normalizePastedText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '');
}

export const emailAddressSchema = z
  .string()
  .overwrite((text) => normalizePastedText(text).trim().toLowerCase())
  .min(1, 'Enter your email address.')
  .max(MAX_EMAIL_LENGTH, `An address can have up to ${MAX_EMAIL_LENGTH} characters.`)
  // Every character that an address may have, but no list, display name or header separator.
  .regex(z.regexes.html5Email, INVALID_EMAIL_MESSAGE)
  .regex(/\.[a-z][a-z0-9-]+$/, INVALID_EMAIL_MESSAGE);

/** Returns the code within `text`, which may be a whole sentence, or else the digits typed so far. */
export function extractEmailCode(text: string): string {
  const normalizedText = normalizePastedText(text);
  const match = STANDALONE_CODE.exec(normalizedText);
  if (match) return `${match[1]}${match[2]}`;
  return normalizedText.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}
