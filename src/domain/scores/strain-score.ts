import type { ZoneMinutes } from '../records';
import { roundHalfUp } from '../statistics';
import { sumZoneMinutes } from '../zones';
import type { ScoreResult } from './score.types';

export const STRAIN_FORMULA = {
  weights: { fatBurn: 1, cardio: 2, peak: 3 },
  maximum: 21,
  loadScale: 150,
} as const;

export interface StrainExplanation {
  zoneMin: ZoneMinutes;
  weightedMin: ZoneMinutes;
  load: number;
  unrounded: number;
}

export function scoreStrain(zoneMin: ZoneMinutes | null): ScoreResult<StrainExplanation> {
  if (!zoneMin) return { value: null, absence: { reason: 'noData' } };

  const { weights, maximum, loadScale } = STRAIN_FORMULA;
  const weightedMin = {
    fatBurn: zoneMin.fatBurn * weights.fatBurn,
    cardio: zoneMin.cardio * weights.cardio,
    peak: zoneMin.peak * weights.peak,
  };
  const load = sumZoneMinutes(weightedMin);
  const unrounded = maximum * (1 - Math.exp(-load / loadScale));
  return { value: roundHalfUp(unrounded, 1), zoneMin, weightedMin, load, unrounded };
}
