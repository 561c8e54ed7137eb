// Lets this file import TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { withAndroidDataProtection } from './plugins/with-android-data-protection';
import { APPLICATION_ID } from './src/services/device/application-id';
import { getGoogleRedirect } from './src/services/health/google/redirect';

const buildNumber = process.env.DAWNLINE_BUILD_NUMBER || '1';
const isDevelopmentVariant = process.env.APP_VARIANT === 'development';

const getRedirectScheme = (platform: 'ios' | 'android', clientId: string | undefined) =>
  getGoogleRedirect({ platform, clientId, applicationId: APPLICATION_ID }).scheme;

/** The reasons for which React Native and the linked modules call each required-reason API. */
const REQUIRED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  buildNumber,
  scheme: getRedirectScheme('ios', process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    NSAppTransportSecurity: {
      NSAllowsArbitraryLoads: false,
      // A debug build loads its bundle from Metro over HTTP.
      NSAllowsLocalNetworking: isDevelopmentVariant,
    },
    // Required by the share sheet's "Save Image" action.
    NSPhotoLibraryAddUsageDescription:
      'Dawnline adds a share card to your photos when you choose Save Image.',
    // Never requested. App Store Connect requires it because react-native-fs links PhotoKit.
    NSPhotoLibraryUsageDescription:
      'Dawnline only adds the share cards that you save. It never reads your photos.',
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([type, reasons]) => ({
      NSPrivacyAccessedAPIType: type,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  versionCode: Number(buildNumber),
  scheme: getRedirectScheme('android', process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID),
  allowBackup: false,
  adaptiveIcon: {
    backgroundImage: './src/assets/adaptive-background.png',
    foregroundImage: './src/assets/adaptive-foreground.png',
    monochromeImage: './src/assets/adaptive-monochrome.png',
  },
  // Requested by the project template or by a library, for features that the app does not use.
  blockedPermissions: [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
};

export default withAndroidDataProtection({
  name: 'Dawnline',
  slug: 'dawnline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios,
  android,
  plugins: [
    'expo-background-task',
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash.png',
        imageWidth: 144,
        backgroundColor: '#f4f4f5',
        dark: { backgroundColor: '#060607' },
      },
    ],
  ],
});
