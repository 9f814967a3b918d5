import type { FileStore } from '@/lib/services/fileStore';
import type { DirectoryPicker } from '@/lib/services/directoryPicker';

export function createNodeDirectoryPicker(_files: FileStore): DirectoryPicker {
  return {}; // PLACEHOLDER
}
