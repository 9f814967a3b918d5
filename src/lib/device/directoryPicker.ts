import { COORDINATION_ERROR_CODE, requireFileCoordinationModule } from '@modules/file-coordination';
import { Directory } from 'expo-file-system';

import { type DirectoryPicker, FileDownloadError } from '@/lib/services/directoryPicker';

import { convertWriteError } from './convertWriteError';

const CANCELLED_ERROR_CODE = 'ERR_FILE_PICKING_CANCELLED';
const DIRECTORY_NAME_PATTERN = /([^/]+)\/$/;

export function createDirectoryPicker(): DirectoryPicker {
  const fileCoordination = requireFileCoordinationModule();

  return {
    async pickDirectory() {
      try {
        // The picker starts security-scoped access for the whole process and never stops it.
        return (await Directory.pickDirectoryAsync()).uri;
      } catch (error) {
        if (getErrorCode(error) === CANCELLED_ERROR_CODE) return null;
        throw error;
      }
    },
    async listDirectoryNames(directoryUri) {
      const uris = await fileCoordination.listDirectory(directoryUri);
      return uris
        .flatMap((uri) => DIRECTORY_NAME_PATTERN.exec(uri)?.[1] ?? [])
        .map(decodeURIComponent);
    },
    async importFile(sourceUri, destinationUri) {
      try {
        return await fileCoordination.copyFile(sourceUri, destinationUri);
      } catch (error) {
        const isDownloadError = getErrorCode(error) === COORDINATION_ERROR_CODE;
        throw convertWriteError(isDownloadError ? new FileDownloadError(sourceUri, error) : error);
      }
    },
    async exportFile(sourceUri, destinationUri) {
      const isCopied = await fileCoordination.copyFile(sourceUri, destinationUri);
      if (!isCopied) throw new Error(`sourceUri does not exist: ${sourceUri}`);
    },
    deleteEntry: (uri) => fileCoordination.deleteEntry(uri),
  };
}

function getErrorCode(error: unknown): string | undefined {
  return (error as { code?: string }).code;
}
