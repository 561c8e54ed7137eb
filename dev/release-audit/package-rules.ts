import { getPackageName } from './module-analysis';
import type { Release } from './release.types';

/** Each pattern matches whole segments of a package name. */
const FORBIDDEN_SEGMENTS = {
  analytics:
    'analytics|telemetry|tracking|insights|observe|metrics|firebase|amplitude|mixpanel|segment|posthog|aptabase|appsflyer|adjust|branch|fbsdk|onesignal|braze|logrocket',
  ads: 'ads|admob|advertising|applovin|ironsource',
  'crash reporting': 'sentry|bugsnag|crashlytics|datadog|newrelic|rollbar|instabug|appcenter',
  'over-the-air updates': 'updates|updater|ota|code-push|codepush|eas-client',
};

export function findForbiddenPackages({ bundles, android, ios }: Release): string[] {
  const bundledPackages = bundles.flatMap(({ modules }) =>
    modules.flatMap(({ path }) => getPackageName(path) ?? []),
  );
  const names = new Set([...bundledPackages, ...android.linkedPackages, ...ios.linkedPackages]);
  return Object.entries(FORBIDDEN_SEGMENTS).flatMap(([purpose, segments]) => {
    const pattern = new RegExp(`\\b(${segments})\\b`);
    return [...names]
      .filter((name) => pattern.test(name))
      .map((name) => `${name} is a package for ${purpose}`);
  });
}
