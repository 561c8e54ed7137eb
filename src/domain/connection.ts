import { listTypesInScopes, type DataType } from './data-types';
import type { Connection } from './sync.types';

export function needsReconnect(connection: Connection): boolean {
  return connection.status === 'expired' || connection.status === 'revoked';
}

export function listPermittedTypes(connection: Connection): DataType[] {
  return listTypesInScopes(connection.scopes).filter(
    (type) => !connection.deniedTypes.includes(type),
  );
}

export function createConnection(
  grant: Pick<Connection, 'provider' | 'tokenKey' | 'scopes'>,
): Connection {
  return { ...grant, deniedTypes: [], lastSyncAt: null, status: 'ok' };
}
