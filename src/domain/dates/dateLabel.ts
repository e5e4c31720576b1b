import { joinWithAnd } from '../text/joinWithAnd';
import { createUtcMoment, DAYS_PER_WEEK, getDayDifference, type LocalTime } from './localDate';
import type { LocalDate } from './time';

export interface DateTileContent {
  /** An abbreviated weekday or month. */
  label: string;
  day: number;
}

const ADVERB_BY_DAY_OFFSET = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

function getDayAdverb(date: LocalDate, today: LocalDate): string | null {
  return ADVERB_BY_DAY_OFFSET.get(getDayDifference(date, today)) ?? null;
}

/** Returns whether `date` is close enough to `today` for its weekday to identify it. */
function isWithinSixDays(date: LocalDate, today: LocalDate): boolean {
  return Math.abs(getDayDifference(date, today)) < DAYS_PER_WEEK;
}

function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.startsWith(secondDate.slice(0, 'YYYY'.length));
}

function isSameMonth(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.startsWith(secondDate.slice(0, 'YYYY-MM'.length));
}

function formatDate(date: LocalDate, pattern: string): string {
  return createUtcMoment(date).format(pattern);
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Returns "Wednesday 13 January". */
export function formatLongDate(date: LocalDate): string {
  return formatDate(date, 'dddd D MMMM');
}

/** Returns "23 Jan", or "23 Jan 2028" outside the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, isSameYear(date, today) ? 'D MMM' : 'D MMM YYYY');
}

/** Returns "Sun 10 Jan", or "Mon 10 Jan 2028" outside the year of `today`. */
export function formatWeekdayDate(date: LocalDate, today: LocalDate): string {
  return `${formatDate(date, 'ddd')} ${formatShortDate(date, today)}`;
}

/** Returns "today", "yesterday", "tomorrow", "Sunday" within six days, or else the short date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (!isWithinSixDays(date, today)) return formatShortDate(date, today);
  return getDayAdverb(date, today) ?? formatDate(date, 'dddd');
}

/** Returns the relative date as an adverbial: "tomorrow", "on Sunday" or "on 23 Jan". */
export function formatRelativeDatePhrase(date: LocalDate, today: LocalDate): string {
  return getDayAdverb(date, today) ?? `on ${formatRelativeDate(date, today)}`;
}

/** Returns "Today", "Yesterday", or else the long date. */
export function formatDayHeading(date: LocalDate, today: LocalDate): string {
  const adverb = getDayAdverb(date, today);
  return adverb !== null && date <= today ? capitalizeWord(adverb) : formatLongDate(date);
}

/** Returns "18:05" or "6:05 pm". */
export function formatTime({ hour, minute }: LocalTime, is24HourFormat: boolean): string {
  const paddedMinute = String(minute).padStart(2, '0');
  if (is24HourFormat) return `${hour}:${paddedMinute}`;
  return `${hour % 12 || 12}:${paddedMinute} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Returns "Today, then Sun 17 and Wed 20 Jan" for ascending `dates`. */
export function formatUpcomingDates(dates: readonly LocalDate[], today: LocalDate): string {
  const [firstDate, ...laterDates] = dates;
  if (firstDate === undefined) return '';

  const adverb = getDayAdverb(firstDate, today);
  const firstLabel = adverb ? capitalizeWord(adverb) : formatWeekdayDate(firstDate, today);
  if (laterDates.length === 0) return firstLabel;

  const laterLabels = laterDates.map((date, index) => {
    const nextDate = laterDates[index + 1];
    const shouldOmitMonth = nextDate !== undefined && isSameMonth(date, nextDate);
    return shouldOmitMonth ? formatDate(date, 'ddd D') : formatWeekdayDate(date, today);
  });
  return `${firstLabel}, then ${joinWithAnd(laterLabels)}`;
}

/** Returns the day of the month, labeled with its weekday within six days, or else its month. */
export function getDateTile(date: LocalDate, today: LocalDate): DateTileContent {
  const label = formatDate(date, isWithinSixDays(date, today) ? 'ddd' : 'MMM');
  return { label, day: createUtcMoment(date).date() };
}
