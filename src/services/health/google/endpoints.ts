export interface GoogleEndpoints {
  authorization: string;
  token: string;
  revocation: string;
  /** The API root, ending in `/v4`. */
  api: string;
}

export const GOOGLE_ENDPOINTS: GoogleEndpoints = {
  authorization: 'https://accounts.google.com/o/oauth2/v2/auth',
  token: 'https://oauth2.googleapis.com/token',
  revocation: 'https://oauth2.googleapis.com/revoke',
  api: 'https://health.googleapis.com/v4',
};
