import type { Baseline } from '@/domain/baselines';
import {
  READINESS_FORMULA,
  type ReadinessExplanation,
  type ZScoreTerm,
} from '@/domain/scores/readiness-score';
import { roundHalfUp } from '@/domain/statistics';
import { capitalizeFirstLetter } from '@/lib/capitalize';

/** An input that moved the score by fewer points is not named. */
const MIN_EFFECT_POINTS = 2;

interface Driver {
  name: string;
  /** The input minus its baseline mean. */
  difference: number;
  /** The points that the input added, compared with a day at its baseline mean. */
  effect: number;
}

function getVitalDriver(name: string, term: ZScoreTerm): Driver {
  return {
    name,
    difference: term.reading - term.baseline.mean,
    effect: term.points - READINESS_FORMULA.midpoint * term.weight,
  };
}

/** A difference that rounds to zero reads "Same as usual" on the input's own card. */
function isNotable({ difference, effect }: Driver): boolean {
  return Math.abs(effect) >= MIN_EFFECT_POINTS && roundHalfUp(Math.abs(difference)) > 0;
}

function getDirection({ difference }: Driver): string {
  return difference > 0 ? 'up' : 'down';
}

function formatClause(driver: Driver): string {
  return `${driver.name} is ${getDirection(driver)}`;
}

function formatPair(first: Driver, second: Driver): string {
  const isSameDirection = getDirection(first) === getDirection(second);
  if (Math.sign(first.effect) !== Math.sign(second.effect)) {
    return `${formatClause(first)}, but ${formatClause(second)}${isSameDirection ? ' too' : ''}`;
  }
  return isSameDirection
    ? `${first.name} and ${second.name} are ${getDirection(first)}`
    : `${formatClause(first)} and ${formatClause(second)}`;
}

/** Names the one or two inputs that moved readiness most: "HRV is up, but sleep score is down." */
export function describeReadinessDrivers(
  { hrvMs, restingHr, sleep }: ReadinessExplanation,
  sleepBaseline: Baseline | null,
): string {
  const drivers = [getVitalDriver('HRV', hrvMs), getVitalDriver('resting heart rate', restingHr)];
  if (sleepBaseline) {
    const difference = sleep.part - sleepBaseline.mean;
    drivers.push({ name: 'sleep score', difference, effect: difference * sleep.weight });
  }

  const [first, second] = drivers
    .filter(isNotable)
    .sort((left, right) => Math.abs(right.effect) - Math.abs(left.effect));
  if (!first) return 'HRV and resting heart rate are steady.';

  const clauses = second ? formatPair(first, second) : formatClause(first);
  return `${capitalizeFirstLetter(clauses)}.`;
}
