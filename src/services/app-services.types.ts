import type { Demographics, JournalEntry, Plan } from '@/domain/records';
import type { Clock, DeviceServices } from './device/device.types';
import type { HealthSource } from './health/health-source';
import type { TokenStore } from './health/token-store';

/** The content of sample mode. */
export interface SampleData {
  source: HealthSource;
  /** A clock by which today's night has always ended. */
  clock: Clock;
  demographics: Demographics;
  journalEntries: JournalEntry[];
  plans: Plan[];
}

export interface HealthProvider {
  /** Stored in the connection table. */
  id: string;
  /** The service's name, as shown to the user. */
  displayName: string;
  /** Tells the user how to remove the app's access at the service when revocation fails. */
  manualRevokeHint: string;
  createSource(tokenStore: TokenStore): HealthSource;
}

/** What an entry point passes to `createApp`. */
export interface AppServices {
  device: DeviceServices;
  healthProvider: HealthProvider;
  createSampleData(deviceClock: Clock): SampleData;
}
