import { STRAIN_FORMULA, type StrainExplanation } from '@/domain/scores/strain-score';
import { listZoneValues, ZONE_NAMES } from '@/domain/zones';
import { ZONE_STYLES } from '@/lib/metrics/zone-text';
import type { ScoreBreakdown } from './breakdown.types';
import { formatExact, ROUNDING_NOTES, roundTotal } from './precision';

const { weights, maximum, loadScale } = STRAIN_FORMULA;

const STEPS = {
  load: {
    title: 'Time in zones',
    note: `A minute counts ${weights.fatBurn} in the fat burn zone, ${weights.cardio} in cardio and ${weights.peak} in peak. Together they are the day’s load.`,
  },
  scale: {
    title: `The 0–${maximum} scale`,
    note: `The curve rises quickly at first and flattens toward ${maximum}, so each further point takes more load.`,
  },
};

export function describeStrain(score: StrainExplanation | null): ScoreBreakdown {
  if (!score) return { steps: Object.values(STEPS) };

  const total = roundTotal(score.unrounded, 1);
  const load = formatExact(score.load);
  const zoneRows = ZONE_NAMES.map((zone) => ({
    label: ZONE_STYLES[zone].label,
    value: `${formatExact(score.zoneMin[zone])} min × ${weights[zone]} = ${formatExact(score.weightedMin[zone])}`,
  }));
  const loadSum = listZoneValues(score.weightedMin).map(formatExact).join(' + ');
  const formula = `${maximum} × (1 − e^(−${load} ÷ ${loadScale})) = ${total.text}`;
  return {
    steps: [
      { ...STEPS.load, rows: zoneRows, result: { label: 'Load', value: `${loadSum} = ${load}` } },
      { ...STEPS.scale, result: { label: 'Strain', value: formula } },
    ],
    total: { formula: total.text, note: ROUNDING_NOTES.oneDecimal },
  };
}
