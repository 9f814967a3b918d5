import type { ImageNormalizer } from '@/lib/services/imageNormalizer';

export function createImageNormalizer(): ImageNormalizer {
  return {}; // PLACEHOLDER
}
