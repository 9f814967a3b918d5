import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
  isInTransaction(): Promise<boolean>;
}

/** A committed write. An absent `id` means any row, and absent `fields` means every field. */
export interface DatabaseChange {
  table: string;
  id?: string;
  fields?: readonly string[];
}

export interface ReadContext {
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
  write<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToChanges(listener: (changes: DatabaseChange[]) => void): () => void;
}
