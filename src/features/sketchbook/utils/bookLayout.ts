import { commonStrings } from '@/shared/strings/common';
import { sketchbookStrings } from '@/shared/strings/sketchbook';
import type { Size } from '@/shared/types/geometry';

/** The side of the binding on which a page lies. A book of single pages has only right pages. */
export type PageSide = 'left' | 'right';

/** A spread is the set of pages that are open together. */
export interface BookLayout {
  pageSize: Size;
  /** The sides of one spread, in reading order. */
  sides: PageSide[];
}

const MAX_HEIGHT_TO_WIDTH_RATIO = 2;

/** Fills `bounds` with two pages in a landscape window, and with one page otherwise. */
export function calculateBookLayout(windowSize: Size, bounds: Size): BookLayout {
  const sides: PageSide[] = windowSize.width > windowSize.height ? ['left', 'right'] : ['right'];
  const width = Math.floor(bounds.width / sides.length);
  const height = Math.floor(Math.min(bounds.height, width * MAX_HEIGHT_TO_WIDTH_RATIO));
  return { pageSize: { width, height }, sides };
}

/** Returns "11–12 of 24", or "11 of 24" for a spread that has one drawing. */
export function formatSpreadCounter(
  spreadIndex: number,
  pagesPerSpread: number,
  pageCount: number,
): string {
  const firstNumber = spreadIndex * pagesPerSpread + 1;
  const lastNumber = Math.min(firstNumber + pagesPerSpread - 1, pageCount);
  return firstNumber === lastNumber
    ? commonStrings.formatProgress(firstNumber, pageCount)
    : sketchbookStrings.formatPageRange(firstNumber, lastNumber, pageCount);
}
