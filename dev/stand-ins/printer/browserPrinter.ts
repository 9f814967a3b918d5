import type { FileStore } from '@/lib/services/fileStore';
import type { Printer } from '@/lib/services/printer';

export function createBrowserPrinter(_files: FileStore): Printer {
  return {}; // PLACEHOLDER
}
