import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { LocaleSettings } from './device.types';

export function readLocaleSettings(): LocaleSettings {
  const [calendar] = getCalendars();
  const [locale] = getLocales();
  return {
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    uses24HourClock: calendar.uses24hourClock ?? true,
    usesPounds: locale.measurementSystem === 'us',
  };
}
