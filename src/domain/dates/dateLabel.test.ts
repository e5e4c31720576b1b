import { TODAY } from '../../../tests/support/fixtures/factories';
import {
  formatDayHeading,
  formatLongDate,
  formatRelativeDate,
  formatRelativeDatePhrase,
  formatShortDate,
  formatTime,
  formatUpcomingDates,
  getDateTile,
} from './dateLabel';

test('formatLongDate puts the day before the month', () => {
  expect(formatLongDate(TODAY)).toBe('Wednesday 13 January');
});

test.each([
  ['2027-01-23', '23 Jan'],
  ['2026-12-01', '1 Dec 2026'],
])('formatShortDate formats %s as "%s"', (date, expected) => {
  expect(formatShortDate(date, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-06', '6 Jan'],
  ['2027-01-07', 'Thursday'],
  ['2027-01-12', 'yesterday'],
  ['2027-01-13', 'today'],
  ['2027-01-14', 'tomorrow'],
  ['2027-01-19', 'Tuesday'],
  ['2027-01-20', '20 Jan'],
])('formatRelativeDate formats %s as "%s"', (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-14', 'tomorrow'],
  ['2027-01-17', 'on Sunday'],
  ['2027-01-23', 'on 23 Jan'],
])('formatRelativeDatePhrase formats %s as "%s"', (date, expected) => {
  expect(formatRelativeDatePhrase(date, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-14', 'Thursday 14 January'],
  ['2027-01-13', 'Today'],
  ['2027-01-12', 'Yesterday'],
  ['2027-01-11', 'Monday 11 January'],
])('formatDayHeading formats %s as "%s"', (date, expected) => {
  expect(formatDayHeading(date, TODAY)).toBe(expected);
});

test.each([
  [{ hour: 9, minute: 38 }, true, '9:38'],
  [{ hour: 18, minute: 5 }, true, '18:05'],
  [{ hour: 18, minute: 5 }, false, '6:05 pm'],
  [{ hour: 0, minute: 0 }, false, '12:00 am'],
  [{ hour: 12, minute: 0 }, false, '12:00 pm'],
])('formatTime formats %j with is24HourFormat %s as "%s"', (time, is24HourFormat, expected) => {
  expect(formatTime(time, is24HourFormat)).toBe(expected);
});

test.each([
  [[TODAY, '2027-01-17', '2027-01-20'], 'Today, then Sun 17 and Wed 20 Jan'],
  [['2027-01-14', '2027-01-28', '2027-02-11'], 'Tomorrow, then Thu 28 Jan and Thu 11 Feb'],
  [['2027-01-17', '2027-01-24'], 'Sun 17 Jan, then Sun 24 Jan'],
  [[TODAY, '2028-01-13', '2029-01-13'], 'Today, then Thu 13 Jan 2028 and Sat 13 Jan 2029'],
  [[TODAY], 'Today'],
  [[], ''],
])('formatUpcomingDates formats %j as "%s"', (dates, expected) => {
  expect(formatUpcomingDates(dates, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-16', { label: 'Sat', day: 16 }],
  ['2027-01-19', { label: 'Tue', day: 19 }],
  ['2027-01-20', { label: 'Jan', day: 20 }],
  ['2027-02-01', { label: 'Feb', day: 1 }],
])('getDateTile maps %s to %j', (date, expected) => {
  expect(getDateTile(date, TODAY)).toEqual(expected);
});
