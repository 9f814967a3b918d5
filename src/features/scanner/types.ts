import type { FileStore } from '@/lib/services/fileStore';
import type { ImageJobs } from '@/lib/services/imageJobs';
import type { Mat } from '@/lib/services/openCv';
import type { Quadrilateral, Size } from '@/shared/types/geometry';

export interface ScannerServices {
  imageJobs: ImageJobs;
  files: FileStore;
}

export interface Frame extends Size {
  /** BGRA pixels with no row padding. */
  bytes: Uint8Array;
}

/** The content of the straightened paper, as three square grids. */
export interface Fingerprint {
  /** The mean BGR color of each cell. */
  colors: Uint8Array;
  /** 1 for each cell of `colors` that a hand covers. */
  handMask: Uint8Array;
  /** `handMask`, and skin color that reaches the frame's border, which can also be paint. */
  possibleHandMask: Uint8Array;
  /** How much darker each pixel is than its surroundings. */
  strokes: Uint8Array;
  /** True if a side is on the frame's border. The content then moves with the camera. */
  isPartial: boolean;
}

/** A reason to wait before a shot, or to retake it. `covered` means that a hand is on the paper. */
export type ImageDefect = 'blurred' | 'covered';

export interface FrameAnalysis {
  corners: Quadrilateral;
  fingerprint: Fingerprint;
  defect: ImageDefect | null;
}

/** A three-channel Mat and its size, which fast-opencv reports only by copying the pixels. */
export interface MatImage extends Size {
  mat: Mat;
}
