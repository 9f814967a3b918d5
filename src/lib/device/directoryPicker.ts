import { Directory } from 'expo-file-system';

import type { DirectoryPicker } from '@/lib/services/directoryPicker';

const CANCELLED_ERROR_CODE = 'ERR_FILE_PICKING_CANCELLED';

export function createDirectoryPicker(): DirectoryPicker {
  return {
    async pickDirectory() {
      try {
        // The picker starts security-scoped access for the whole process and never stops it.
        return (await Directory.pickDirectoryAsync()).uri;
      } catch (error) {
        if ((error as { code?: string }).code === CANCELLED_ERROR_CODE) return null;
        throw error;
      }
    },
  };
}
