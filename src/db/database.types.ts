import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Topic } from './topics';

/** The query builder that every repository function takes as its first argument. */
export type Orm = SqliteRemoteDatabase;

export type ChangeListener = (topics: ReadonlySet<Topic>) => void;

export interface Database {
  /** For reads only. */
  readonly reader: Orm;
  /** Queues `work` as one transaction. Calling `write` from inside `work` deadlocks. */
  write<Result>(work: (transaction: Orm) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each transaction that wrote to any topic. */
  subscribe(listener: ChangeListener): () => void;
  /** Rewrites the file, so that deleted rows are no longer in it. */
  vacuum(): Promise<void>;
  close(): Promise<void>;
}
