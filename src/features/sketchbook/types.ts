import type { Size } from '@/shared/types/geometry';

/** The side of the binding on which a page lies. A book of single pages has only right pages. */
export type PageSide = 'left' | 'right';

/** A spread is the set of pages that are open together. */
export interface BookLayout {
  pageSize: Size;
  /** The sides of one spread, in reading order. */
  sides: PageSide[];
}
