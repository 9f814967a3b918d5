import { CameraFrames } from '@modules/camera-frames';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactElement, useRef } from 'react';
import { findNodeHandle, StyleSheet } from 'react-native';

import {
  type Camera,
  type CameraFeed,
  type CameraInterruption,
  type CameraPhoto,
  type CameraPreviewProps,
  type CameraState,
  FRAME_MAX_DIMENSION,
} from '@/lib/services/camera';
import type { Rotation } from '@/shared/types/geometry';

import { convertWriteError } from './convertWriteError';

const EXIF_ROTATIONS: Record<number, Rotation> = { 1: 0, 6: 90, 3: 180, 8: 270 };

/** By the raw value of `AVCaptureSession.InterruptionReason`. */
const INTERRUPTIONS: Record<number, CameraInterruption | undefined> = {
  2: 'inUse', // audioDeviceInUseByAnotherClient
  3: 'inUse', // videoDeviceInUseByAnotherClient
  4: 'multitasking', // videoDeviceNotAvailableWithMultipleForegroundApps
  5: 'overheated', // videoDeviceNotAvailableDueToSystemPressure
};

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

    // After a failed attachment there are no frames and no state, but photos still work.
    const [attachment] = await Promise.allSettled([CameraFrames.attachToCameraView(viewTag)]);
    const getState: CameraFeed['getState'] =
      attachment.status === 'fulfilled' ? readState : async () => 'running';
    onReady({
      getState,
      readLatestFrame: () => CameraFrames.readLatestFrame(FRAME_MAX_DIMENSION),
      takePhoto: () => takePhoto(view, getState),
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

async function readState(): Promise<CameraState> {
  const session = await CameraFrames.getSessionState();
  if (session.isInterrupted) return INTERRUPTIONS[session.interruptionReason] ?? 'stopped';
  return session.isRunning && session.isPhotoConnectionActive ? 'running' : 'stopped';
}

async function takePhoto(view: CameraView, getState: CameraFeed['getState']): Promise<CameraPhoto> {
  // On an inactive connection, expo-camera raises an Objective-C exception that ends the app.
  const state = await getState();
  if (state !== 'running') throw new Error(`camera state must be running, received ${state}`);

  const { uri, width, height, exif } = await view.takePictureAsync({ exif: true });
  // A failed file write still resolves.
  if (!uri) throw convertWriteError(new Error('takePictureAsync returned no uri'));
  return {
    uri,
    width,
    height,
    exifRotation: EXIF_ROTATIONS[exif.Orientation],
    focalLength: exif.FocalLenIn35mmFilm || null,
  };
}
