import { collapseWhitespace, trimPadding } from '../text/whitespace';

const LINE_BREAK_PATTERN = /[\n\v\f\r\u0085\u2028\u2029]+/;

/** WhatsApp inserts word joiners between a list marker and its space. */
const WORD_JOINER_PATTERN = /\u2060/g;

/** Matches a horizontal rule, such as "---". */
const DIVIDER_PATTERN = /^[-–—*_=]+$/;

const BULLET_PATTERNS = [
  // Bullet symbols, and the private-use code points of Word's symbol fonts.
  /^[•◦‣⁃∙·●○■▪▫◆◇❖➢➤►▸→\uF000-\uF0FF]\uFE0F?/,
  /^[-–—*+](?=\s)/,
  // Without a space: "-Milk" and "*Milk", but not "-5 degrees", "-£20" or "*urgent*".
  /^[-–—](?=[a-zÀ-ž[])/i,
  /^\*(?=[^*]*$)/,
  // Word's symbol-font bullets as plain text.
  /^[ovØü§](?=\t)/,
];

const NUMBERING_PATTERNS = [
  // "1." and "1.2.", but not "1.5 kg".
  /^(?:\d{1,3}\.){1,4}(?=\s|$)/,
  /^\d{1,2}\.(?=[a-zÀ-ž])/i,
  // "1)", "(1)", "a)" and "(iv)".
  /^\(?(?:\d{1,3}|[a-z]|[ivx]{2,4})\)/i,
  // "1 - Milk", but not "1 - 2 onions".
  /^\d{1,2} ?[-–:](?= [a-zÀ-ž])/i,
  // An uppercase letter needs Word's tab, because "J. Smith" starts with an initial.
  /^(?:[a-z]|[ivx]{2,4})\.(?=\s)/,
  /^(?:[A-Z]|[IVX]{2,4})\.(?=\t)/,
  // Keycap emoji.
  /^(?:\d\uFE0F?\u20E3|🔟)/,
];

const CHECKBOX_PATTERNS = [/^\[\s?[x✓✔]?\s?\]/i, /^(?:[☐☑☒□✓✔✅⬜◻◽]|🔲|🔳)\uFE0F?/];

/** The order in which markers nest. Each step removes at most one marker. */
const MARKER_STEPS = [BULLET_PATTERNS, NUMBERING_PATTERNS, BULLET_PATTERNS, CHECKBOX_PATTERNS];
/** A single line is no numbered list, so "5: pick up the keys" keeps its number. */
const SINGLE_LINE_MARKER_STEPS = [BULLET_PATTERNS, CHECKBOX_PATTERNS];

function removeMarker(line: string, patterns: RegExp[]): string {
  const matchingPattern = patterns.find((pattern) => pattern.test(line));
  return matchingPattern ? trimPadding(line.replace(matchingPattern, '')) : line;
}

/**
 * Returns the text of each non-blank line of `text`, without its list markers. The caller enforces
 * the limits on line count and title length.
 */
export function parsePastedList(text: string): string[] {
  const lines = text
    .replace(WORD_JOINER_PATTERN, '')
    .split(LINE_BREAK_PATTERN)
    .map(trimPadding)
    .filter((line) => line !== '');
  const markerSteps = lines.length > 1 ? MARKER_STEPS : SINGLE_LINE_MARKER_STEPS;
  return lines
    .map((line) => collapseWhitespace(markerSteps.reduce(removeMarker, line)))
    .filter((entry) => entry !== '' && !DIVIDER_PATTERN.test(entry));
}
