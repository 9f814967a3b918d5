import type { Artist, Drawing } from '@/lib/database/schema/records';

import type { AlbumScope } from './albumQueries';
import type { PaperFormat } from './paper';

export interface AlbumOptions {
  artist: Artist;
  scope: AlbumScope;
  paperFormat: PaperFormat;
}

export interface AlbumDrawing extends Drawing {
  /** Starts at 1 and continues across volumes. */
  drawingNumber: number;
  imageDataUri: string;
}

export interface Volume extends AlbumOptions {
  /** Starts at 1. */
  volumeNumber: number;
  volumeCount: number;
  /** Not empty. */
  drawings: AlbumDrawing[];
}
