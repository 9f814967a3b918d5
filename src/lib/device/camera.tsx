import { CameraFrames } from '@modules/camera-frames';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactElement, useRef } from 'react';
import { findNodeHandle, StyleSheet } from 'react-native';

import {
  type Camera,
  type CameraPhoto,
  type CameraPreviewProps,
  FRAME_MAX_DIMENSION,
} from '@/lib/services/camera';
import type { Rotation } from '@/shared/types/geometry';

import { convertWriteError } from './convertWriteError';

const EXIF_ROTATIONS: Record<number, Rotation> = { 1: 0, 6: 90, 3: 180, 8: 270 };

export function createCamera(): Camera {
  return {
    Preview: CameraPreview,
    getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
    getPreviewRotation: () => CameraFrames.getPreviewRotation(),
    hasTorch: () => CameraFrames.hasTorch(),
  };
}

function CameraPreview({ isTorchOn, onReady, onUnavailable }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  async function handleCameraReady(): Promise<void> {
    // expo-camera reports a ready camera, and no mount error, on a device that has none.
    if (!CameraFrames.hasCamera()) return onUnavailable();

    const view = viewRef.current;
    const viewTag = findNodeHandle(view);
    if (!view || viewTag === null) return;

    // After a failed attachment there are no frames, but photos still work.
    await Promise.allSettled([CameraFrames.attachToCameraView(viewTag)]);
    onReady({
      readLatestFrame: () => CameraFrames.readLatestFrame(FRAME_MAX_DIMENSION),
      takePhoto: () => takePhoto(view),
    });
  }

  return (
    <CameraView
      ref={viewRef}
      enableTorch={isTorchOn}
      onCameraReady={handleCameraReady}
      onMountError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function takePhoto(view: CameraView): Promise<CameraPhoto> {
  const { uri, exif } = await view.takePictureAsync({ exif: true });
  // A failed file write still resolves.
  if (!uri) throw convertWriteError(new Error('takePictureAsync returned no uri'));
  return { uri, exifRotation: EXIF_ROTATIONS[exif.Orientation] };
}
