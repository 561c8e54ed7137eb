import type { Instant } from '@/domain/dates';
import { getZoneOffsetMin } from '@/domain/time-zones';
import type { SyncProblem } from '@/services/sync/sync.types';
import { formatRecordedTime, type ClockFormat } from './format-time';

export interface SyncMessage {
  /** What happened. It can stand alone in a toast or a row. */
  title: string;
  /** What happens next, or what to do. */
  message: string;
}

interface SyncMessageContext {
  serviceName: string;
  retryAt: Instant | null;
  timeZone: string;
  clock: ClockFormat;
}

function describeNextTry({ retryAt, timeZone, clock }: SyncMessageContext): string {
  if (retryAt === null) return 'Dawnline tries again in a few minutes.';
  return `Next try at ${formatRecordedTime(retryAt, getZoneOffsetMin(retryAt, timeZone), clock)}.`;
}

export function describeSyncProblem(
  problem: SyncProblem,
  context: SyncMessageContext,
): SyncMessage {
  const { serviceName } = context;
  switch (problem) {
    case 'offline':
      return {
        title: 'Offline — showing saved data',
        message: 'Syncing resumes when you’re back online.',
      };
    case 'rateLimited':
      return { title: `${serviceName} is busy`, message: describeNextTry(context) };
    case 'unavailable':
      return { title: `${serviceName} isn’t available`, message: describeNextTry(context) };
    case 'expired':
      return {
        title: 'Reconnect to sync',
        message: `Your sign-in to ${serviceName} has expired. Your saved data is still here.`,
      };
    case 'revoked':
      return {
        title: 'Reconnect to sync',
        message: `Dawnline no longer has access to ${serviceName}. Your saved data is still here.`,
      };
    case 'accountNotLinked':
      return {
        title: 'No band data in this account',
        message: `Set up your band with ${serviceName}, or connect the account that it uses.`,
      };
    case 'malformed':
      return {
        title: 'Some new data couldn’t be read',
        message: 'Your saved data is safe. Try again later, or check for an update to Dawnline.',
      };
    case 'diskFull':
      return {
        title: 'Storage is full',
        message: 'Your saved data is safe. Free some space on this phone, then try again.',
      };
    case 'unexpected':
      return {
        title: 'Syncing didn’t finish',
        message: 'Your saved data is safe. Please try again.',
      };
  }
}
