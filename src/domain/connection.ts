import { listTypesInScopes, SCOPE_BY_TYPE, SCOPES, type DataType, type Scope } from './data-types';
import type { Connection } from './sync.types';

export function needsReconnect(
  connection: Connection,
): connection is Connection & { status: 'expired' | 'revoked' } {
  return connection.status === 'expired' || connection.status === 'revoked';
}

export function listPermittedTypes(connection: Connection): DataType[] {
  return listTypesInScopes(connection.scopes).filter(
    (type) => !connection.deniedTypes.includes(type),
  );
}

/** The scopes that were not granted, or of which the service refuses a data type. */
export function listWithheldScopes({ scopes, deniedTypes }: Connection): Scope[] {
  const deniedScopes = deniedTypes.map((type) => SCOPE_BY_TYPE[type]);
  return SCOPES.filter((scope) => !scopes.includes(scope) || deniedScopes.includes(scope));
}

export function createConnection(
  grant: Pick<Connection, 'provider' | 'tokenKey' | 'scopes'>,
): Connection {
  return { ...grant, deniedTypes: [], lastSyncAt: null, status: 'ok' };
}
