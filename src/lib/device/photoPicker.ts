import type { PhotoPicker } from '@/lib/services/photoPicker';

export function createPhotoPicker(): PhotoPicker {
  return {}; // PLACEHOLDER
}
