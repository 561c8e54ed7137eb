import { createHash, randomBytes } from 'node:crypto';
import type { SignInBrowser } from '@/services/device/device.types';

interface FormSignInOptions {
  /** The id of a test login. Without one, the stand-in service uses its default. */
  login?: string;
}

/** Signs in from Node by submitting the stand-in service's consent form. */
export function createFormSignIn({ login }: FormSignInOptions = {}): SignInBrowser {
  return {
    async requestCode(request) {
      const state = randomBytes(16).toString('base64url');
      const codeVerifier = randomBytes(32).toString('base64url');
      const query = new URLSearchParams({
        ...request.extraParams,
        client_id: request.clientId,
        redirect_uri: request.redirectUri,
        response_type: 'code',
        scope: request.scopes.join(' '),
        state,
        code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
        code_challenge_method: 'S256',
      });
      const response = await fetch(`${request.authorizationEndpoint}?${query.toString()}`, {
        method: 'POST',
        body: new URLSearchParams(login === undefined ? {} : { login }),
        redirect: 'manual',
      });
      await response.body?.cancel();

      const location = response.headers.get('Location');
      if (!location) return { outcome: 'failed', errorCode: `http_${response.status}` };
      const params = new URL(location).searchParams;
      if (params.get('state') !== state) return { outcome: 'failed', errorCode: 'state_mismatch' };
      const code = params.get('code');
      if (!code) return { outcome: 'failed', errorCode: params.get('error') ?? 'missing_code' };
      return { outcome: 'granted', code, codeVerifier };
    },
  };
}
