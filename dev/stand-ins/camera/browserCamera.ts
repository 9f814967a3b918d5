import type { FileStore } from '@/lib/services/fileStore';
import type { Camera } from '@/lib/services/camera';

export function createBrowserCamera(_files: FileStore): Camera {
  return {}; // PLACEHOLDER
}
