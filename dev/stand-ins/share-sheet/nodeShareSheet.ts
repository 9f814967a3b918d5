import type { FileStore } from '@/lib/services/fileStore';
import type { ShareSheet } from '@/lib/services/shareSheet';

export function createNodeShareSheet(_files: FileStore): ShareSheet {
  return {}; // PLACEHOLDER
}
