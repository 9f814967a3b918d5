import type { ShareSheet } from '@/lib/services/shareSheet';

export function createShareSheet(): ShareSheet {
  return {}; // PLACEHOLDER
}
