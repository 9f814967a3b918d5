export interface PhotoLibrary {
  /** Prompts for add-only access if it is undetermined. Resolves to true if it is granted. */
  requestPermission(): Promise<boolean>;
  /** Adds a copy of the image file at `uri`. Rejects without permission, and never prompts. */
  saveImage(uri: string): Promise<void>;
}
