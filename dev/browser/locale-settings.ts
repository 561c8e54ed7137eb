import type { LocaleSettings } from '@/services/device/device.types';
import { readLocaleSettings } from '@/services/device/locale-settings';

/** Adds the fields that expo-localization reports only on a phone. */
export function readBrowserLocaleSettings(): LocaleSettings {
  const isUnitedStates = new Intl.Locale(navigator.language).maximize().region === 'US';
  const hourFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
  return {
    ...readLocaleSettings(),
    firstWeekday: isUnitedStates ? 0 : 1,
    uses24HourClock: !hourFormat.resolvedOptions().hour12,
    usesPounds: isUnitedStates,
  };
}
