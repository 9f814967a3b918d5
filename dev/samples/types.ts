import type { Drawing } from '@/lib/database/schema/records';
import type { CalendarDate } from '@/shared/utils/calendarDate';

export type DrawingOverrides = Partial<Omit<Drawing, 'updatedAt' | 'fieldUpdatedAt'>>;

export interface SampleSketchbookOptions {
  /** Defaults to "Mia". If an artist has this name, the drawings are added to their sketchbook. */
  artistName?: string;
  /** Defaults to five years ago. */
  birthday?: CalendarDate | null;
  /** A count, or one entry per drawing with the fields that replace the sample's. */
  drawings: number | DrawingOverrides[];
}

export interface SampleSketchbook {
  artistId: string;
  drawingIds: string[];
}
