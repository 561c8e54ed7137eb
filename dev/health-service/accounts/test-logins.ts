import type { LocalDate } from '@/domain/dates';
import { getDateInZone } from '@/domain/time-zones';
import { createGeneratedHistory } from '@dev/sample/generated-history';
import type { Login } from './account.types';
import { GENERATED_LOGINS } from './generated-logins';
import { getNoonOffsetMin } from './noon-offset';

export interface TestLoginOptions {
  /** The IANA time zone of the generated logins. Defaults to the process's. */
  timeZone?: string;
  /** Selects the generated histories. */
  seed?: number;
}

/** Returns the test logins, the default first. */
export function createTestLogins({
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
  seed = 2,
}: TestLoginOptions): Login[] {
  const getOffsetMin = (date: LocalDate) => getNoonOffsetMin(date, timeZone);

  const generatedLogins = GENERATED_LOGINS.map(({ describeHistory, ...login }): Login => ({
    ...login,
    openAccount(signedInAt) {
      const signInDate = getDateInZone(signedInAt, timeZone);
      const options = describeHistory({ signedInAt, signInDate, getOffsetMin });
      const history = createGeneratedHistory({ seed, getOffsetMin, ...options });
      return { id: login.id, timeZone, history };
    },
  }));

  return [
    ...generatedLogins,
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
