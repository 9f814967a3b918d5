export type AccountStatus =
  | { availability: 'available'; accountId: string }
  | { availability: 'signedOut' | 'restricted' | 'unavailable' };

export interface ServerRecord {
  key: string;
  payload: string;
  /** Opaque. It changes with every save. */
  version: string;
}

export interface RecordChange {
  key: string;
  payload: string;
  /** The version that `payload` replaces, or null if the record is new to the server. */
  version: string | null;
}

export interface PushResult {
  /** The server's current state of each record that was saved or that had another version. */
  records: ServerRecord[];
  failures: { key: string; error: SyncStoreError }[];
}

/** A page is unordered, can be empty, and includes this device's own writes. */
export interface ChangePage {
  records: ServerRecord[];
  uploadedPaths: string[];
  deletedPaths: string[];
  token: string;
  hasMore: boolean;
}

export type SyncStoreErrorCode =
  | 'offline'
  | 'unavailable'
  | 'throttled'
  | 'quotaExceeded'
  | 'signedOut'
  | 'zoneDeleted'
  | 'tokenExpired'
  | 'notFound'
  | 'rejected';

export class SyncStoreError extends Error {
  readonly code: SyncStoreErrorCode;
  /** The time that the server requires before the next request. */
  readonly retryAfterMs?: number;

  constructor(code: SyncStoreErrorCode, message: string, retryAfterMs?: number) {
    super(`${code}: ${message}`);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, code: SyncStoreErrorCode): boolean {
  return error instanceof SyncStoreError && error.code === code;
}

/**
 * One zone of the signed-in user's private CloudKit database. Methods reject with
 * `SyncStoreError`, and a rejected write can still have been saved.
 */
export interface SyncStore {
  getStatus(): Promise<AccountStatus>;
  /** Does nothing if the zone exists. Until it does, the methods below fail with `zoneDeleted`. */
  createZone(): Promise<void>;
  /** Saves each change whose `version` is current, independently of the others. */
  pushChanges(changes: RecordChange[]): Promise<PushResult>;
  /** Rejects if any record of the page cannot be fetched. A null `sinceToken` lists everything. */
  pullChanges(sinceToken: string | null): Promise<ChangePage>;
  /** Replaces any file at `path`. */
  uploadFile(path: string, sourceUri: string): Promise<void>;
  /** `destinationUri` must not exist. */
  downloadFile(path: string, destinationUri: string): Promise<void>;
  /** Resolves, or rejects with `notFound`, if there is no file at `path`. */
  deleteFile(path: string): Promise<void>;
  /** Delays the app's suspension until `runTask` settles, for about 30 seconds at most. */
  runWithBackgroundTime(runTask: () => Promise<void>): Promise<void>;
}
