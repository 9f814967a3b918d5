import { uniq } from 'es-toolkit/array';

import { joinUri } from '@/lib/files/fileUris';
import { type DirectoryPicker, FileDownloadError } from '@/lib/services/directoryPicker';
import type { FileStore } from '@/lib/services/fileStore';

const PLACEHOLDER_SUFFIX = '.icloud';

interface FakeDevice {
  files: FileStore;
  listUris(prefix: string): Promise<string[]>;
  isOnline(): boolean;
}

export interface FakeFileProvider extends Omit<DirectoryPicker, 'pickDirectory'> {
  /** Replaces each file below `directoryUri` with a placeholder, which only `importFile` resolves. */
  evictFiles(directoryUri: string): Promise<void>;
}

/** A provider like iCloud Drive, in which `FileStore` cannot find a file that is not downloaded. */
export function createFakeFileProvider({
  files,
  listUris,
  isOnline,
}: FakeDevice): FakeFileProvider {
  return {
    async listDirectoryNames(directoryUri) {
      const prefix = joinUri(directoryUri, '');
      const paths = (await listUris(prefix)).map((uri) => uri.slice(prefix.length));
      const nestedPaths = paths.filter((path) => path.includes('/'));
      return uniq(nestedPaths.map((path) => decodeURIComponent(path.split('/')[0])));
    },
    async importFile(sourceUri, destinationUri) {
      const placeholderUri = sourceUri + PLACEHOLDER_SUFFIX;
      if ((await files.getFileSize(placeholderUri)) !== null) {
        if (!isOnline()) throw new FileDownloadError(sourceUri);
        await files.moveFile(placeholderUri, sourceUri);
      }
      if ((await files.getFileSize(sourceUri)) === null) return false;
      await files.copyFile(sourceUri, destinationUri);
      return true;
    },
    exportFile: (sourceUri, destinationUri) => files.copyFile(sourceUri, destinationUri),
    async deleteEntry(uri) {
      await files.deleteFile(uri);
      await files.deleteDirectory(uri);
    },
    async evictFiles(directoryUri) {
      for (const uri of await listUris(joinUri(directoryUri, ''))) {
        if (!uri.endsWith(PLACEHOLDER_SUFFIX)) await files.moveFile(uri, uri + PLACEHOLDER_SUFFIX);
      }
    },
  };
}
