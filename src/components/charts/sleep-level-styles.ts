import type { SleepLevel } from '@/domain/records';
import type { ColorName } from '@/theme/palette';

export const SLEEP_LEVEL_STYLES: Record<SleepLevel, { label: string; color: ColorName }> = {
  wake: { label: 'Wake', color: 'stageWake' },
  rem: { label: 'REM', color: 'stageRem' },
  light: { label: 'Light', color: 'stageLight' },
  deep: { label: 'Deep', color: 'stageDeep' },
  restless: { label: 'Restless', color: 'stageRem' },
  asleep: { label: 'Asleep', color: 'sleep' },
};
