import { z } from 'zod';

import { HOUR_MS, MINUTE_MS } from '../dates/time';
import { formatCount } from '../text/pluralize';

/** A to Z and 2 to 9, without O and I, which look like 0 and 1. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 6;
export const INVITE_LIFETIME_MS = 48 * HOUR_MS;

const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
/** Spaces, control characters, dashes, quotes and other punctuation. */
const SEPARATORS = /[\s\p{Cc}\p{P}`−]/gu;
const CODE_IN_LINK = /\/JOIN\/([A-Z0-9-]+)/;
const CODE_IN_SENTENCE = /\bCODE(?:\s+IS)?[\s\p{P}]+([A-Z0-9]{3}[\s\p{Pd}]?[A-Z0-9]{3})\b/u;

/**
 * Returns the code in `text`, in upper case and without separators. `text` is a code as typed, or
 * a pasted link or message. The result is not validated.
 */
function extractInviteCode(text: string): string {
  const normalizedText = text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').toUpperCase();
  const match = CODE_IN_LINK.exec(normalizedText) ?? CODE_IN_SENTENCE.exec(normalizedText);
  return (match?.[1] ?? normalizedText).replace(SEPARATORS, '');
}

/** What the six boxes of the code field can hold. */
const displayableCodeSchema = z
  .string()
  .overwrite(extractInviteCode)
  .max(INVITE_CODE_LENGTH, `A code has only ${INVITE_CODE_LENGTH} characters.`)
  .regex(/^[A-Z0-9]*$/, 'A code has only the letters A to Z and digits.');

const partialCodeSchema = displayableCodeSchema.refine(
  (code) => [...code].every((character) => INVITE_CODE_ALPHABET.includes(character)),
  'Codes never have the letters O or I, or the digits 0 or 1.',
);

/** Validates a typed or pasted code. The first issue names the cause. */
export const inviteCodeInputSchema = partialCodeSchema.min(
  INVITE_CODE_LENGTH,
  `Enter all ${INVITE_CODE_LENGTH} characters of the code.`,
);

export interface CodeDraft {
  /** Null if the field cannot hold the text, and keeps its value. */
  code: string | null;
  error: string | null;
}

/** Validates the code field's `text` during typing, when a short code is not yet an error. */
export function parseCodeDraft(text: string): CodeDraft {
  return {
    code: displayableCodeSchema.safeParse(text).data ?? null,
    error: partialCodeSchema.safeParse(text).error?.issues[0]?.message ?? null,
  };
}

/** Returns "K, 7, M, Q, 4, X", which a screen reader speaks one character at a time. */
export function spellInviteCode(code: string): string {
  return [...code].join(', ');
}

/** Returns the text that Share link sends. The link is last, so that no text can run into it. */
export function formatInviteMessage(linkOrigin: string, code: string): string {
  return `Join my list on Eitherway with the code ${code}, or open ${linkOrigin}/join/${code}`;
}

/** Returns "Expires in 47 hours" or, in the last hour, "Expires in 5 minutes". */
export function formatInviteExpiry(remainingMs: number): string {
  // A device clock that runs behind the server's would overstate the lifetime.
  const hourCount = Math.floor(Math.min(remainingMs, INVITE_LIFETIME_MS) / HOUR_MS);
  if (hourCount > 0) return `Expires in ${formatCount(hourCount, 'hour')}`;
  return `Expires in ${formatCount(Math.max(1, Math.floor(remainingMs / MINUTE_MS)), 'minute')}`;
}
