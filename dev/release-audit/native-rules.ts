import type { Release } from './release.types';

const ALLOWED_PERMISSIONS = new Set([
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
]);

const PRIVATE_STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref'];

function findEnabledAttribute({ android }: Release, name: string): string[] {
  return android.applicationAttributes[name] === 'false' ? [] : [`${name} is not "false"`];
}

export function findExtraPermissions({ android, ios }: Release): string[] {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  return [...android.permissions, ...usageKeys, ...Object.keys(ios.entitlements)]
    .filter((permission) => !ALLOWED_PERMISSIONS.has(permission))
    .map((permission) => `${permission} is not an allowed permission`);
}

export function findAndroidBackups(release: Release): string[] {
  const includedDomains = Object.entries(release.android.excludedDomains).flatMap(
    ([section, excludedDomains]) =>
      PRIVATE_STORAGE_DOMAINS.filter((domain) => !excludedDomains.includes(domain)).map(
        (domain) => `<${section}> does not exclude the "${domain}" domain`,
      ),
  );
  return [...findEnabledAttribute(release, 'android:allowBackup'), ...includedDomains];
}

export function findCleartextTraffic(release: Release): string[] {
  const exceptions = Object.entries(release.ios.infoPlist.NSAppTransportSecurity ?? {})
    .filter(([, value]) => value !== false)
    .map(([key]) => `NSAppTransportSecurity sets ${key}`);
  return [...findEnabledAttribute(release, 'android:usesCleartextTraffic'), ...exceptions];
}

export function findPrivacyDeclarations({ ios: { privacyManifest } }: Release): string[] {
  const violations = (['NSPrivacyTrackingDomains', 'NSPrivacyCollectedDataTypes'] as const)
    .filter((key) => privacyManifest[key]?.length !== 0)
    .map((key) => `${key} is not an empty array`);
  if (privacyManifest.NSPrivacyTracking !== false)
    violations.push('NSPrivacyTracking is not false');
  return violations;
}
