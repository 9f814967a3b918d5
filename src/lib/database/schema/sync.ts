import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

// The local copy of iCloud's state. docs/sync.md describes how the tables work together.

/** Has one row, which a migration inserts. */
export const syncState = sqliteTable('sync_state', {
  /** The only iCloud account that this device syncs with. Null before the first sync. */
  accountId: text(),
  changeToken: text(),
  /** The path after which the next run continues to look for missing and truncated files. */
  lastCheckedPath: text().notNull().default(''),
  /** How the last sync ended. Null while a sync that the user requested has no result yet. */
  outcome: text({
    enum: [
      'success',
      'offline',
      'unavailable',
      'throttled',
      'quotaExceeded',
      'storageFull',
      'signedOut',
      'restricted',
      'accountChanged',
      'zoneDeleted',
      'failed',
    ],
  }),
});

/**
 * The records that iCloud may lack the current state of, in the order of their last write.
 * Triggers on the record tables insert the rows, also while sync is off. A migration that
 * recreates a record table must recreate its two triggers.
 */
export const syncQueue = sqliteTable(
  'sync_queue',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    tableName: text({ enum: ['artists', 'drawings', 'voiceNotes'] }).notNull(),
    recordId: text().notNull(),
  },
  (table) => [uniqueIndex('sync_queue_record').on(table.tableName, table.recordId)],
);

/** The last known state of each record in iCloud. */
export const serverRecords = sqliteTable(
  'server_records',
  {
    key: text().primaryKey(),
    version: text().notNull(),
    payload: text().notNull(),
    /** False if this app version rejects `payload`. It then neither applies nor overwrites it. */
    isReadable: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('server_records_readable').on(table.isReadable)],
);

/** The originals, audio files and photo avatars that a record or iCloud has named. */
export const syncFiles = sqliteTable(
  'sync_files',
  {
    path: text().primaryKey(),
    /** Whether iCloud must have the file. Null while no record names it. */
    usage: text({ enum: ['required', 'obsolete'] }),
    /** The record that refers, or referred, to the file. */
    recordId: text(),
    /** The size of the complete file, or null if this device has never had it. */
    byteCount: integer(),
    isInCloud: integer({ mode: 'boolean' }).notNull().default(false),
    /** True until the file has been compared with `usage`, on this device and in iCloud. */
    isPending: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('sync_files_pending').on(table.isPending, table.usage, table.isInCloud)],
);

export type SyncState = typeof syncState.$inferSelect;
export type SyncOutcome = NonNullable<SyncState['outcome']>;
export type SyncFile = typeof syncFiles.$inferSelect;
