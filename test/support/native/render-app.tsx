import { render } from '@testing-library/react-native';
import { createApp } from '@/App';
import type { SqlDriver } from '@/db/driver.types';
import type { Settings } from '@/domain/settings';
import type { HealthProvider } from '@/services/app-services.types';
import { GOOGLE_ENDPOINTS } from '@/services/health/google/endpoints';
import { createGoogleHealthProvider } from '@/services/health/google/provider';
import { openLibsqlDriver } from '@dev/node/libsql-driver';
import { createTestDeviceServices, type TestDeviceServices } from '@dev/node/test-device-services';
import { createSampleData } from '@dev/sample/sample-data';
import { OWN_DATA_SETTINGS, SAMPLE_SETTINGS } from '../settings-seeds';
import { scopeDatabasesToTest } from './test-scoped-databases';

const SETTINGS_BY_MODE = { fresh: null, sample: SAMPLE_SETTINGS, ownData: OWN_DATA_SETTINGS };

interface RenderAppOptions {
  /** `fresh` opens Onboarding; the other modes open Overview. */
  mode: keyof typeof SETTINGS_BY_MODE;
  /** Ignored in `fresh` mode. */
  settings?: Partial<Settings>;
  device?: TestDeviceServices;
  /** The user's database. Defaults to the one that `device` opens. */
  driver?: SqlDriver;
  /** Defaults to the real client without a client id, which sends no request. */
  createSource?: HealthProvider['createSource'];
}

/** Renders the whole app on in-memory device services. */
export function renderApp(options: RenderAppOptions): { device: TestDeviceServices } {
  const { mode, settings, driver, device = createTestDeviceServices() } = options;
  const modeSettings = SETTINGS_BY_MODE[mode];
  if (modeSettings) {
    device.keyValues.set('settings', JSON.stringify({ ...modeSettings, ...settings }));
  }

  const provider = createGoogleHealthProvider({
    clientId: undefined,
    redirectUri: '',
    endpoints: GOOGLE_ENDPOINTS,
    signInBrowser: device.signInBrowser,
    clock: device.clock,
  });
  const { createSource = provider.createSource } = options;
  const databases = scopeDatabasesToTest({
    openPersistent: async () => driver ?? device.databases.openPersistent(),
    // The sample's whole sync then ends before the first render, instead of causing one per write.
    openInMemory: async () => openLibsqlDriver(':memory:', { yieldsPerQuery: false }),
  });
  const App = createApp({
    device: { ...device, databases },
    healthProvider: { ...provider, createSource },
    createSampleData,
  });
  render(<App />);
  return { device };
}
