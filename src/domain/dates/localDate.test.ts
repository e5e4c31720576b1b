import fc from 'fast-check';

import {
  addDays,
  getDayDifference,
  getLocalDate,
  getLocalTime,
  getMsUntilNextDay,
  getWeekday,
} from './localDate';
import { HOUR_MS } from './time';

describe.each([
  ['America/New_York', '2027-01-12T01:30Z', '2027-01-11', 20, 30],
  ['America/New_York', '2027-03-14T06:59Z', '2027-03-14', 1, 59],
  ['America/New_York', '2027-03-14T07:00Z', '2027-03-14', 3, 0],
  ['America/New_York', '2027-11-07T04:05Z', '2027-11-07', 0, 5],
  ['Europe/Berlin', '2027-10-31T00:30Z', '2027-10-31', 2, 30],
  ['Europe/Berlin', '2027-10-31T01:30Z', '2027-10-31', 2, 30],
  ['Europe/Berlin', '2027-12-31T23:00Z', '2028-01-01', 0, 0],
  ['Australia/Sydney', '2027-10-02T13:59:59.999Z', '2027-10-02', 23, 59],
  ['Australia/Sydney', '2027-10-02T16:00Z', '2027-10-03', 3, 0],
  ['Asia/Kathmandu', '2027-01-12T18:15Z', '2027-01-13', 0, 0],
  ['UTC', '2027-01-13T00:00Z', '2027-01-13', 0, 0],
])('in %s at %s', (timeZone, instant, date, hour, minute) => {
  test('getLocalDate returns the date in the zone', () => {
    expect(getLocalDate(Date.parse(instant), timeZone)).toBe(date);
  });

  test('getLocalTime returns the wall-clock time', () => {
    expect(getLocalTime(Date.parse(instant), timeZone)).toEqual({ hour, minute });
  });
});

test('getLocalDate agrees with an uncached Intl format in any zone', () => {
  const property = fc.property(
    fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2040-01-01') }),
    (timeZone, timestampMs) => {
      // The Swedish date format is YYYY-MM-DD.
      const expected = new Date(timestampMs).toLocaleDateString('sv-SE', { timeZone });

      expect(getLocalDate(timestampMs, timeZone)).toBe(expected);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});

describe('getMsUntilNextDay', () => {
  test.each([
    ['America/New_York', '2027-01-11T20:30-05:00', 3.5],
    ['America/New_York', '2027-03-14T00:00-05:00', 23],
    ['America/New_York', '2027-11-07T00:00-04:00', 25],
    ['Europe/Berlin', '2027-03-27T00:00+01:00', 24],
    ['Europe/Berlin', '2027-03-28T00:00+01:00', 23],
    ['Europe/Berlin', '2027-10-31T00:00+02:00', 25],
    ['Australia/Sydney', '2027-04-04T00:00+11:00', 25],
    ['Australia/Sydney', '2027-10-03T00:00+10:00', 23],
    // Transitions at midnight.
    ['America/Santiago', '2024-09-07T22:00-04:00', 2],
    ['America/Santiago', '2024-04-06T22:00-03:00', 3],
    ['America/Havana', '2024-11-02T22:00-04:00', 2],
  ])('in %s at %s returns %d hours', (timeZone, instant, hourCount) => {
    expect(getMsUntilNextDay(Date.parse(instant), timeZone)).toBe(hourCount * HOUR_MS);
  });

  test('returns 1 in the last millisecond of a day', () => {
    expect(getMsUntilNextDay(Date.parse('2027-01-13T23:59:59.999+01:00'), 'Europe/Berlin')).toBe(1);
  });
});

describe.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 2, '2028-03-01'],
  ['2027-04-05', -30, '2027-03-06'],
])('%s plus %d days is %s', (startDate, dayCount, endDate) => {
  test('addDays returns the end date', () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  test('getDayDifference returns the day count', () => {
    expect(getDayDifference(endDate, startDate)).toBe(dayCount);
  });
});

test.each([
  ['2027-01-10', 0],
  ['2027-01-16', 6],
])('getWeekday maps %s to %d', (date, expected) => {
  expect(getWeekday(date)).toBe(expected);
});
