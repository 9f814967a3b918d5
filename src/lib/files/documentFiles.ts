import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/types';

import { hasFile } from './hasFile';
import { getStagingUri } from './staging';

export function hasDocumentFile(files: FileStore, path: string): Promise<boolean> {
  return hasFile(files, files.getDocumentUri(path));
}

/** Lets `writeFile` write to the cache, then moves the result, so `path` is never half written. */
export async function addDocumentFile(
  { createId, files }: Services,
  path: string,
  writeFile: (stagedUri: string) => Promise<void>,
): Promise<void> {
  const stagedUri = getStagingUri(files, createId());
  try {
    await writeFile(stagedUri);
    // A restore and a sync can fetch the same path at once. Its contents never differ.
    if (await hasDocumentFile(files, path)) return;
    await files.moveFile(stagedUri, files.getDocumentUri(path));
  } finally {
    await files.deleteFile(stagedUri);
  }
}
