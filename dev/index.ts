import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createApp } from '@/App';
import { createGoogleHealthProvider } from '@/services/health/google/provider';
import { createBrowserDeviceServices } from './browser/device-services';
import { previewGlobals } from './browser/preview-globals';
import { getStandInEndpoints } from './health-service/endpoints';
import { createSampleData } from './sample/sample-data';

const REDIRECT_PATH = '/oauthredirect';

function startApp(): void {
  const standInUrl = previewGlobals.dawnlineStandInUrl ?? process.env.EXPO_PUBLIC_STAND_IN_URL;
  if (!standInUrl) throw new Error('EXPO_PUBLIC_STAND_IN_URL is not set. Run `npm run dev`.');

  const device = createBrowserDeviceServices();
  const healthProvider = createGoogleHealthProvider({
    clientId: 'dawnline-preview',
    redirectUri: location.origin + REDIRECT_PATH,
    endpoints: getStandInEndpoints(standInUrl),
    signInBrowser: device.signInBrowser,
    clock: device.clock,
  });
  registerRootComponent(createApp({ device, healthProvider, createSampleData }));
}

// The sign-in popup only passes its URL to the app's window, which holds the lock on SQLite.
if (location.pathname === REDIRECT_PATH) maybeCompleteAuthSession();
else startApp();
