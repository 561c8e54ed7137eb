import type { Settings } from '@/domain/settings';
import { TEST_NOW } from '@dev/node/test-time';

const disclaimerAcceptedAt = Date.parse(TEST_NOW);

/** Stored settings with which the app opens on the last step of Onboarding. */
export const LAST_STEP_SETTINGS: Partial<Settings> = { disclaimerAcceptedAt };

/** Stored settings with which the app skips Onboarding and opens in sample mode. */
export const SAMPLE_SETTINGS: Partial<Settings> = { disclaimerAcceptedAt, sampleMode: true };

/** Stored settings with which the app skips Onboarding and opens on the user's database. */
export const OWN_DATA_SETTINGS: Partial<Settings> = { disclaimerAcceptedAt, hasOwnData: true };
