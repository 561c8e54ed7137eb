import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bed from 'lucide-react-native/icons/bed';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Scale from 'lucide-react-native/icons/scale';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import type { DataType } from '@/domain/data-types';
import type { DaySummary } from '@/domain/scores/day-scores';
import type { ScoreKind } from '@/domain/scores/score-kinds';
import { STRAIN_FORMULA } from '@/domain/scores/strain-score';
import type { Preferences } from '@/domain/settings';
import { sumZoneMinutes } from '@/domain/zones';
import type { DetailRoute } from '@/navigation/routes.types';
import type { ColorName } from '@/theme/palette';
import {
  convertWeight,
  defineQuantity,
  defineScale,
  DURATION,
  WEIGHTS,
  type Quantity,
} from './quantities';

export interface Metric extends Quantity {
  /** Short enough for a half-width card or a chip. */
  label: string;
  fullLabel: string;
  icon: LucideIcon;
  color: ColorName;
  detailRoute: DetailRoute;
  /** The data that the value comes from. */
  dataTypes: readonly DataType[];
  scoreKind?: ScoreKind;
  /** True for a total that grows through the day. It is drawn as bars and says "so far" today. */
  isRunningTotal?: boolean;
  /** Returns the value in the unit that is displayed. */
  readValue(day: DaySummary): number | null;
}

const MINUTES = defineQuantity('min', 'minutes', { spokenSingular: 'minute' });

/** The table that drives Overview, Trends and the share card. */
function defineMetrics(unitsWeight: Preferences['unitsWeight']) {
  return {
    readiness: {
      label: 'Readiness',
      fullLabel: 'Readiness',
      icon: Sunrise,
      color: 'readiness',
      detailRoute: 'Readiness',
      dataTypes: ['sleep', 'hrvMs', 'restingHr'],
      scoreKind: 'readiness',
      readValue: (day) => day.readiness,
      ...defineScale(100),
    },
    sleepScore: {
      label: 'Sleep',
      fullLabel: 'Sleep score',
      icon: MoonStar,
      color: 'sleep',
      detailRoute: 'Sleep',
      dataTypes: ['sleep'],
      scoreKind: 'sleep',
      readValue: (day) => day.sleepScore,
      ...defineScale(100),
    },
    hrvMs: {
      label: 'HRV',
      fullLabel: 'Heart rate variability',
      icon: Activity,
      color: 'readiness',
      detailRoute: 'Heart',
      dataTypes: ['hrvMs'],
      readValue: (day) => day.hrvMs,
      ...defineQuantity('ms', 'milliseconds', { spokenSingular: 'millisecond' }),
    },
    restingHr: {
      label: 'Resting HR',
      fullLabel: 'Resting heart rate',
      icon: Heart,
      color: 'heart',
      detailRoute: 'Heart',
      dataTypes: ['restingHr'],
      readValue: (day) => day.restingHr,
      ...defineQuantity('bpm', 'beats per minute', { spokenSingular: 'beat per minute' }),
    },
    sleepMin: {
      label: 'Time asleep',
      fullLabel: 'Time asleep',
      icon: Bed,
      color: 'sleep',
      detailRoute: 'Sleep',
      dataTypes: ['sleep'],
      scoreKind: 'sleep',
      readValue: (day) => day.sleepMin,
      ...DURATION,
    },
    stress: {
      label: 'Stress',
      fullLabel: 'Sleep stress',
      icon: Waves,
      color: 'stress',
      detailRoute: 'Stress',
      dataTypes: ['sleep', 'heartRate', 'restingHr'],
      scoreKind: 'stress',
      readValue: (day) => day.stress,
      ...defineScale(100),
    },
    strain: {
      label: 'Strain',
      fullLabel: 'Strain',
      icon: Flame,
      color: 'strain',
      detailRoute: 'Activity',
      dataTypes: ['zoneMin'],
      scoreKind: 'strain',
      isRunningTotal: true,
      readValue: (day) => day.strain,
      ...defineScale(STRAIN_FORMULA.maximum, 1),
    },
    steps: {
      label: 'Steps',
      fullLabel: 'Steps',
      icon: Footprints,
      color: 'link',
      detailRoute: 'Activity',
      dataTypes: ['steps'],
      isRunningTotal: true,
      readValue: (day) => day.steps,
      ...defineQuantity('', 'steps', { spokenSingular: 'step' }),
    },
    zoneMin: {
      label: 'Zone min',
      fullLabel: 'Zone minutes',
      icon: Timer,
      color: 'strain',
      detailRoute: 'Heart',
      dataTypes: ['zoneMin'],
      isRunningTotal: true,
      readValue: (day) => day.zoneMin && sumZoneMinutes(day.zoneMin),
      ...MINUTES,
    },
    activeMin: {
      label: 'Active min',
      fullLabel: 'Active minutes',
      icon: Zap,
      color: 'strain',
      detailRoute: 'Activity',
      dataTypes: ['activeMin'],
      isRunningTotal: true,
      readValue: (day) => day.activeMin,
      ...MINUTES,
    },
    weight: {
      label: 'Weight',
      fullLabel: 'Weight',
      icon: Scale,
      color: 'link',
      detailRoute: 'Weight',
      dataTypes: ['weightKg'],
      readValue: (day) => day.weightKg && convertWeight(day.weightKg, unitsWeight),
      ...WEIGHTS[unitsWeight],
    },
    ageEstimate: {
      label: 'Fitness age',
      fullLabel: 'Fitness age',
      icon: Hourglass,
      color: 'readiness',
      detailRoute: 'FitnessAge',
      dataTypes: ['vo2max'],
      scoreKind: 'age',
      readValue: (day) => day.ageEstimate,
      ...defineQuantity('yr', 'years', { decimals: 1 }),
    },
    vo2max: {
      label: 'VO₂ max',
      fullLabel: 'VO₂ max',
      icon: Wind,
      color: 'readiness',
      detailRoute: 'FitnessAge',
      dataTypes: ['vo2max'],
      readValue: (day) => day.vo2max,
      ...defineQuantity('mL/kg/min', 'millilitres per kilogram per minute', { decimals: 1 }),
    },
  } satisfies Record<string, Metric>;
}

export type MetricKey = keyof ReturnType<typeof defineMetrics>;

export type MetricTable = Record<MetricKey, Metric>;

export const METRIC_TABLES: Record<Preferences['unitsWeight'], MetricTable> = {
  kg: defineMetrics('kg'),
  lb: defineMetrics('lb'),
};

export const METRIC_KEYS = Object.keys(METRIC_TABLES.kg) as MetricKey[];
