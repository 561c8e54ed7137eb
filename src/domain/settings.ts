import * as z from 'zod/mini';

export const SLEEP_GOAL_MIN = { min: 300, default: 480, max: 660 } as const;

export const preferencesSchema = z.object({
  unitsWeight: z.enum(['kg', 'lb']),
  clock: z.enum(['12', '24']),
  appearance: z.enum(['system', 'light', 'dark']),
  sleepGoalMin: z.int().check(z.gte(SLEEP_GOAL_MIN.min), z.lte(SLEEP_GOAL_MIN.max)),
});

/** The settings that an export carries to another phone. */
export type Preferences = z.infer<typeof preferencesSchema>;

export interface Settings extends Preferences {
  sampleMode: boolean;
  disclaimerAcceptedAt: number | null;
  /** True after the first connect or restore. Until then, leaving sample mode opens Onboarding. */
  hasOwnData: boolean;
}
