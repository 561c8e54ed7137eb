import type { Preferences } from '@/domain/settings';
import { roundHalfUp } from '@/domain/statistics';
import { formatNumber } from '../format-number';
import { formatDuration, formatSpokenDuration } from '../format-time';

const KG_PER_LB = 0.45359237;

/** How one kind of value is written and spoken. */
export interface Quantity {
  /** Shown small after a figure: "bpm" or "/ 100". Empty when the value needs none. */
  unit: string;
  decimals: number;
  /** The top of a score's scale. */
  upperLimit?: number;
  isDuration?: boolean;
  /** "54" */
  formatValue(value: number): string;
  /** "54 bpm" */
  formatWithUnit(value: number): string;
  /** "54 beats per minute" */
  formatSpoken(value: number): string;
}

/** `spokenSingular` follows a value that reads exactly "1". */
export function defineQuantity(
  unit: string,
  spokenUnit: string,
  {
    decimals = 0,
    spokenSingular = spokenUnit,
  }: { decimals?: number; spokenSingular?: string } = {},
): Quantity {
  const formatValue = (value: number) => formatNumber(value, decimals);
  return {
    unit,
    decimals,
    formatValue,
    formatWithUnit: (value) => `${formatValue(value)} ${unit}`.trim(),
    formatSpoken(value) {
      const text = formatValue(value);
      return `${text} ${text === '1' ? spokenSingular : spokenUnit}`.trim();
    },
  };
}

export function defineScale(upperLimit: number, decimals = 0): Quantity {
  return { ...defineQuantity('', '', { decimals }), unit: `/ ${upperLimit}`, upperLimit };
}

export const DURATION: Quantity = {
  unit: '',
  decimals: 0,
  isDuration: true,
  formatValue: formatDuration,
  formatWithUnit: formatDuration,
  formatSpoken: formatSpokenDuration,
};

export const WEIGHTS: Record<Preferences['unitsWeight'], Quantity> = {
  kg: defineQuantity('kg', 'kilograms', { decimals: 1 }),
  lb: defineQuantity('lb', 'pounds', { decimals: 1 }),
};

export function convertWeight(weightKg: number, unitsWeight: Preferences['unitsWeight']): number {
  return unitsWeight === 'kg' ? weightKg : weightKg / KG_PER_LB;
}

/** The props of `Delta`, and the same change as a phrase for screen readers. */
export interface DeltaDescription {
  direction: 'up' | 'down' | 'flat';
  text: string;
  spokenText: string;
}

/** "8 vs usual", "0.3 since last week" or "Same as usual". */
export function describeDelta(
  quantity: Quantity,
  delta: number,
  reference: string,
  preposition: 'vs' | 'since' = 'vs',
): DeltaDescription {
  const amount = roundHalfUp(Math.abs(delta), quantity.decimals);
  if (amount === 0) {
    return {
      direction: 'flat',
      text: `Same as ${reference}`,
      spokenText: `same as ${reference}`,
    };
  }
  const direction = delta > 0 ? 'up' : 'down';
  return {
    direction,
    text: `${quantity.formatValue(amount)} ${preposition} ${reference}`,
    spokenText: `${direction} ${quantity.formatSpoken(amount)} ${preposition} ${reference}`,
  };
}
