const PREFIX = 'https://www.googleapis.com/auth/googlehealth.';

export const SCOPE_URLS = {
  sleep: `${PREFIX}sleep.readonly`,
  activity: `${PREFIX}activity_and_fitness.readonly`,
  measurements: `${PREFIX}health_metrics_and_measurements.readonly`,
  settings: `${PREFIX}settings.readonly`,
};

export type ScopeName = keyof typeof SCOPE_URLS;

export function findScopeName(url: string): ScopeName | undefined {
  return (Object.keys(SCOPE_URLS) as ScopeName[]).find((name) => SCOPE_URLS[name] === url);
}
