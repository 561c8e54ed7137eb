import type { LocalDate } from '@/domain/dates';
import { getDateInZone } from '@/domain/time-zones';
import type { Clock } from './device/device.types';

/** Returns the date in the device's current time zone. */
export function getToday(clock: Clock): LocalDate {
  return getDateInZone(clock.now(), clock.getTimeZone());
}
