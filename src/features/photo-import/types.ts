import type { Drawing } from '@/lib/database/schema/records';
import type { CalendarDate } from '@/shared/utils/calendarDate';

export interface ImportedPhoto {
  drawing: Drawing;
  /** The day of the photo's EXIF date, or null if it has none. */
  takenAt: CalendarDate | null;
}

export interface ImportFailure {
  photoName: string;
  error: unknown;
}

/** The photos after a Cancel or the free limit are neither in `imported` nor in `failures`. */
export interface ImportResult {
  pickedCount: number;
  imported: ImportedPhoto[];
  failures: ImportFailure[];
}
