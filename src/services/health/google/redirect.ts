// app.config.ts imports this module, so it must not use the `@/` alias.

interface GoogleRedirectOptions {
  platform: 'ios' | 'android';
  /** The OAuth client id of `platform`. */
  clientId: string | undefined;
  /** The iOS bundle identifier or the Android package name. */
  applicationId: string;
}

interface GoogleRedirect {
  /** The URL scheme that the native project must register. */
  scheme: string;
  uri: string;
}

/** Google redirects to the reversed client id on iOS, and to the package name on Android. */
export function getGoogleRedirect(options: GoogleRedirectOptions): GoogleRedirect {
  const { platform, clientId, applicationId } = options;
  if (platform === 'ios' && clientId) {
    const scheme = clientId.split('.').reverse().join('.');
    return { scheme, uri: `${scheme}:/oauth2redirect` };
  }
  return { scheme: applicationId, uri: `${applicationId}:/oauthredirect` };
}
