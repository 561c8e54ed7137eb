import { getTrailingRange, listDates, expandRange } from '@/domain/dates';
import { scoreDay } from '@/domain/scores/day-scores';
import { buildSleepDays } from '@/domain/sleep/sleep-days';
import { getDateInZone } from '@/domain/time-zones';
import { createSimulatedClock } from '@dev/node/simulated-clock';
import { createSampleData } from '@dev/sample/sample-data';

const DAILY_FIELDS = ['steps', 'activeMin', 'zoneMin', 'restingHr', 'hrvMs', 'weightKg', 'vo2max'];

export function createSampleAt(start, timeZone = 'Europe/London') {
  const deviceClock = createSimulatedClock({ start, timeZone });
  return { ...createSampleData(deviceClock), deviceClock };
}

export async function readRecords({ source }, type, range) {
  const { records } = await source.fetchRange({ type, range }, new AbortController().signal);
  return records;
}

/** Returns the values and scores of the sample's last `dayCount` dates, oldest first. */
export async function scoreSample(sample, dayCount) {
  const { source, clock, demographics } = sample;
  const range = getTrailingRange(getDateInZone(clock.now(), clock.getTimeZone()), dayCount);
  const days = listDates(range).map((localDate) => ({ localDate }));
  for (const field of DAILY_FIELDS) {
    const readings = await readRecords(sample, field, range);
    for (const day of days) {
      day[field] = readings.find(({ localDate }) => localDate === day.localDate)?.value ?? null;
    }
  }
  const { lastSyncTime } = await source.fetchDevice();
  const evidence = { now: clock.now(), lastUploadAt: lastSyncTime };
  const sleepDays = buildSleepDays(range, await readRecords(sample, 'sleep', range), evidence);
  const heartRateDays = await readRecords(sample, 'heartRate', expandRange(range, 1, 1));
  const context = { days, heartRateDays, demographics };
  return days.map((day, index) => ({ ...day, ...scoreDay(day, sleepDays[index], context) }));
}
