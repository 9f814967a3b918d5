import type { FileStore } from '@/lib/services/fileStore';
import type { WidgetStorage } from '@/lib/services/widgetStorage';

export function createBrowserWidgetStorage(_files: FileStore): WidgetStorage {
  return {}; // PLACEHOLDER
}
