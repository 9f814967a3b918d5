import type { DirectoryPicker } from '@/lib/services/directoryPicker';

export function createDirectoryPicker(): DirectoryPicker {
  return {}; // PLACEHOLDER
}
