import { MINUTE_MS } from '@/domain/dates';
import { scoreAge } from '@/domain/scores/age-score';
import { scoreReadiness } from '@/domain/scores/readiness-score';
import { scoreSleep } from '@/domain/scores/sleep-score';
import { scoreStress } from '@/domain/scores/stress-score';
import { TODAY } from '@test/support/dates';
import { buildDays, buildHeartRateDays, buildSession, buildSleepDay } from '@test/support/records';

const WAKE = `${TODAY}T07:00:00Z`;

function buildNight(inBedSeconds, summary = {}) {
  const start = new Date(Date.parse(WAKE) - inBedSeconds * 1000).toISOString();
  return buildSleepDay(TODAY, [buildSession(start, WAKE, summary)]);
}

export function buildSleepScore({ deepMin, lightMin, remMin, awakeSeconds, hasStages = true }) {
  const durationMin = deepMin + lightMin + remMin;
  const summary = hasStages ? { durationMin, deepMin, lightMin, remMin } : { durationMin };
  return scoreSleep(buildNight(durationMin * 60 + awakeSeconds, summary));
}

export function buildReadinessScore({ vitals, sleep, baselineDays }) {
  return scoreReadiness({ ...vitals, sleep, baselineDays, isNightInProgress: false });
}

/** A night from 23:00 to 07:00, with `eveningBpm` in the 2 hours before it. */
export function buildStressScore({ restingHr, eveningBpm, nightBpm, nightReadingCount }) {
  const onset = Date.parse(WAKE) - 480 * MINUTE_MS;
  const heartRateDays = buildHeartRateDays(
    [onset - 120 * MINUTE_MS, 120, eveningBpm],
    [onset, nightReadingCount, nightBpm],
  );
  return scoreStress(buildNight(480 * 60), restingHr, heartRateDays);
}

/** `vo2maxValues` has one element per day, the last for the scored date. */
export function buildAgeScore({ vo2maxValues, birthYear, sex }) {
  const days = buildDays(
    TODAY,
    vo2maxValues.map((vo2max) => ({ vo2max })),
  );
  return scoreAge(TODAY, days, { birthYear, sex });
}
