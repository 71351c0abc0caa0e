import { getCalendars } from 'expo-localization';

import type { Clock } from './deviceServices';

export const nativeClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
