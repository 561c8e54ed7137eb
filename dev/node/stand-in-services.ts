import type { AppServices } from '@/services/app-services.types';
import type { DeviceServices } from '@/services/device/device.types';
import { createGoogleHealthProvider } from '@/services/health/google/provider';
import { getStandInEndpoints } from '@dev/health-service/endpoints';
import { createSampleData } from '@dev/sample/sample-data';
import { createFormSignIn } from './form-sign-in';

interface StandInServicesOptions {
  serviceUrl: string;
  device: DeviceServices;
  /** Defaults to the stand-in's default test login. */
  login?: string;
  fetch?: typeof fetch;
  timeoutMs?: number;
}

/** Wires the real health client to the stand-in at `serviceUrl`, for use in Node. */
export function createStandInServices(options: StandInServicesOptions): AppServices {
  const { serviceUrl, device, login, ...transportOptions } = options;
  const healthProvider = createGoogleHealthProvider({
    clientId: 'dawnline-node',
    redirectUri: 'http://127.0.0.1/oauthredirect',
    endpoints: getStandInEndpoints(serviceUrl),
    signInBrowser: createFormSignIn({ login }),
    clock: device.clock,
    ...transportOptions,
  });
  return { device, healthProvider, createSampleData };
}
