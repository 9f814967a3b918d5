import type { ViewCapture } from '@/lib/services/viewCapture';

export function createViewCapture(): ViewCapture {
  return {}; // PLACEHOLDER
}
