import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/types';

/** The one cache directory that the app writes to. */
const STAGING_DIRECTORY_NAME = 'staging';

// The cache directory cannot be emptied as a whole, because system frameworks also use it.
const LIBRARY_DIRECTORY_NAMES = ['Camera', 'ExpoAudio', 'ImageManipulator', 'ImagePicker', 'Print'];

/** Resolves `path` against the staging directory, which is emptied at each launch. */
export function getStagingUri(files: FileStore, path: string): string {
  return files.getCacheUri(`${STAGING_DIRECTORY_NAME}/${path}`);
}

/**
 * Deletes the cache files that an earlier process left, such as the picked photos of an interrupted
 * import, which still have their location metadata. Call it before any operation stages a file.
 */
export async function deleteTemporaryFiles(files: FileStore): Promise<void> {
  const names = [STAGING_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES];
  await Promise.all(names.map((name) => files.deleteDirectory(files.getCacheUri(name))));
}

/** Calls `runTask` with an unused staging URI, and deletes any file there when it has ended. */
export async function runWithStagedFile<Result>(
  { createId, files }: Services,
  runTask: (stagedUri: string) => Promise<Result>,
): Promise<Result> {
  const stagedUri = getStagingUri(files, createId());
  try {
    return await runTask(stagedUri);
  } finally {
    await files.deleteFile(stagedUri);
  }
}
