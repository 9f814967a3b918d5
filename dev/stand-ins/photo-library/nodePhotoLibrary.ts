import { type NamedFile, readNamedFile } from '@dev/testing/readNamedFile';

import type { FileStore } from '@/lib/services/fileStore';
import type { PhotoLibrary } from '@/lib/services/photoLibrary';

interface NodePhotoLibrary extends PhotoLibrary {
  /** The answer to the permission prompt. */
  grantsPermission: boolean;
  savedFiles: NamedFile[];
}

export function createNodePhotoLibrary(files: FileStore): NodePhotoLibrary {
  let isGranted = false;
  const library: NodePhotoLibrary = {
    grantsPermission: true,
    savedFiles: [],
    async requestPermission() {
      isGranted = library.grantsPermission;
      return isGranted;
    },
    async saveImage(uri) {
      if (!isGranted) throw new Error('photo library permission is not granted');
      library.savedFiles.push(await readNamedFile(files, uri));
    },
  };
  return library;
}
