import { randomUUID } from 'node:crypto';
import { MINUTE_MS, type Instant } from '@/domain/dates';
import { decodeToken, encodeToken } from '../opaque-token';
import type { ScopeName } from './scopes';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 3599;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;

interface Consent {
  loginId: string;
  clientId: string;
  scopes: ScopeName[];
}

export interface Grant extends Consent {
  id: string;
  signedInAt: Instant;
}

interface CodeBinding {
  redirectUri: string;
  codeChallenge: string;
}

interface AccessClaims {
  id: string;
  grant: Grant;
  expiresAt: Instant;
}

export type TokenIssuer = ReturnType<typeof createTokenIssuer>;

/** Ids are valid by default, so that those from before a restart still work. */
function createIdRegistry() {
  const validityById = new Map<string, boolean>();
  let isUnknownIdValid = true;
  return {
    createId(): string {
      const id = randomUUID();
      validityById.set(id, true);
      return id;
    },
    isValid: (id: string) => validityById.get(id) ?? isUnknownIdValid,
    invalidateId(id: string): void {
      validityById.set(id, false);
    },
    invalidateAll(): void {
      validityById.clear();
      isUnknownIdValid = false;
    },
  };
}

export function createTokenIssuer(getNow: () => Instant, hasLogin: (id: string) => boolean) {
  const codes = new Map<string, CodeBinding & { grant: Grant }>();
  const grantIds = createIdRegistry();
  const accessTokenIds = createIdRegistry();
  const isActive = (grant: Grant) => grantIds.isValid(grant.id) && hasLogin(grant.loginId);

  return {
    issueCode(consent: Consent, binding: CodeBinding): string {
      const code = `4/${randomUUID()}`;
      const grant = { ...consent, id: grantIds.createId(), signedInAt: getNow() };
      codes.set(code, { ...binding, grant });
      return code;
    },
    /** The first attempt consumes the code, whatever its outcome. */
    consumeCode(code: string) {
      const entry = codes.get(code);
      codes.delete(code);
      return entry && getNow() < entry.grant.signedInAt + CODE_LIFETIME_MS ? entry : null;
    },
    issueAccessToken(grant: Grant): string {
      const expiresAt = getNow() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000;
      return encodeToken('access', { id: accessTokenIds.createId(), grant, expiresAt });
    },
    verifyAccessToken(token: string): Grant | null {
      const claims = decodeToken<AccessClaims>('access', token);
      if (!claims || getNow() >= claims.expiresAt) return null;
      return accessTokenIds.isValid(claims.id) && isActive(claims.grant) ? claims.grant : null;
    },
    issueRefreshToken: (grant: Grant) => encodeToken('refresh', grant),
    verifyRefreshToken(token: string): Grant | null {
      const grant = decodeToken<Grant>('refresh', token);
      return grant && isActive(grant) ? grant : null;
    },
    revokeGrant: (grant: Grant) => grantIds.invalidateId(grant.id),
    revokeAllGrants: grantIds.invalidateAll,
    expireAccessTokens: accessTokenIds.invalidateAll,
  };
}
