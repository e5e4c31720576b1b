import { getCalendars } from 'expo-localization';

import { deviceClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('follows a change of the system time zone', () => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Europe/London' }]);
  deviceClock.getTimeZone();

  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);

  expect(deviceClock.getTimeZone()).toBe('Asia/Tokyo');
});

test.each([
  [true, true],
  [false, false],
  [null, false],
])('maps the 24-hour setting %s to %s', (uses24hourClock, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);

  expect(deviceClock.is24HourFormat()).toBe(expected);
});
