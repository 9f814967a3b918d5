import type { WidgetStorage } from '@/lib/services/widgetStorage';

export function createWidgetStorage(): WidgetStorage {
  return {}; // PLACEHOLDER
}
