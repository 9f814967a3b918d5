import type { DrawnDate } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import type { Rotation } from '@/shared/types/geometry';

export type CaptureMode = 'auto' | 'manual';

export interface ShotPhoto {
  sourceUri: string;
  /** Turns the photo to match the preview. */
  rotation: Rotation;
  drawnDate: DrawnDate | undefined;
}

export type ShotState =
  | { status: 'exposing' }
  | { status: 'saving' }
  | { status: 'saved'; drawing: Drawing }
  /** `photo` is null if the camera produced none. */
  | { status: 'failed'; error: unknown; photo: ShotPhoto | null }
  | { status: 'discarded' };

export type Shot = ShotState & {
  id: string;
  /** The content of the sheet in view at the shutter, or null if none was detected. */
  fingerprint: number[] | null;
};

export type SavedShot = Extract<Shot, { status: 'saved' }>;
export type FailedShot = Extract<Shot, { status: 'failed' }>;
