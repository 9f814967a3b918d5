export interface ShareSheet {
  /**
   * Presents one share sheet for `uris`, which must not be empty. Resolves when the sheet closes,
   * whether or not anything was shared. The receiving app can still be reading the files then.
   */
  shareFiles(uris: string[]): Promise<void>;
}
