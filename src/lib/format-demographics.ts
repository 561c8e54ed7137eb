import type { Demographics, Sex } from '@/domain/records';

export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male' };

/** "1991 · Female", either part alone, or "Not set". */
export function formatDemographics({ birthYear, sex }: Demographics): string {
  return [birthYear, sex && SEX_LABELS[sex]].filter(Boolean).join(' · ') || 'Not set';
}
