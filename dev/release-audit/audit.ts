import {
  findDevelopmentModules,
  findForeignOrigins,
  findMissingBackupExclusion,
  findNetworkCallsOutsideClient,
  findOversizedBytecode,
  findStandInReferences,
} from './bundle-rules';
import {
  findAndroidBackups,
  findCleartextTraffic,
  findExtraPermissions,
  findPrivacyDeclarations,
} from './native-rules';
import { findForbiddenPackages } from './package-rules';
import type { Bundle, Release } from './release.types';

/** Returns one message per violation. */
type Rule<Subject> = (subject: Subject) => string[];

const applyToBundles =
  (rule: Rule<Bundle>): Rule<Release> =>
  ({ bundles }) => [...new Set(bundles.flatMap(rule))];

const RULES: Record<string, Rule<Release>> = {
  'No development or test module': applyToBundles(findDevelopmentModules),
  'No test login or stand-in address': applyToBundles(findStandInReferences),
  'No analytics, ads, crash-reporting or update package': findForbiddenPackages,
  'No host other than the health service': applyToBundles(findForeignOrigins),
  'No network call outside the health client': applyToBundles(findNetworkCallsOutsideClient),
  'No permission outside the allowed list': findExtraPermissions,
  'No cleartext traffic': findCleartextTraffic,
  'No Android backup or device transfer': findAndroidBackups,
  'No iCloud backup': applyToBundles(findMissingBackupExclusion),
  'No tracking or data collection in the privacy manifest': findPrivacyDeclarations,
  'Bytecode within the size limit': applyToBundles(findOversizedBytecode),
};

export function auditRelease(release: Release): { title: string; violations: string[] }[] {
  return Object.entries(RULES).map(([title, rule]) => ({ title, violations: rule(release) }));
}
