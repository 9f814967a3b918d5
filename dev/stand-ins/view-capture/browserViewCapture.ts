import { captureRef } from 'react-native-view-shot';

import type { FileStore } from '@/lib/services/fileStore';
import type { ViewCapture } from '@/lib/services/viewCapture';

export function createBrowserViewCapture(files: FileStore): ViewCapture {
  return {
    async captureView(view) {
      const base64 = await captureRef(view, { format: 'jpg', quality: 0.92, result: 'base64' });
      const uri = files.getCacheUri(`${crypto.randomUUID()}.jpg`);
      await files.writeBytes(uri, Uint8Array.fromBase64(base64));
      return uri;
    },
  };
}
