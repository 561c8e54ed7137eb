const ROLL_UP_TYPES = ['steps', 'activeMin', 'zoneMin', 'heartRate'];

export const createJsonResponse = (body, status = 200, headers = {}) =>
  new Response(JSON.stringify(body), { status, headers });

export const createErrorResponse = (status, reason?) =>
  createJsonResponse({ error: { code: status, details: reason && [{ reason }] } }, status);

export const createTokenResponse = (fields = {}) =>
  createJsonResponse({ access_token: 'access-2', expires_in: 3600, ...fields });

export const createPage = (type, points) => ({
  [ROLL_UP_TYPES.includes(type) ? 'rollupDataPoints' : 'dataPoints']: points,
});
