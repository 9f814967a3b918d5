import { FILE_ROOT_URI } from '@dev/stand-ins/files/browserFileStore';
import { permissionSwitches, requestPreviewPermission } from '@dev/stand-ins/system/permissions';

import type { FileStore } from '@/lib/services/fileStore';
import type { PhotoLibrary } from '@/lib/services/photoLibrary';

/** The directory picker shows this directory, so that the saved images can be inspected. */
const LIBRARY_URI = `${FILE_ROOT_URI}/external/Photos`;

export function createBrowserPhotoLibrary(files: FileStore): PhotoLibrary {
  return {
    requestPermission: async () => (await requestPreviewPermission('photoLibrary')) === 'granted',
    async saveImage(uri) {
      const status = permissionSwitches.getState().photoLibrary;
      if (status !== 'granted') throw new Error(`photo library permission is ${status}`);
      const assetUri = LIBRARY_URI + uri.slice(uri.lastIndexOf('/'));
      await files.deleteFile(assetUri);
      await files.copyFile(uri, assetUri);
    },
  };
}
