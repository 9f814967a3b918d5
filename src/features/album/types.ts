import type { Artist, Drawing } from '@/lib/database/schema/records';
import type { Size } from '@/shared/types/geometry';

export type AlbumOrder = 'oldestFirst' | 'newestFirst' | 'sketchbook';
export type AlbumShape = 'square' | 'portrait' | 'landscape';
export type AlbumPurpose = 'sending' | 'homePrinter' | 'printShop';
export type PaperFormat = 'a4' | 'letter';

export interface AlbumOptions {
  order: AlbumOrder;
  /** Null, or an id that the album lacks, selects the default cover. */
  coverId: string | null;
  /** A blank title selects the default title. */
  title: string;
  dedication: string;
  shape: AlbumShape;
  /** Ignored for a square album. */
  paperFormat: PaperFormat;
  purpose: AlbumPurpose;
}

export interface Album extends AlbumOptions {
  artist: Artist;
  /** In page order. Never empty. */
  drawings: Drawing[];
}

/** In points, from the top-left corner of the trimmed page. */
export interface Frame extends Size {
  left: number;
  top: number;
}

/** Lengths are in points. */
export interface TextStyle {
  typeface: 'title' | 'story';
  fontSize: number;
  lineHeight: number;
  color: string;
  isCentered: boolean;
  /** `auto` follows the first letter. Text that the app composes is `ltr`, whatever name it has. */
  direction: 'auto' | 'ltr';
}

export interface StyledText {
  text: string;
  style: TextStyle;
}

export interface TextBox extends StyledText {
  frame: Frame;
}

export interface ImageBox {
  drawing: Drawing;
  /** Has the aspect ratio of `drawing`. */
  frame: Frame;
}

/** The cover's colored area, which reaches the top and both sides and has the corner sun. */
export interface Banner {
  height: number;
  sunSize: number;
}

export interface PageLayout {
  images: ImageBox[];
  texts: TextBox[];
  banner?: Banner;
}

export interface AlbumLayout {
  title: string;
  trimSize: Size;
  cover: PageLayout;
  /** The first is a right-hand page. */
  pages: PageLayout[];
}
