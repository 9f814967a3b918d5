import type { FileStore } from '@/lib/services/fileStore';
import type { ViewCapture } from '@/lib/services/viewCapture';

export function createBrowserViewCapture(_files: FileStore): ViewCapture {
  return {}; // PLACEHOLDER
}
