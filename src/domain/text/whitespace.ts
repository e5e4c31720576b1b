/**
 * Matches a character other than whitespace (which includes the BOM), NUL, a zero-width character
 * or a bidirectional control. Only the ends are trimmed, because emoji need their inner joiners.
 */
const VISIBLE_CHARACTER_PATTERN = /[^\s\0\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;

/** Like `trim`, but also removes invisible characters. */
export function trimPadding(text: string): string {
  const startIndex = text.search(VISIBLE_CHARACTER_PATTERN);
  if (startIndex === -1) return '';
  let endIndex = text.length;
  while (!VISIBLE_CHARACTER_PATTERN.test(text.charAt(endIndex - 1))) endIndex -= 1;
  return text.slice(startIndex, endIndex);
}

/** Trims `text`, and replaces each inner run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return trimPadding(text).replace(/\s+/g, ' ');
}
