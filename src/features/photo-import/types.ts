import type { PendingSave } from '@/features/drawings';
import type { PaywallReason } from '@/features/premium';
import type { Drawing } from '@/lib/database/schema/records';

/** The queued save of a photo from the picker. */
export type PhotoSave = PendingSave & Required<Pick<PendingSave, 'libraryPhoto' | 'sourceSize'>>;

export type ImportDestination = Pick<PendingSave, 'artistId' | 'drawnDate'>;

export interface ImportedPhoto {
  save: PhotoSave;
  drawing: Drawing;
}

export interface ImportFailure {
  photoName: string;
  error: unknown;
}

/** The photos after a Cancel count only in `pickedCount`. */
export interface ImportResult {
  pickedCount: number;
  imported: ImportedPhoto[];
  failures: ImportFailure[];
  /** The photos that the sketchbook already has. */
  duplicates: PhotoSave[];
  /** The photos that an access rule stopped. */
  blocked: { reason: PaywallReason; saves: PhotoSave[] } | null;
}
