import type { FileStore } from '@/lib/services/fileStore';

/** Never rejects, so that a failed cleanup does not replace the result of the caller's operation. */
export async function deleteUnusedFiles(files: FileStore, uris: string[]): Promise<void> {
  await Promise.all(
    uris.map((uri) =>
      files.deleteFile(uri).catch((error) => console.warn(`failed to delete uri ${uri}`, error)),
    ),
  );
}
