import { isPhraseBoundary } from './repeat/repeatBoundary';
import { parsePhraseTokens } from './repeat/repeatGrammar';
import { repeatRuleSchema, type RepeatRule } from './repeat/repeatRule';

export interface ParsedTitle {
  title: string;
  repeat: RepeatRule | null;
}

interface Token {
  /** The token's text in lowercase. */
  word: string;
  startOffset: number;
  endOffset: number;
}

interface PhraseMatch {
  repeat: RepeatRule;
  firstToken: Token;
  precedingTokens: Token[];
}

/** Exceeds the longest phrase without a duplicate weekday, and makes the search constant-time. */
const MAX_PHRASE_TOKEN_COUNT = 32;

/** Matches an initialism ("a.m."), a word, or one punctuation mark. Skips zero-width spaces. */
const TOKEN_PATTERN = /(?:[a-z]\.){2,4}|[^\s\u200B,;:.…!?()[\]/|&+–—-]+|[^\s\u200B]/gi;

const SEPARATOR_PUNCTUATION = new Set(',;:.…/|–—-([');
const TRAILING_PUNCTUATION = new Set([...SEPARATOR_PUNCTUATION, ...'!?)]']);

function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    word: match[0].toLowerCase(),
    startOffset: match.index,
    endOffset: match.index + match[0].length,
  }));
}

function trimTrailingTokens(tokens: Token[], punctuation: Set<string>): Token[] {
  return tokens.slice(0, tokens.findLastIndex(({ word }) => !punctuation.has(word)) + 1);
}

/** Returns the longest suffix of `tokens` that the grammar accepts. */
function findTrailingPhrase(tokens: Token[]): PhraseMatch | null {
  const candidates = tokens.slice(-MAX_PHRASE_TOKEN_COUNT);
  const words = candidates.map(({ word }) => word);
  for (const [index, firstToken] of candidates.entries()) {
    const phraseWords = words.slice(index);
    const repeat = parsePhraseTokens(phraseWords);
    if (repeat) {
      return { repeat, firstToken, precedingTokens: tokens.slice(0, -phraseWords.length) };
    }
  }
  return null;
}

function isValidRule(repeat: RepeatRule): boolean {
  if (repeat.weekdays !== null && repeat.unit !== 'week') return false;
  if (repeat.monthDay !== undefined && repeat.unit !== 'month') return false;
  return repeatRuleSchema.safeParse(repeat).success;
}

function hasUnclosedBracket(title: string): boolean {
  return (
    title.lastIndexOf('(') > title.lastIndexOf(')') ||
    title.lastIndexOf('[') > title.lastIndexOf(']')
  );
}

/**
 * Splits `text` into a title and the rule of its trailing repeat phrase. The whole trimmed text is
 * the title if the phrase is missing, invalid, part of a longer expression, or all of the text.
 */
export function parseRepeatPhrase(text: string): ParsedTitle {
  const unparsed: ParsedTitle = { title: text.trim(), repeat: null };
  const phrase = findTrailingPhrase(trimTrailingTokens(tokenizeText(text), TRAILING_PUNCTUATION));
  // No shorter suffix is tried, so "every 100 weeks on Mondays" cannot match as "on Mondays".
  if (phrase === null || !isValidRule(phrase.repeat)) return unparsed;

  const titleTokens = trimTrailingTokens(phrase.precedingTokens, SEPARATOR_PUNCTUATION);
  const titleEndOffset = titleTokens.at(-1)?.endOffset;
  if (titleEndOffset === undefined) return unparsed;

  const title = text.slice(0, titleEndOffset).trim();
  const isIndependent = isPhraseBoundary({
    titleWords: titleTokens.map(({ word }) => word),
    separator: text.slice(titleEndOffset, phrase.firstToken.startOffset),
    firstPhraseWord: phrase.firstToken.word,
  });
  return isIndependent && !hasUnclosedBracket(title) ? { title, repeat: phrase.repeat } : unparsed;
}
