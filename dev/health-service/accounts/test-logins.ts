import type { Login } from './account.types';

export interface TestLoginOptions {
  /** The IANA time zone of the generated logins. Defaults to the process's. */
  timeZone?: string;
  /** Selects the generated histories. */
  seed?: number;
}

/** Returns the test logins, the default first. */
export function createTestLogins({
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
}: TestLoginOptions): Login[] {
  return [
    {
      id: 'no-band',
      title: 'No band',
      description: 'A health profile with only a phone',
      openAccount: () => ({ id: 'no-band', timeZone, history: null }),
    },
    {
      id: 'no-profile',
      title: 'No health profile',
      description: 'Signs in, but never set up Google Health',
      openAccount: () => null,
    },
  ];
}
