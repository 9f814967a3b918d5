import type { PhotoLibrary } from '@/lib/services/photoLibrary';

export function createPhotoLibrary(): PhotoLibrary {
  return {}; // PLACEHOLDER
}
