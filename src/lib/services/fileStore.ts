/**
 * File access by URI. Every method that creates a file also creates its parent directories, and
 * rejects with `StorageFullError` when the disk is full.
 */
export interface FileStore {
  /** Resolves `path` against the documents directory. The database stores only such paths. */
  getDocumentUri(path: string): string;
  /** Resolves `path` against the cache directory, which the system can empty. */
  getCacheUri(path: string): string;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Rejects if `uri` does not exist, and with `StorageFullError` when the disk is full. */
  appendBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Rejects if `destinationUri` exists. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Rejects if `destinationUri` exists. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing if `uri` does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Returns the size in bytes, or null if `uri` does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Returns the time of the last write, in epoch milliseconds. A copy or a move keeps it. */
  getModificationTime(uri: string): Promise<number>;
  /** Returns the SHA-256 digest of the file, in lowercase hexadecimal. */
  getFileChecksum(uri: string): Promise<string>;
  /** Returns the URIs of the files in `directoryUri`, which need not exist and has no subdirectory. */
  listFiles(directoryUri: string): Promise<string[]>;
  /** Does nothing if `directoryUri` exists. */
  createDirectory(directoryUri: string): Promise<void>;
  /** Deletes `directoryUri` and its contents. Does nothing if it does not exist. */
  deleteDirectory(directoryUri: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
