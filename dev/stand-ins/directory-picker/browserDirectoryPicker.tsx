import { isBrowserOnline } from '@dev/stand-ins/connectivity/browserConnectivity';
import { createBrowserFileStore, FILE_ROOT_URI } from '@dev/stand-ins/files/browserFileStore';
import { listUris } from '@dev/stand-ins/files/fileDatabase';
import { presentDialog } from '@dev/stand-ins/system/presentDialog';

import { joinUri } from '@/lib/files/fileUris';
import type { DirectoryPicker } from '@/lib/services/directoryPicker';

import { DirectoryBrowser } from './DirectoryBrowser';
import { createFakeFileProvider } from './fakeFileProvider';

/** The part of the file stand-in's storage that represents the Files app. */
const EXTERNAL_ROOT_URI = `${FILE_ROOT_URI}/external/`;

const fileProvider = createFakeFileProvider({
  files: createBrowserFileStore(),
  listUris,
  isOnline: isBrowserOnline,
});

/** Does what Remove Download does in the Files app, for every file. */
export function evictExternalFiles(): Promise<void> {
  return fileProvider.evictFiles(EXTERNAL_ROOT_URI);
}

export function createBrowserDirectoryPicker(): DirectoryPicker {
  return {
    ...fileProvider,
    async pickDirectory() {
      const filePaths = (await listUris(EXTERNAL_ROOT_URI)).map((uri) =>
        decodeURIComponent(uri.slice(EXTERNAL_ROOT_URI.length)),
      );
      const pickedPath = await presentDialog<string | null>('sheet', 'Files', (close) => (
        <DirectoryBrowser filePaths={filePaths} onClose={close} />
      ));
      return pickedPath === null ? null : joinUri(EXTERNAL_ROOT_URI, pickedPath);
    },
  };
}
