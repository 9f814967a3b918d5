import type { FileStore } from '@/lib/services/fileStore';
import type { Audio } from '@/lib/services/audio';

export function createBrowserAudio(_files: FileStore): Audio {
  return {}; // PLACEHOLDER
}
