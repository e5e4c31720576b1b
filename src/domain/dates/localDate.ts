import moment, { type Moment } from 'moment';

import { DAY_MS, MINUTE_MS, type LocalDate } from './time';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

export interface LocalTime {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

interface TimeZoneCache {
  formatter: Intl.DateTimeFormat;
  /** The zone's UTC offset at the start of a UTC day, keyed by days since the Unix epoch. */
  offsetMsByEpochDay: Map<number, number>;
}

const cacheByTimeZone = new Map<string, TimeZoneCache>();

function getTimeZoneCache(timeZone: string): TimeZoneCache {
  const existingCache = cacheByTimeZone.get(timeZone);
  if (existingCache) return existingCache;

  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
  const cache: TimeZoneCache = { formatter, offsetMsByEpochDay: new Map() };
  cacheByTimeZone.set(timeZone, cache);
  return cache;
}

function computeOffsetMs(timestampMs: number, formatter: Intl.DateTimeFormat): number {
  // Engines differ in the separators of the en-US pattern, but not in the order of its fields.
  const fields = formatter.format(timestampMs).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // With `hour12: false`, some engines format the first hour of the day as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(timestampMs / MINUTE_MS) * MINUTE_MS;
}

function getDayStartOffsetMs(epochDay: number, cache: TimeZoneCache): number {
  const offsetMs =
    cache.offsetMsByEpochDay.get(epochDay) ?? computeOffsetMs(epochDay * DAY_MS, cache.formatter);
  cache.offsetMsByEpochDay.set(epochDay, offsetMs);
  return offsetMs;
}

/** Intl is a native call on Hermes, so it runs per timestamp only on a day with a transition. */
function getOffsetMs(timestampMs: number, timeZone: string): number {
  const cache = getTimeZoneCache(timeZone);
  const epochDay = Math.floor(timestampMs / DAY_MS);
  const offsetMs = getDayStartOffsetMs(epochDay, cache);
  const hasTransition = offsetMs !== getDayStartOffsetMs(epochDay + 1, cache);
  return hasTransition ? computeOffsetMs(timestampMs, cache.formatter) : offsetMs;
}

export function getUtcDate(timestampMs: number): LocalDate {
  return new Date(timestampMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the date at `timestampMs` in the IANA zone `timeZone`. */
export function getLocalDate(timestampMs: number, timeZone: string): LocalDate {
  return getUtcDate(timestampMs + getOffsetMs(timestampMs, timeZone));
}

/** Returns the wall-clock time at `timestampMs` in the IANA zone `timeZone`. */
export function getLocalTime(timestampMs: number, timeZone: string): LocalTime {
  const wallClock = new Date(timestampMs + getOffsetMs(timestampMs, timeZone));
  return { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
}

/** Returns the positive duration from `nowMs` until the date changes in `timeZone`. */
export function getMsUntilNextDay(nowMs: number, timeZone: string): number {
  const today = getLocalDate(nowMs, timeZone);
  const wallClockMidnightMs = Date.parse(today) + DAY_MS;
  const estimatedMs = wallClockMidnightMs - getOffsetMs(nowMs, timeZone);
  const correctedMs = wallClockMidnightMs - getOffsetMs(estimatedMs, timeZone);
  // Where DST starts at midnight (America/Santiago), the next day begins at the transition.
  const isMidnightSkipped = getLocalDate(correctedMs, timeZone) === today;
  return (isMidnightSkipped ? estimatedMs : correctedMs) - nowMs;
}

/** Returns `date` as a UTC moment, built from a timestamp to avoid moment's slow string parser. */
export function createUtcMoment(date: LocalDate): Moment {
  return moment.utc(Date.parse(date));
}

// `Date.parse` reads a date-only ISO string as UTC, in which every day lasts DAY_MS.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns the number of days from `earlierDate` to `laterDate`; negative if they are reversed. */
export function getDayDifference(laterDate: LocalDate, earlierDate: LocalDate): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

/** Returns the weekday of `date`, with Sunday = 0. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the index of `weekday` (Sunday = 0) in a week that starts on Monday. */
export function getMondayBasedIndex(weekday: number): number {
  return (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

export function getLaterDate(firstDate: LocalDate, secondDate: LocalDate): LocalDate {
  return firstDate > secondDate ? firstDate : secondDate;
}
