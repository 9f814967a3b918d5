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

export interface FrameAnalysis {
  corners: Quadrilateral;
  /** A summary of the sheet's content, for `isSameContent`. */
  fingerprint: number[];
}

/** A three-channel Mat and its size, which fast-opencv reports only by copying the pixels. */
export interface MatImage extends Size {
  mat: Mat;
}
