import { computeSum, roundHalfUp } from '@/domain/statistics';
import { generateBriskWalks, generateTotals, generateWorkout } from './activity-generator';
import type { BandDay, HeartRateBlock } from './band-history.types';
import type { DayScenario } from './day-scenario';
import { createRandom, getDrift } from './random';
import { generateSleep, type NightOffsets } from './sleep-generator';

/** Differences from the person's usual values. */
const NIGHT_EFFECTS = {
  ordinary: { hrvMs: 0, restingHr: 0, sleepingHr: 0 },
  restful: { hrvMs: 5, restingHr: -1.5, sleepingHr: -1 },
  bad: { hrvMs: -7, restingHr: 2, sleepingHr: 5 },
  alcohol: { hrvMs: -11, restingHr: 3, sleepingHr: 7 },
};

/** A day, with the inputs from which its minute heart rate is generated on demand. */
export interface GeneratedDay extends BandDay {
  awakeHr: number;
  sleepingHr: number;
  exertions: HeartRateBlock[];
}

function getNightEffect({ isAfterAlcohol, isBadNight, isRestfulNight }: DayScenario) {
  if (isAfterAlcohol) return NIGHT_EFFECTS.alcohol;
  if (isRestfulNight) return NIGHT_EFFECTS.restful;
  return isBadNight ? NIGHT_EFFECTS.bad : NIGHT_EFFECTS.ordinary;
}

/** Fitness drifts over months and recovery over days. Both move several measurements together. */
function generateMeasurements(seed: number, scenario: DayScenario) {
  const { date } = scenario;
  const random = createRandom(seed, date, 'measurements');
  const fitness =
    getDrift(`${seed}/season`, date, 120) + 0.25 * getDrift(`${seed}/month`, date, 20);
  const drawnRecovery = random.drawNormal(getDrift(`${seed}/recovery`, date, 6), 0.7);
  const recovery = scenario.isRestfulNight ? 0 : drawnRecovery;
  const effect = getNightEffect(scenario);
  const baseHr = random.drawNormal(55.5 - fitness - recovery, 0.7);
  return {
    hrvMs: roundHalfUp(random.drawNormal(48 + 2 * fitness + 3 * recovery + effect.hrvMs, 2), 1),
    restingHr: Math.round(baseHr + effect.restingHr),
    sleepingHr: random.drawNormal(baseHr - 1 + effect.sleepingHr, 0.9),
    awakeHr: baseHr + 18,
    vo2max: roundHalfUp(random.drawNormal(41.3 + 0.9 * fitness + scenario.vo2maxGain, 0.03), 1),
    weightKg: roundHalfUp(random.drawNormal(72 - 1.2 * fitness, 0.2), 1),
  };
}

export function generateDay(
  seed: number,
  scenario: DayScenario,
  offsets: NightOffsets,
): GeneratedDay {
  const { date } = scenario;
  const day = { date, offsetMin: offsets.endOffsetMin };
  const { awakeHr, sleepingHr, weightKg, hrvMs, ...nightly } = generateMeasurements(seed, scenario);
  const sleep = generateSleep(scenario, offsets, createRandom(seed, date, 'sleep'));

  const random = createRandom(seed, date, 'activity');
  const generatedWorkouts = scenario.workouts.map((entry) => generateWorkout(day, entry, random));
  const workouts = generatedWorkouts.map(({ workout }) => workout);
  const briskWalks = scenario.isSedentary ? [] : generateBriskWalks(day, random);
  const briskWalkMin = computeSum(briskWalks.map(({ bpm }) => bpm.length));

  return {
    ...day,
    sleep,
    workouts,
    totals: generateTotals(workouts, briskWalkMin, random),
    nightly: scenario.nightKind === 'unrecorded' ? nightly : { ...nightly, hrvMs },
    weightKg: scenario.hasWeighIn ? weightKg : undefined,
    awakeHr,
    sleepingHr,
    exertions: [...briskWalks, ...generatedWorkouts.map(({ heartRate }) => heartRate)],
  };
}
