/** The file exists, and its provider could not download it. */
export class FileDownloadError extends Error {
  constructor(uri: string, cause?: unknown) {
    super(`failed to download uri ${uri}`, { cause });
  }
}

/**
 * A directory in Files. Its provider, such as iCloud Drive, downloads and uploads only for
 * coordinated access, so its contents must be accessed with these methods and not with `FileStore`.
 */
export interface DirectoryPicker {
  /**
   * Resolves to the picked directory's URI, or to null if the user cancels. The directory and its
   * descendants are accessible until the app terminates, so the URI must not be stored.
   */
  pickDirectory(): Promise<string | null>;
  /** Returns the unencoded names of the directories directly inside `directoryUri`. */
  listDirectoryNames(directoryUri: string): Promise<string[]>;
  /**
   * Copies a file into the app's container, after downloading it if necessary. Resolves to false if
   * `sourceUri` does not exist, and rejects with `FileDownloadError` if the download fails.
   */
  importFile(sourceUri: string, destinationUri: string): Promise<boolean>;
  /** Copies a file out of the app's container, and creates the parents of `destinationUri`. */
  exportFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file, or a directory and its contents. Rejects if `uri` does not exist. */
  deleteEntry(uri: string): Promise<void>;
}
