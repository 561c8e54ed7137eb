import { roundHalfUp } from '@/domain/statistics';

// Constructing an Intl.NumberFormat is slow on Hermes.
const formatsByDecimals = new Map<number, Intl.NumberFormat>();

function getNumberFormat(decimals: number): Intl.NumberFormat {
  const numberFormat =
    formatsByDecimals.get(decimals) ??
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formatsByDecimals.set(decimals, numberFormat);
  return numberFormat;
}

/** "8,412", "71.8" or "−0.35" */
export function formatNumber(value: number, decimals = 0): string {
  return getNumberFormat(decimals).format(roundHalfUp(value, decimals)).replace('-', '−');
}

/** "1 night" or "1,200 nights" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
