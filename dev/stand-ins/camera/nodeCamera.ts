import { randomUUID } from 'node:crypto';

import { renderBlankImage } from '@dev/testing/testPhotos';

import type { Camera, CameraFeed } from '@/lib/services/camera';
import type { FileStore } from '@/lib/services/fileStore';
import type { Rotation, Size } from '@/shared/types/geometry';

interface NodeCamera extends Camera {
  previewRotation: Rotation;
  /** What the camera photographs. Null gives a blank image. */
  photo: { jpeg: Uint8Array; size: Size } | null;
  /** Has no frames, and takes portrait photos, as a device held flat does. */
  feed: CameraFeed;
}

export function createNodeCamera(files: FileStore): NodeCamera {
  const camera: NodeCamera = {
    previewRotation: 90,
    photo: null,
    feed: {
      getState: async () => 'running',
      readLatestFrame: async () => null,
      async takePhoto() {
        const uri = files.getCacheUri(`Camera/${randomUUID()}.jpg`);
        const { jpeg, size } = camera.photo ?? {
          jpeg: await renderBlankImage(120, 160).jpeg().toBuffer(),
          size: { width: 120, height: 160 },
        };
        await files.writeBytes(uri, jpeg);
        return { ...size, uri, exifRotation: 90, focalLength: 26 };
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
