import { MINUTE_MS } from '@/domain/dates';
import { scoreAge } from '@/domain/scores/age-score';
import { scoreReadiness } from '@/domain/scores/readiness-score';
import { scoreSleep } from '@/domain/scores/sleep-score';
import { scoreStress } from '@/domain/scores/stress-score';
import { describeScore } from '@/screens/app/score-info/breakdowns/score-breakdown';
import { buildDays, buildHeartRateDays, buildSession, buildSleepDay } from '@test/support/records';

const DATE = '2027-01-07';
const WAKE = `${DATE}T07:00:00Z`;

function buildNight(inBedSeconds, summary = {}) {
  const start = new Date(Date.parse(WAKE) - inBedSeconds * 1000).toISOString();
  return buildSleepDay(DATE, [buildSession(start, WAKE, summary)]);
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
    DATE,
    vo2maxValues.map((vo2max) => ({ vo2max })),
  );
  return scoreAge(DATE, days, { birthYear, sex });
}

/** Returns the breakdown of `score`, and the right-hand text of all its rows as `lines`. */
export function printScore(kind, score, clock = '24') {
  const breakdown = describeScore(kind, { [kind]: score }, { clock, today: DATE });
  const { steps, followUpStep, total } = breakdown;
  const rows = [...steps, followUpStep].flatMap((step) => [...(step?.rows ?? []), step?.result]);
  return {
    ...breakdown,
    lines: [...rows.map((row) => row?.value), total?.formula].filter(Boolean),
  };
}
