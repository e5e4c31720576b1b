/*
 * phrase    = (period | duration) "after" ("done" | "completion" | "completed")
 *           | period ["on" days]
 *           | "on" days ["of"] period | days "of" period
 *           | "every" ["other"] weekdays | "on" plural weekdays | "weekdays" | "weekends"
 * period    = ["once"] (adverb | "every" ["other" | cardinal] noun) | "once" "a" noun
 * duration  = ("a" | cardinal) noun
 * days      = weekdays | monthDay
 * monthDay  = ["the"] ordinal ["day"]
 *
 * Each function takes lowercase tokens, and returns null unless its production matches all of them.
 */
import { DAYS_PER_WEEK } from '../dates/localDate';
import type { RepeatRule } from './repeatRule';
import {
  isPluralWeekday,
  isQuantifier,
  parseCardinal,
  parseOrdinal,
  parsePeriodAdverb,
  parsePeriodNoun,
  parseWeekday,
  parseWeekdaySet,
  type Period,
} from './repeatVocabulary';

type DaySelection = Pick<RepeatRule, 'weekdays' | 'monthDay'>;

const COMPLETION_WORDS = new Set(['done', 'completion', 'completed']);
// "every" and "on" can recur inside a list: "every Monday and every Friday".
const LIST_SEPARATORS = new Set([';', '.', '/', '&', '+', 'and', 'every', 'each', 'on']);
const RANGE_SEPARATORS = new Set(['-', '–', '—', 'to', 'through', 'thru']);

function parseDuration(words: string[]): Period | null {
  const [countWord = '', noun = ''] = words;
  const count = countWord === 'a' ? 1 : parseCardinal(countWord);
  const period = parsePeriodNoun(noun);
  if (words.length !== 2 || count === null || period === null) return null;
  return { unit: period.unit, interval: period.interval * count };
}

function parsePeriod(words: string[]): Period | null {
  const [firstWord = '', ...rest] = words;
  if (firstWord === 'once') return rest[0] === 'a' ? parseDuration(rest) : parsePeriod(rest);
  if (rest.length === 0) return parsePeriodAdverb(firstWord);
  if (!isQuantifier(firstWord)) return null;
  if (rest[0] === 'other') return parseDuration(['two', ...rest.slice(1)]);
  return parseDuration(rest) ?? parseDuration(['one', ...rest]);
}

/** Parses "mon - fri" or "friday to monday". */
function parseWeekdayRange([startWord = '', separator = '', endWord = '']: string[]):
  number[] | null {
  const startWeekday = parseWeekday(startWord);
  const endWeekday = parseWeekday(endWord);
  if (startWeekday === null || endWeekday === null || !RANGE_SEPARATORS.has(separator)) return null;
  const length = ((endWeekday - startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return Array.from({ length }, (_, offset) => (startWeekday + offset) % DAYS_PER_WEEK);
}

function parseWeekdays(words: string[]): number[] | null {
  if (!parseWeekdaySet(words[0] ?? '') || !parseWeekdaySet(words.at(-1) ?? '')) return null;

  const weekdays: number[] = [];
  let index = 0;
  while (index < words.length) {
    const word = words[index] ?? '';
    const rangeWords = words.slice(index, index + 3);
    const range = parseWeekdayRange(rangeWords);
    const item = range ?? parseWeekdaySet(word);
    if (item) weekdays.push(...item);
    else if (!LIST_SEPARATORS.has(word)) return null;
    index += range ? rangeWords.length : 1;
  }
  return [...new Set(weekdays)].sort((first, second) => first - second);
}

function parseMonthDay(words: string[]): number | null {
  const [ordinal = '', ...rest] = words[0] === 'the' ? words.slice(1) : words;
  return rest.length === 0 || rest.join(' ') === 'day' ? parseOrdinal(ordinal) : null;
}

function parseDays(words: string[]): DaySelection | null {
  const weekdays = parseWeekdays(words);
  if (weekdays) return { weekdays };
  const monthDay = parseMonthDay(words);
  return monthDay === null ? null : { weekdays: null, monthDay };
}

function parseAfterDoneRule(words: string[]): RepeatRule | null {
  if (words.at(-2) !== 'after' || !COMPLETION_WORDS.has(words.at(-1) ?? '')) return null;
  const periodWords = words.slice(0, -2);
  const period = parsePeriod(periodWords) ?? parseDuration(periodWords);
  return period && { mode: 'afterDone', ...period, weekdays: null };
}

/** Parses "every 2 weeks", optionally followed by "on Saturday" or "on the 1st". */
function parsePeriodFirstRule(words: string[]): RepeatRule | null {
  const onIndex = words.indexOf('on');
  const period = parsePeriod(onIndex === -1 ? words : words.slice(0, onIndex));
  if (period === null) return null;
  const days = onIndex === -1 ? { weekdays: null } : parseDays(words.slice(onIndex + 1));
  return days && { mode: 'calendar', ...period, ...days };
}

/** Parses "on Saturday every 2 weeks" or "the 1st of every month". */
function parseDaysFirstRule(words: string[]): RepeatRule | null {
  const periodIndex = words.findIndex((word) => isQuantifier(word) || parsePeriodAdverb(word));
  const period = periodIndex > 0 ? parsePeriod(words.slice(periodIndex)) : null;
  const hasOn = words[0] === 'on';
  const hasOf = words[periodIndex - 1] === 'of';
  if (period === null || !(hasOn || hasOf)) return null;
  const days = parseDays(words.slice(hasOn ? 1 : 0, hasOf ? periodIndex - 1 : periodIndex));
  return days && { mode: 'calendar', ...period, ...days };
}

function parseWeeklyRule(weekdayWords: string[], interval: number): RepeatRule | null {
  const weekdays = parseWeekdays(weekdayWords);
  return weekdays && { mode: 'calendar', unit: 'week', interval, weekdays };
}

/** Parses "every Monday", "every other Monday", "on Mondays" or "weekdays". */
function parseWeekdaysOnlyRule(words: string[]): RepeatRule | null {
  const [firstWord = '', secondWord = ''] = words;
  if (isQuantifier(firstWord) && secondWord === 'other') {
    // "Every other weekday" means alternate business days, which no rule can express.
    return words.includes('weekday') ? null : parseWeeklyRule(words.slice(2), 2);
  }
  if (isQuantifier(firstWord) || (firstWord === 'on' && isPluralWeekday(secondWord))) {
    return parseWeeklyRule(words.slice(1), 1);
  }
  const isAdverb = words.length === 1 && (firstWord === 'weekdays' || firstWord === 'weekends');
  return isAdverb ? parseWeeklyRule(words, 1) : null;
}

/**
 * Parses `tokens` as one whole phrase. Only the syntax is checked: the result of "every 100 weeks"
 * or "every day on Monday" is a rule that the caller must reject.
 */
export function parsePhraseTokens(tokens: string[]): RepeatRule | null {
  // An inner comma carries no meaning: "every 2 weeks, on Saturday".
  const words = tokens.filter((token, index) => token !== ',' || index === 0);
  return (
    parseAfterDoneRule(words) ??
    parsePeriodFirstRule(words) ??
    parseDaysFirstRule(words) ??
    parseWeekdaysOnlyRule(words)
  );
}
