import { randomUUID } from 'node:crypto';

import { renderBlankImage } from '@dev/testing/testPhotos';

import type { Camera, CameraFeed } from '@/lib/services/camera';
import type { FileStore } from '@/lib/services/fileStore';
import type { Rotation } from '@/shared/types/geometry';

interface NodeCamera extends Camera {
  previewRotation: Rotation;
  /** Has no frames, and takes blank portrait photos, as a device held flat does. */
  feed: CameraFeed;
}

export function createNodeCamera(files: FileStore): NodeCamera {
  const camera: NodeCamera = {
    previewRotation: 90,
    feed: {
      readLatestFrame: async () => null,
      async takePhoto() {
        const uri = files.getCacheUri(`Camera/${randomUUID()}.jpg`);
        await files.writeBytes(uri, await renderBlankImage(120, 160).jpeg().toBuffer());
        return { uri, exifRotation: 90 };
      },
    },
    Preview: () => null,
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getPreviewRotation: async () => camera.previewRotation,
    hasTorch: () => true,
  };
  return camera;
}
