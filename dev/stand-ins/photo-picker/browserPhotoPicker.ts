import type { FileStore } from '@/lib/services/fileStore';
import type { PhotoPicker } from '@/lib/services/photoPicker';

export function createBrowserPhotoPicker(_files: FileStore): PhotoPicker {
  return {}; // PLACEHOLDER
}
