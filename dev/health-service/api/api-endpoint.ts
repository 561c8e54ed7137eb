import type { AccountSnapshot } from '../accounts/account.types';
import { applyFault, readPageWithFault } from '../faults/fault-replies';
import { createJsonReply, type HttpRequest, type Reply } from '../http';
import type { Grant } from '../oauth/token-issuer';
import type { ServiceState } from '../service-state';
import { parseDailyRollupQuery } from './daily-rollup-query';
import { isServiceDataType, SERVICE_DATA_TYPES, type ServiceDataType } from './data-types';
import {
  createApiError,
  createArgumentError,
  createInsufficientScopeError,
  createInvalidCredentialsError,
  createMissingScopeError,
  createNotFoundError,
} from './errors';
import { parseListQuery } from './list-query';
import type { PageQuery } from './paging';
import { validateQueryNames } from './parameters';
import { parseRollupQuery } from './rollup-query';
import { formatIdentity, formatPairedDevices, formatSettings } from './user-resources';
import { omitEmpty } from './wire-format';

const PATH_PATTERN = /^\/v4\/users\/([^/]+)\/(?:dataTypes\/([^/]+)\/)?([^/]+)$/;

type QueryParser = (
  account: AccountSnapshot,
  dataType: ServiceDataType,
  request: HttpRequest,
) => PageQuery;

const POINT_ROUTES: Record<string, QueryParser> = {
  'GET dataPoints': (account, dataType, { url }) =>
    parseListQuery(account, dataType, 'list', url.searchParams),
  'GET dataPoints:reconcile': (account, dataType, { url }) =>
    parseListQuery(account, dataType, 'reconcile', url.searchParams),
  'POST dataPoints:rollUp': parseRollupQuery,
  'POST dataPoints:dailyRollUp': parseDailyRollupQuery,
};

const USER_ROUTES: Record<string, (account: AccountSnapshot) => object> = {
  'GET identity': formatIdentity,
  'GET settings': formatSettings,
  'GET pairedDevices': formatPairedDevices,
};

export function parseApiPath({ pathname }: URL) {
  const [, userId, dataType, resource] = PATH_PATTERN.exec(pathname) ?? [];
  return { userId, dataType, resource };
}

function authenticateRequest({ headers, url }: HttpRequest, state: ServiceState): Grant {
  const token = /^Bearer (.+)$/.exec(headers.authorization ?? '')?.[1];
  if (!token) {
    throw createApiError(401, 'Request is missing required authentication credential.', {
      reason: 'CREDENTIALS_MISSING',
    });
  }
  const grant = state.issuer.verifyAccessToken(token);
  if (!grant) throw createInvalidCredentialsError();
  if (parseApiPath(url).userId !== 'me') throw createArgumentError('name', 'Expected users/me.');
  return grant;
}

function requireAccount(grant: Grant, state: ServiceState): AccountSnapshot {
  const account = state.getAccountSnapshot(grant);
  if (account) return account;
  throw createApiError(400, 'The account is not linked to Google Health.', {
    status: 'FAILED_PRECONDITION',
    reason: 'ACCOUNT_NOT_LINKED',
    metadata: { redirect_uri: 'https://fitbit.google.com/auth/signup' },
  });
}

function handleUserRequest(request: HttpRequest, state: ServiceState): Reply | null {
  const { resource } = parseApiPath(request.url);
  const formatResource = USER_ROUTES[`${request.method} ${resource}`];
  if (!formatResource) throw createNotFoundError(request.url);
  const grant = authenticateRequest(request, state);
  if (resource !== 'identity' && !grant.scopes.includes('settings')) {
    throw createInsufficientScopeError();
  }
  const parameterNames = resource === 'pairedDevices' ? ['pageSize', 'pageToken'] : [];
  validateQueryNames(request.url.searchParams, parameterNames);

  const reply = createJsonReply(formatResource(requireAccount(grant, state)));
  return applyFault(reply, state.faults.takeFault({ endpoint: 'user' }), state.issuer);
}

function handlePointsRequest(request: HttpRequest, state: ServiceState): Reply | null {
  const { resource, dataType = '' } = parseApiPath(request.url);
  const parseQuery = POINT_ROUTES[`${request.method} ${resource}`];
  if (!parseQuery) throw createNotFoundError(request.url);
  const grant = authenticateRequest(request, state);
  if (grant.scopes.every((scope) => scope === 'settings')) throw createInsufficientScopeError();
  if (!isServiceDataType(dataType)) {
    throw createArgumentError('parent', `Unknown data type: ${dataType}`, {
      reason: 'INVALID_PARENT_DATA_TYPE_COLLECTION',
    });
  }
  if (!grant.scopes.includes(SERVICE_DATA_TYPES[dataType].scope)) throw createMissingScopeError();

  const query = parseQuery(requireAccount(grant, state), dataType, request);
  const fault = state.faults.takeFault({ endpoint: 'points', dataType, page: query.pageNumber });
  const { points, nextPageToken } = readPageWithFault(query, dataType, fault);
  const reply = createJsonReply({ [query.arrayKey]: omitEmpty(points), nextPageToken });
  return applyFault(reply, fault, state.issuer);
}

export function handleApiRequest(request: HttpRequest, state: ServiceState): Reply | null {
  const handleRequest = parseApiPath(request.url).dataType
    ? handlePointsRequest
    : handleUserRequest;
  return handleRequest(request, state);
}
