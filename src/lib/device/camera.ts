import type { Camera } from '@/lib/services/camera';

export function createCamera(): Camera {
  return {}; // PLACEHOLDER
}
