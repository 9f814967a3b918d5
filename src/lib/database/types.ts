import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { DatabaseChange } from './changes';

type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
  isInTransaction(): Promise<boolean>;
  /** Copies the database over the snapshot, a second database file, in one transaction. */
  writeSnapshot(): Promise<void>;
  /** Copies the snapshot over the database. A missing snapshot counts as an empty one. */
  loadSnapshot(): Promise<void>;
  deleteSnapshot(): Promise<void>;
  /** Closes the connection and moves the database aside, so that the next one opens empty. */
  archiveDatabase(): Promise<void>;
  deleteArchives(): Promise<void>;
}

/** `sync` marks a commit that stores iCloud's state, and so needs no further sync. */
export type CommitOrigin = 'local' | 'sync';

export type CommitListener = (changes: DatabaseChange[], origin: CommitOrigin) => void;

export interface ReadContext {
  /** The Drizzle query builder. */
  db: SqliteRemoteDatabase;
  /** Epoch milliseconds at the start of the read or transaction. */
  now: number;
}

export interface Transaction extends ReadContext {
  /** Passes `change` to the database's subscribers after the commit. */
  reportChange(change: DatabaseChange): void;
}

/**
 * One connection behind one queue. A callback must not call `read` or `write`, which would wait
 * for the callback itself: pass its context to other functions instead.
 */
export interface Database {
  read<Result>(callback: (context: ReadContext) => Promise<Result>): Promise<Result>;
  /** `origin` defaults to `local`. */
  write<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
    origin?: CommitOrigin,
  ): Promise<Result>;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToChanges(listener: CommitListener): () => void;
  /** Reads every page of the database. Rejects with `DatabaseCorruptError` if one is invalid. */
  assertIntegrity(): Promise<void>;
  /** Replaces the snapshot with a copy of the database, if that passes `assertIntegrity`. */
  saveSnapshot(): Promise<void>;
  /** Removes deleted content from the WAL and the snapshot, and deletes archived databases. */
  eraseDeletedContent(): Promise<void>;
  /** Archives the database, and continues from the snapshot, or empty if none is intact. */
  replaceWithSnapshot(): Promise<void>;
}
