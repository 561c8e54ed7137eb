import type { GoogleEndpoints } from '@/services/health/google/endpoints';

/** Returns the endpoints of the stand-in at `origin`. */
export function getStandInEndpoints(origin: string): GoogleEndpoints {
  return {
    authorization: `${origin}/authorize`,
    token: `${origin}/token`,
    revocation: `${origin}/revoke`,
    api: `${origin}/v4`,
  };
}
