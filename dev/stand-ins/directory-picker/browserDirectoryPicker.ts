import type { FileStore } from '@/lib/services/fileStore';
import type { DirectoryPicker } from '@/lib/services/directoryPicker';

export function createBrowserDirectoryPicker(_files: FileStore): DirectoryPicker {
  return {}; // PLACEHOLDER
}
