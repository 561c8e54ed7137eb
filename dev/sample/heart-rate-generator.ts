import { MINUTE_MS, type Instant } from '@/domain/dates';
import type { SleepLevel, SleepSession } from '@/domain/records';
import type { HeartRateBlock } from './band-history.types';
import { getInstantAtHour } from './band-records';
import type { GeneratedDay } from './day-generator';
import type { Random } from './random';

const STAGE_OFFSET_BPM: Record<SleepLevel, number> = {
  deep: -1.5,
  light: -0.5,
  asleep: 0,
  rem: 2,
  restless: 4,
  wake: 6,
};

const PRE_SLEEP_MIN = 150;
const RECOVERY_MIN = 30;

/** The noise-free heart rate and the noise amplitude of each minute from `start`. */
interface Curve {
  start: Instant;
  bpm: Float32Array;
  noise: Float32Array;
}

interface Span {
  start: Instant;
  minuteCount: number;
  noise: number;
}

/** Overwrites the part of `curve` that `span` covers. `minute` counts from the span's start. */
function writeSpan(curve: Curve, span: Span, getBpm: (minute: number) => number): void {
  const spanIndex = (span.start - curve.start) / MINUTE_MS;
  const endIndex = Math.min(curve.bpm.length, spanIndex + span.minuteCount);
  for (let index = Math.max(0, spanIndex); index < endIndex; index++) {
    curve.bpm[index] = getBpm(index - spanIndex);
    curve.noise[index] = span.noise;
  }
}

function createAwakeCurve(start: Instant, day: GeneratedDay, random: Random): Curve {
  const minuteCount = (getInstantAtHour(day, 24) - start) / MINUTE_MS;
  const bpm = new Float32Array(minuteCount);
  for (let index = 0; index < minuteCount; index += 30) {
    bpm.fill(random.drawNormal(day.awakeHr, 3.5), index, index + 30);
  }
  return { start, bpm, noise: new Float32Array(minuteCount).fill(3.5) };
}

function writeExertion(curve: Curve, { start, bpm }: HeartRateBlock, awakeHr: number): void {
  const finalExcess = (bpm[bpm.length - 1] ?? awakeHr) - awakeHr;
  const recovery = {
    start: start + bpm.length * MINUTE_MS,
    minuteCount: Math.min(RECOVERY_MIN, bpm.length),
    noise: 2,
  };
  writeSpan(curve, { start, minuteCount: bpm.length, noise: 0 }, (minute) => bpm[minute] ?? 0);
  writeSpan(
    curve,
    recovery,
    (minute) => awakeHr + finalExcess * (1 - (minute + 1) / recovery.minuteCount) ** 3,
  );
}

function writeSleep(curve: Curve, session: SleepSession, sleepingHr: number): void {
  for (const { start, level, seconds } of session.stages) {
    // Heart rate keeps falling over the first hours of a session.
    const earlyExcess = 5 * Math.exp(-(start - session.startUtc) / MINUTE_MS / 120);
    const bpm = sleepingHr + earlyExcess + STAGE_OFFSET_BPM[level];
    writeSpan(curve, { start, minuteCount: seconds / 60, noise: 1.3 }, () => bpm);
  }
}

function writeSleepOfDay(curve: Curve, { sleep, sleepingHr }: GeneratedDay): void {
  const bedtime = sleep.find((session) => !session.isNap)?.startUtc;
  if (bedtime !== undefined) {
    const evening = {
      start: bedtime - PRE_SLEEP_MIN * MINUTE_MS,
      minuteCount: PRE_SLEEP_MIN,
      noise: 2,
    };
    writeSpan(curve, evening, (minute) => sleepingHr + 16 - (11 * minute) / PRE_SLEEP_MIN);
  }
  for (const session of sleep) writeSleep(curve, session, sleepingHr);
}

/** Adds autocorrelated noise. */
function sampleCurve(curve: Curve, random: Random): Uint8Array {
  const readings = new Uint8Array(curve.bpm.length);
  let deviation = 0;
  for (let index = 0; index < readings.length; index++) {
    deviation = 0.8 * deviation + random.drawNumber(-1, 1);
    readings[index] = Math.round((curve.bpm[index] ?? 0) + deviation * (curve.noise[index] ?? 0));
  }
  return readings;
}

/** Generates the minutes from `start` to the end of `day`. The evening belongs to `nextDay`'s night. */
export function generateHeartRate(
  start: Instant,
  day: GeneratedDay,
  nextDay: GeneratedDay | undefined,
  random: Random,
): HeartRateBlock {
  const curve = createAwakeCurve(start, day, random);
  if (random.drawBoolean(0.2)) {
    const charging = {
      start: getInstantAtHour(day, 11),
      minuteCount: random.drawInteger(40, 70),
      noise: 0,
    };
    writeSpan(curve, charging, () => 0);
  }
  writeSleepOfDay(curve, day);
  if (nextDay) writeSleepOfDay(curve, nextDay);
  for (const exertion of day.exertions) writeExertion(curve, exertion, day.awakeHr);
  return { start, bpm: sampleCurve(curve, random) };
}
