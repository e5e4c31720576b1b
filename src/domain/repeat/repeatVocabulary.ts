import moment from 'moment';

import { MONTHS_PER_YEAR } from '../dates/localDate';
import type { RepeatRule } from './repeatRule';

export type Period = Pick<RepeatRule, 'unit' | 'interval'>;

export const BUSINESS_WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5];
export const WEEKEND_WEEKDAYS: readonly number[] = [0, 6];

const DAY: Period = { unit: 'day', interval: 1 };
const WEEK: Period = { unit: 'week', interval: 1 };
const FORTNIGHT: Period = { unit: 'week', interval: 2 };
const MONTH: Period = { unit: 'month', interval: 1 };
const YEAR: Period = { unit: 'month', interval: MONTHS_PER_YEAR };

const PERIOD_BY_NOUN = new Map([
  ['day', DAY],
  ['week', WEEK],
  ['fortnight', FORTNIGHT],
  ['month', MONTH],
  ['year', YEAR],
]);

// "Biweekly" and "bimonthly" are omitted because each has two meanings.
const PERIOD_BY_ADVERB = new Map([
  ['daily', DAY],
  ['everyday', DAY],
  ['weekly', WEEK],
  ['fortnightly', FORTNIGHT],
  ['monthly', MONTH],
  ['yearly', YEAR],
  ['annually', YEAR],
]);

const NUMBER_WORDS = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
];
const WEEKDAY_NAMES = moment.weekdays().map((name) => name.toLowerCase());
const WEEKDAY_ABBREVIATIONS = [
  ['sun'],
  ['mon'],
  ['tue', 'tues'],
  ['wed', 'weds'],
  ['thu', 'thur', 'thurs'],
  ['fri'],
  ['sat'],
];

function removePluralSuffix(word: string): string {
  return word.endsWith('s') ? word.slice(0, -1) : word;
}

export function isQuantifier(word: string): boolean {
  return word === 'every' || word === 'each';
}

export function parsePeriodNoun(word: string): Period | null {
  return PERIOD_BY_NOUN.get(removePluralSuffix(word)) ?? null;
}

export function parsePeriodAdverb(word: string): Period | null {
  return PERIOD_BY_ADVERB.get(word) ?? null;
}

/** Parses digits or a number word up to twelve. The range is not validated. */
export function parseCardinal(word: string): number | null {
  if (/^\d+$/.test(word)) return Number(word);
  return NUMBER_WORDS.includes(word) ? NUMBER_WORDS.indexOf(word) : null;
}

/** Parses "first", or digits with an ordinal suffix. The range is not validated. */
export function parseOrdinal(word: string): number | null {
  if (word === 'first') return 1;
  return /^\d+(st|nd|rd|th)$/.test(word) ? parseInt(word, 10) : null;
}

/** Parses a full, plural or abbreviated weekday name, with Sunday = 0. */
export function parseWeekday(word: string): number | null {
  const singular = removePluralSuffix(word);
  const weekday = WEEKDAY_ABBREVIATIONS.findIndex(
    (abbreviations, index) => abbreviations.includes(word) || WEEKDAY_NAMES[index] === singular,
  );
  return weekday === -1 ? null : weekday;
}

/** Parses a weekday name, "weekday" or "weekend" into the weekdays that it denotes. */
export function parseWeekdaySet(word: string): readonly number[] | null {
  const singular = removePluralSuffix(word);
  if (singular === 'weekday') return BUSINESS_WEEKDAYS;
  if (singular === 'weekend') return WEEKEND_WEEKDAYS;
  const weekday = parseWeekday(word);
  return weekday === null ? null : [weekday];
}

/** Returns true for "mondays" and "weekends", but not for the abbreviations "tues" and "thurs". */
export function isPluralWeekday(word: string): boolean {
  return parseWeekdaySet(word) !== null && (word.endsWith('days') || word === 'weekends');
}
