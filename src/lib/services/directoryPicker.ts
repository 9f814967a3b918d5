export interface DirectoryPicker {
  /**
   * Resolves to the picked directory's URI, or to null if the user cancels. `FileStore` can access
   * the directory and its descendants until the app terminates, so the URI must not be stored.
   */
  pickDirectory(): Promise<string | null>;
}
