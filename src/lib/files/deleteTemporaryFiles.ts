import type { FileStore } from '@/lib/services/fileStore';

// The cache directory cannot be emptied as a whole, because system frameworks also use it.
const APP_DIRECTORY_NAMES = ['avatars', 'exports', 'staging', 'voice-notes'];
const LIBRARY_DIRECTORY_NAMES = ['Camera', 'ExpoAudio', 'ImageManipulator', 'ImagePicker', 'Print'];

/**
 * Deletes the cache files that an earlier process left, such as the picked photos of an interrupted
 * import, which still have their location metadata. Call it before any operation stages a file.
 */
export async function deleteTemporaryFiles(files: FileStore): Promise<void> {
  await Promise.all([
    deleteStagedImages(files),
    ...[...APP_DIRECTORY_NAMES, ...LIBRARY_DIRECTORY_NAMES].map((name) =>
      files.deleteDirectory(files.getCacheUri(name)),
    ),
  ]);
}

async function deleteStagedImages(files: FileStore): Promise<void> {
  const uris = await files.listFiles(files.getCacheUri(''));
  const imageUris = uris.filter((uri) => uri.endsWith('.jpg'));
  await Promise.all(imageUris.map((uri) => files.deleteFile(uri)));
}
