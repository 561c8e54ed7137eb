import { getCalendars } from 'expo-localization';
import type { Clock } from './device.types';

export const systemClock: Clock = {
  now: () => Date.now(),
  // Read on every call: the zone changes while the process is alive when the user travels.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
