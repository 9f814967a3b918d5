import type { Printer } from '@/lib/services/printer';

export function createPrinter(): Printer {
  return {}; // PLACEHOLDER
}
