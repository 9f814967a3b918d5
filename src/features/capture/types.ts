import type { DrawnDate, PendingSave } from '@/features/drawings';
import type { FrameAnalysis, ImageDefect } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';

export type CaptureMode = 'auto' | 'manual';

/** The paper in one live frame. */
export interface PaperView extends FrameAnalysis {
  timestampMs: number;
}

/** Where a shot is saved. */
export interface ShotDestination {
  artistId: string;
  /** Defaults to the saved date. */
  drawnDate?: DrawnDate;
}

export type ShotState =
  | { status: 'exposing' }
  | { status: 'saving' }
  | { status: 'saved'; drawing: Drawing; defect: ImageDefect | null }
  /** `photo` is null if the camera produced none. */
  | { status: 'failed'; error: unknown; photo: PendingSave | null; isRetry: boolean };

export type Shot = ShotState & {
  id: string;
  /** The paper in view at the shutter, or null if none was detected. */
  paper: PaperView | null;
  /** For a retake, the drawing that this shot replaces once it is saved. */
  replacedDrawingId?: string;
};

export type SavedShot = Extract<Shot, { status: 'saved' }>;
export type FailedShot = Extract<Shot, { status: 'failed' }>;

/** The shot that each live frame is compared with. */
export interface ReferenceShot {
  shot: Shot;
  /** `last` and `retake` are shots of this session, and `previous` ended the session before it. */
  role: 'last' | 'retake' | 'previous';
}

export interface SessionState {
  shots: Shot[];
  /** The shot that the next one replaces. */
  retakeShot: SavedShot | null;
  /** The last shot of the previous session, whose paper can still be under the camera. */
  previousShot: Shot | null;
}
