import { AuthRequest } from 'expo-auth-session';
import type { SignInBrowser } from './device.types';

/** The OAuth error of a user who declines on the consent page (RFC 6749, section 4.1.2.1). */
const USER_DECLINED = 'access_denied';

export const signInBrowser: SignInBrowser = {
  async requestCode({ authorizationEndpoint, ...config }) {
    // AuthRequest generates `state` and the S256 challenge, and verifies the returned `state`.
    const request = new AuthRequest({ ...config, usePKCE: true });
    const result = await request.promptAsync({ authorizationEndpoint });

    if (result.type === 'error') {
      const errorCode = result.error?.code ?? 'unknown_error';
      return errorCode === USER_DECLINED
        ? { outcome: 'cancelled' }
        : { outcome: 'failed', errorCode };
    }
    if (result.type !== 'success') return { outcome: 'cancelled' };

    const { code } = result.params;
    const { codeVerifier } = request;
    if (!code || !codeVerifier) return { outcome: 'failed', errorCode: 'missing_code' };
    return { outcome: 'granted', code, codeVerifier };
  },
};
