export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection: expo-sqlite in the app, libsql in Node. */
export interface SqlDriver {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement. Resolves to its rows as value arrays, empty when it returns none. */
  query(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}
