import { listWithheldScopes, needsReconnect } from '@/domain/connection';
import type { Scope } from '@/domain/data-types';
import type { Connection } from '@/domain/sync.types';
import { formatList } from '@/lib/format-list';

const SCOPE_NOUNS: Record<Scope, string> = {
  sleep: 'sleep',
  activity: 'activity',
  measurements: 'health measurements',
  devices: 'band battery',
};

/** Describes what a sign-in would achieve, or returns null if it would change nothing. */
export function describeSignInOffer(connection: Connection | null, serviceName: string) {
  if (!connection) {
    return { title: 'Connect', description: `Not connected to ${serviceName}` };
  }
  if (needsReconnect(connection)) {
    return { title: 'Reconnect', description: `Sign in to ${serviceName} again` };
  }
  const nouns = listWithheldScopes(connection).map((scope) => SCOPE_NOUNS[scope]);
  if (nouns.length === 0) return null;
  return { title: 'Allow more access', description: `Add your ${formatList(nouns)}` };
}
