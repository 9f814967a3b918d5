import type { FileStore } from '@/lib/services/fileStore';
import type { ImageNormalizer } from '@/lib/services/imageNormalizer';

export function createBrowserImageNormalizer(_files: FileStore): ImageNormalizer {
  return {}; // PLACEHOLDER
}
