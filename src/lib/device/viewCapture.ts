import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/lib/services/viewCapture';

import { convertWriteError } from './convertWriteError';

export function createViewCapture(): ViewCapture {
  return {
    async captureView(view) {
      try {
        const path = await captureRef(view, { format: 'jpg', quality: 0.92 });
        return `file://${encodeURI(path)}`;
      } catch (error) {
        throw convertWriteError(error);
      }
    },
  };
}
