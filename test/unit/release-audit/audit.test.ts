import { auditRelease } from '@dev/release-audit/audit';
import { MAX_BYTECODE_BYTES } from '@dev/release-audit/bundle-rules';
import type { Release } from '@dev/release-audit/release.types';

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref'];

const CLEAN_MODULES = [
  { path: 'node_modules/react-native/index.js', source: "fetch('http://localhost:8081')" },
  { path: 'dev/sample/sample-data.ts', source: 'export const seed = 1;' },
  { path: 'src/domain/age.ts', source: '// Do not fetch these: https://doi.org/10.1371' },
  {
    path: 'src/services/health/google/api.ts',
    source: "fetch('https://health.googleapis.com/v4')",
  },
  { path: 'src/services/device/backup.ts', source: 'mkdir(d, { NSURLIsExcludedFromBackupKey })' },
];

function createCleanRelease(): Release {
  return {
    bundles: [{ platform: 'ios', bytecodeBytes: MAX_BYTECODE_BYTES, modules: [...CLEAN_MODULES] }],
    android: {
      linkedPackages: ['expo-sqlite'],
      permissions: ['android.permission.INTERNET'],
      applicationAttributes: {
        'android:allowBackup': 'false',
        'android:usesCleartextTraffic': 'false',
      },
      excludedDomains: { 'cloud-backup': STORAGE_DOMAINS, 'device-transfer': STORAGE_DOMAINS },
    },
    ios: {
      linkedPackages: ['expo-sqlite'],
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
      entitlements: {},
      privacyManifest: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
      },
    },
  };
}

let release: Release;

beforeEach(() => {
  release = createCleanRelease();
});

const getViolations = () => auditRelease(release).flatMap(({ violations }) => violations);

function expectOneViolation(expectedText: string) {
  expect(getViolations()).toEqual([expect.stringContaining(expectedText)]);
}

test('passes a clean release', () => {
  expect(getViolations()).toEqual([]);
});

test.each([
  ['test/support/health-source.ts', 'is bundled'],
  ['dev/health-service/server.ts', 'is bundled'],
  ['node_modules/@segment/analytics-react-native/lib/index.js', 'analytics'],
  ['node_modules/react-native-google-mobile-ads/index.js', 'ads'],
  ['node_modules/charts/node_modules/@sentry/core/index.js', 'crash reporting'],
  ['node_modules/expo-updates/build/index.js', 'over-the-air updates'],
])('rejects the bundled module %s', (path, expectedText) => {
  release.bundles[0].modules.push({ path, source: '' });
  expectOneViolation(expectedText);
});

test.each([
  ["const host = '127.0.0.1:8082';", '127.0.0.1'],
  ['const url = process.env.EXPO_PUBLIC_STAND_IN_URL;', 'EXPO_PUBLIC_STAND_IN_URL'],
  ['const TEST_LOGINS = [];', 'TEST_LOGINS'],
  ['<Image src="https://cdn.example.com/a.png" />;', 'https://cdn.example.com'],
  ["const url = 'https://health.googleapis.com.example.com';", 'example.com'],
  ['const url = `https://${host}/events`;', 'names https://'],
  ['globalThis.fetch(url);', 'uses fetch'],
  ['new WebSocket(url);', 'uses WebSocket'],
  ['File.downloadFileAsync(url, directory);', 'uses downloadFileAsync'],
])('rejects the source %s', (source, expectedText) => {
  release.bundles[0].modules.push({ path: 'src/screens/Overview.tsx', source });
  expectOneViolation(expectedText);
});

test.each(['ios', 'android'] as const)('rejects a forbidden native module on %s', (platform) => {
  release[platform].linkedPackages.push('expo-insights');
  expectOneViolation('expo-insights');
});

test('rejects an extra Android permission', () => {
  release.android.permissions.push('com.google.android.gms.permission.AD_ID');
  expectOneViolation('AD_ID');
});

test('rejects an extra iOS usage description', () => {
  Object.assign(release.ios.infoPlist, { NSUserTrackingUsageDescription: 'Ads' });
  expectOneViolation('NSUserTrackingUsageDescription');
});

test('rejects an iOS entitlement', () => {
  release.ios.entitlements['aps-environment'] = 'production';
  expectOneViolation('aps-environment');
});

test.each(['android:allowBackup', 'android:usesCleartextTraffic'])(
  'rejects a manifest that leaves %s at its default',
  (attribute) => {
    delete release.android.applicationAttributes[attribute];
    expectOneViolation(attribute);
  },
);

test('rejects device transfer of the files directory', () => {
  release.android.excludedDomains['device-transfer'] = ['root', 'database', 'sharedpref'];
  expectOneViolation('<device-transfer> does not exclude the "file" domain');
});

test('rejects an iOS bundle without the backup exclusion', () => {
  release.bundles[0].modules = CLEAN_MODULES.filter(({ path }) => !path.includes('backup'));
  expectOneViolation('NSURLIsExcludedFromBackupKey');
});

test('rejects an App Transport Security exception', () => {
  release.ios.infoPlist.NSAppTransportSecurity = { NSAllowsLocalNetworking: true };
  expectOneViolation('NSAllowsLocalNetworking');
});

test.each([
  ['NSPrivacyTracking', true],
  ['NSPrivacyTrackingDomains', ['example.com']],
  ['NSPrivacyCollectedDataTypes', [{}]],
])('rejects a privacy manifest that sets %s', (key, value) => {
  Object.assign(release.ios.privacyManifest, { [key]: value });
  expectOneViolation(key);
});

test('rejects bytecode one byte over the limit', () => {
  release.bundles[0].bytecodeBytes += 1;
  expectOneViolation('ios bytecode');
});
