import { isDiskFullError } from '@/db/database-errors';
import { HealthSourceError } from '@/services/health/health-source-error';

interface ErrorDescription {
  title: string;
  message: string;
}

const TITLE = 'Couldn’t connect';

export function describeConnectError(error: unknown, serviceName: string): ErrorDescription {
  if (isDiskFullError(error)) {
    return {
      title: TITLE,
      message: 'This phone’s storage is full. Free some space and try again.',
    };
  }

  switch (error instanceof HealthSourceError ? error.kind : undefined) {
    case 'notConfigured':
      return {
        title: 'Connecting isn’t set up',
        message: `This build of Dawnline has no ${serviceName} client ID, so it can’t sign in. You can still explore with sample data.`,
      };
    case 'accountNotLinked':
      return {
        title: 'No band data in this account',
        message: `This account isn’t set up with ${serviceName}. Choose the account that your band uses, or set up your band there first.`,
      };
    case 'forbidden':
      return {
        title: 'No access was given',
        message:
          'Dawnline needs to read at least one kind of data. Connect again and tick what you’d like to see.',
      };
    case 'offline':
      return {
        title: TITLE,
        message: 'You seem to be offline. Check your connection and try again.',
      };
    case 'rateLimited':
    case 'unavailable':
      return { title: TITLE, message: `${serviceName} is busy. Try again in a few minutes.` };
    default:
      return {
        title: TITLE,
        message: 'The sign-in didn’t finish. Nothing was changed. Please try again.',
      };
  }
}
