import type { Audio } from '@/lib/services/audio';

export function createAudio(): Audio {
  return {}; // PLACEHOLDER
}
