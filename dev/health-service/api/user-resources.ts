import { DAY_MS, type Instant } from '@/domain/dates';
import { getZoneOffsetMin } from '@/domain/time-zones';
import type { AccountSnapshot } from '../accounts/account.types';
import { formatDuration, formatInstant } from './wire-format';

export const BAND_MODEL = 'Charge 6';

const CHARGE_CYCLE_MS = 6 * DAY_MS;

/** The battery drains from 100% to 25% between charges. */
function formatBattery(time: Instant) {
  const batteryLevel = Math.round(100 - (75 * (time % CHARGE_CYCLE_MS)) / CHARGE_CYCLE_MS);
  return { batteryLevel, batteryStatus: batteryLevel > 60 ? 'High' : 'Medium' };
}

export function formatIdentity({ id }: AccountSnapshot) {
  return { name: 'users/me/identity', healthUserId: id };
}

export function formatSettings({ id, now, timeZone }: AccountSnapshot) {
  return {
    name: `users/${id}/settings`,
    timeZone,
    utcOffset: formatDuration(getZoneOffsetMin(now, timeZone)),
    weightUnit: 'WEIGHT_UNIT_KILOGRAMS',
    languageLocale: 'en-US',
  };
}

export function formatPairedDevices({ id, now, history, lastSyncTime }: AccountSnapshot) {
  const phone = {
    name: `users/${id}/pairedDevices/1`,
    deviceType: 'TRACKER',
    deviceVersion: 'MobileTrack',
    batteryStatus: 'Empty',
    lastSyncTime: formatInstant(now),
  };
  const band = {
    name: `users/${id}/pairedDevices/2`,
    deviceType: 'TRACKER',
    deviceVersion: BAND_MODEL,
    ...formatBattery(lastSyncTime),
    lastSyncTime: formatInstant(lastSyncTime),
    features: ['SLEEP'],
  };
  return { pairedDevices: history ? [phone, band] : [phone] };
}
