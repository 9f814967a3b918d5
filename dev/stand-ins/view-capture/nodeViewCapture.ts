import type { ViewCapture } from '@/lib/services/viewCapture';

export function createNodeViewCapture(): ViewCapture {
  return { captureView: () => Promise.reject(new Error('captureView requires a browser')) };
}
