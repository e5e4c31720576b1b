import { getCalendars } from 'expo-localization';

import type { Clock } from '../platform';

/** Asks the system on each call, because Hermes caches the time zone until the app restarts. */
export const deviceClock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  is24HourFormat: () => getCalendars()[0].uses24hourClock ?? false,
};
