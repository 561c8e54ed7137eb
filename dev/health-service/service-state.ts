import { floorToMinute, type Instant } from '@/domain/dates';
import type { AccountSnapshot, Login } from './accounts/account.types';
import { createFaultSet, type FaultSet } from './faults/fault-set';
import { createTokenIssuer, type Grant } from './oauth/token-issuer';

/** The mutable state of one running stand-in. */
export class ServiceState {
  faults: FaultSet = createFaultSet([]);
  wearerLogin: Login | null = null;
  /** While set, no band uploads after this instant. */
  lastUploadTime: Instant | null = null;

  readonly issuer = createTokenIssuer(
    () => this.getNow(),
    (loginId) => this.findLogin(loginId) !== undefined,
  );

  constructor(
    public getNow: () => Instant,
    private readonly testLogins: Login[],
    readonly registeredClientId?: string,
  ) {}

  /** The default login comes first. */
  get logins(): Login[] {
    return this.wearerLogin ? [this.wearerLogin, ...this.testLogins] : this.testLogins;
  }

  /** Returns null when the grant's login has no health profile. */
  getAccountSnapshot(grant: Grant): AccountSnapshot | null {
    const account = this.findLogin(grant.loginId)?.openAccount(grant.signedInAt);
    if (!account) return null;
    const now = this.getNow();
    const { finalUploadTime = Infinity } = account;
    const lastSyncTime = Math.min(floorToMinute(now), this.lastUploadTime ?? now, finalUploadTime);
    const uploadTime = lastSyncTime === finalUploadTime ? Infinity : lastSyncTime;
    return { ...account, now, lastSyncTime, uploadTime };
  }

  private findLogin(loginId: string): Login | undefined {
    return this.logins.find((login) => login.id === loginId);
  }
}
