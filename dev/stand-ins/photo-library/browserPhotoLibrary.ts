import type { FileStore } from '@/lib/services/fileStore';
import type { PhotoLibrary } from '@/lib/services/photoLibrary';

export function createBrowserPhotoLibrary(_files: FileStore): PhotoLibrary {
  return {}; // PLACEHOLDER
}
