import type { RenderedDrawing } from '@/features/drawings';
import type { Artist } from '@/lib/database/schema/records';

/** Every artist's non-deleted drawings, or the drawings with these ids, deleted or not. */
export type ImageSelection = 'all' | string[];

export interface ExportImage {
  drawing: RenderedDrawing;
  /** Undefined if sync has delivered the drawing before its artist. */
  artist: Artist | undefined;
  /** The text of the file name, before `createFileName` sanitizes it and adds an extension. */
  baseName: string;
}
