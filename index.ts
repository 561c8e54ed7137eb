import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '@/App';
import { APPLICATION_ID } from '@/services/device/application-id';
import { createDeviceServices } from '@/services/device/device-services';
import { GOOGLE_ENDPOINTS } from '@/services/health/google/endpoints';
import { createGoogleHealthProvider } from '@/services/health/google/provider';
import { getGoogleRedirect } from '@/services/health/google/redirect';
import { createSampleData } from '@dev/sample/sample-data';

const CLIENT_IDS = {
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
};

const platform = Platform.OS === 'ios' ? 'ios' : 'android';
const clientId = CLIENT_IDS[platform];
const device = createDeviceServices();
const healthProvider = createGoogleHealthProvider({
  clientId,
  redirectUri: getGoogleRedirect({ platform, clientId, applicationId: APPLICATION_ID }).uri,
  endpoints: GOOGLE_ENDPOINTS,
  signInBrowser: device.signInBrowser,
  clock: device.clock,
});

registerRootComponent(createApp({ device, healthProvider, createSampleData }));
