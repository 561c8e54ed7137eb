/** A newer version of the app wrote the database. It has not been modified. */
export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** Detects SQLITE_FULL, which the drivers report only in the message of the root cause. */
export function isDiskFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  if ('cause' in error && error.cause) return isDiskFullError(error.cause);
  return String(error).includes('database or disk is full');
}
