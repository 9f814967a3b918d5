import type { FileStore } from '@/lib/services/fileStore';

/** Appends the unencoded, slash-separated `path` to `directoryUri`. */
export function joinUri(directoryUri: string, path: string): string {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  return `${directoryUri.replace(/\/$/, '')}/${encodedPath}`;
}

export async function hasFile(files: FileStore, uri: string): Promise<boolean> {
  return (await files.getFileSize(uri)) !== null;
}

/** Never rejects, so that a failed cleanup does not replace the result of the caller's operation. */
export async function deleteUnusedFiles(files: FileStore, uris: string[]): Promise<void> {
  await Promise.all(
    uris.map((uri) =>
      files.deleteFile(uri).catch((error) => console.warn(`failed to delete uri ${uri}`, error)),
    ),
  );
}
