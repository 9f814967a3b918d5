import type { ComponentType } from 'react';

import type { Rotation, Size } from '@/shared/types/geometry';

import type { PermissionStatus } from './system';

export const FRAME_MAX_DIMENSION = 480;

export interface CameraFrame extends Size {
  /** BGRA pixels in the sensor's landscape orientation, with no row padding. */
  bytes: Uint8Array;
  /** From a monotonic clock. A stalled camera returns the same frame and timestamp again. */
  timestampMs: number;
}

/** The size is that of the photo as displayed, after `exifRotation`. */
export interface CameraPhoto extends Size {
  /** A JPEG in the cache directory, cropped to the preview's aspect ratio. The caller deletes it. */
  uri: string;
  /** The rotation from the sensor to the photo as displayed. A device held flat always gives 90. */
  exifRotation: Rotation;
  /** The 35 mm equivalent in millimeters, if the camera reports one. */
  focalLength: number | null;
}

/** Why a mounted `Preview` has no image. iOS resumes it when the cause ends. */
export type CameraInterruption = 'multitasking' | 'inUse' | 'overheated' | 'stopped';

export type CameraState = 'running' | CameraInterruption;

/** The camera of one mounted `Preview`. */
export interface CameraFeed {
  getState(): Promise<CameraState>;
  /** Resolves to null until the first frame has arrived. */
  readLatestFrame(): Promise<CameraFrame | null>;
  /** Rejects while an earlier call is pending, and unless the state is `running`. */
  takePhoto(): Promise<CameraPhoto>;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  onReady: (feed: CameraFeed) => void;
  onUnavailable: () => void;
}

export interface Camera {
  /** Fills its parent. Mount it only after the permission has been granted. */
  Preview: ComponentType<CameraPreviewProps>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to the rotation from the sensor to the preview, which is 90 in portrait. */
  getPreviewRotation(): Promise<Rotation>;
  hasTorch(): boolean;
}
